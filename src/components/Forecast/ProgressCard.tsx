import { useMemo, type ReactElement } from 'react';
import { deviceMarks } from '../../device/locale';
import { burnDownOf, observedPaceOf } from '../../rules/forecasts/progress';
import { formatPace } from '../../rules/forecasts/wording';
import type { Goal } from '../../types/forecasts';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Fact from '../ui/Fact';
import LineChart from '../ui/LineChart';
import Typography from '../ui/Typography';

export default function ProgressCard({ goal }: { goal: Goal }): ReactElement {
  const chart = useMemo(() => burnDownOf(goal, deviceMarks), [goal]);
  const paces = observedPaceOf(goal, deviceMarks);
  return (
    <Card title="Burn-down">
      <LineChart chart={chart} />
      <Divider />
      <Fact
        label="Assumed pace"
        value={`${formatPace(goal.adjustedVelocity, deviceMarks)} a week`}
      />
      {paces.map(pace => (
        <Fact key={pace.label} {...pace} />
      ))}
      {paces.length === 0 && (
        <Typography variant="secondary">
          The observed pace appears once check-ins are a week apart.
        </Typography>
      )}
    </Card>
  );
}
