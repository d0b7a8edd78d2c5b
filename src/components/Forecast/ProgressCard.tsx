import type { ReactElement } from 'react';
import { deviceMarks } from '../../device/locale';
import { paceFactsOf } from '../../rules/forecasts/progress';
import type { Goal } from '../../types/forecasts';
import Card from '../ui/Card';
import Fact from '../ui/Fact';
import Typography from '../ui/Typography';

export default function ProgressCard({ goal }: { goal: Goal }): ReactElement {
  const paces = paceFactsOf(goal, deviceMarks);
  return (
    <Card title="Burn-down">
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
