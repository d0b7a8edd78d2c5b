import { useMemo, type ReactElement } from 'react';
import { COMPANY } from '../../constants/company';
import { deviceMarks } from '../../device/locale';
import { useToday } from '../../hooks/today';
import { forecastReport } from '../../rules/documents/forecastReport';
import type { Goal } from '../../types/forecasts';
import DocumentSheet from '../Documents/DocumentSheet';

type Props = { payload: { goals: Goal[] } };

export default function ReportSheet({
  payload: { goals },
}: Props): ReactElement {
  const today = useToday();
  const report = useMemo(
    () =>
      forecastReport(goals, { company: COMPANY, marks: deviceMarks, today }),
    [goals, today],
  );
  return <DocumentSheet title="Share report" document={report} to={null} />;
}
