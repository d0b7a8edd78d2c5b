import type { ReactElement } from 'react';
import { deviceMarks } from '../../device/locale';
import { isFinished } from '../../rules/forecasts/checkIns';
import {
  isBorderline,
  isLate,
  notesOf,
  summaryOf,
} from '../../rules/forecasts/wording';
import type { Calculation } from '../../types/forecasts';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Inline from '../ui/Inline';
import Typography from '../ui/Typography';
import Figures from './Figures';
import Timeline from './Timeline';
import WorkedSteps from './WorkedSteps';

export default function ResultCard({
  calculation,
}: {
  calculation: Calculation;
}): ReactElement {
  const { text, tone } = summaryOf(calculation, deviceMarks);
  return (
    <Card
      title="Result"
      aside={
        <Inline>
          {isBorderline(calculation) && (
            <Badge label="Borderline" tone="caution" />
          )}
          {isFinished(calculation) ? (
            <Badge label="Finished" tone={tone} />
          ) : (
            <Badge
              label={isLate(calculation) ? 'Late' : 'On time'}
              tone={tone}
            />
          )}
        </Inline>
      }
    >
      <Typography variant="title" tone={tone}>
        {text}
      </Typography>
      <Figures calculation={calculation} />
      {notesOf(calculation).map(note => (
        <Typography key={note} variant="secondary">
          {note}
        </Typography>
      ))}
      <Divider />
      <Timeline calculation={calculation} />
      <Divider />
      <WorkedSteps calculation={calculation} />
    </Card>
  );
}
