import type { ReactElement } from 'react';
import { View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { formatDay } from '../../rules/days';
import {
  leadOf,
  scenariosOf,
  slackOf,
  suggestionsOf,
} from '../../rules/forecasts/advice';
import { isLate } from '../../rules/forecasts/wording';
import type { Calculation, ForecastInput } from '../../types/forecasts';
import ActionRow from '../ui/ActionRow';
import Card from '../ui/Card';
import Fact from '../ui/Fact';
import Typography from '../ui/Typography';

const LEVER_ICONS = {
  weeklyVelocity: 'speedometer',
  focusHours: 'clock-outline',
  remainingUnits: 'content-cut',
  targetDate: 'calendar-arrow-right',
} as const;

type Props = {
  calculation: Calculation;
  /** Left out for an earlier day's figures, whose suggestions no longer hold. */
  onApply?: (change: Partial<ForecastInput>) => void;
};

function Levers({ calculation, onApply }: Props): ReactElement {
  const suggestions = suggestionsOf(calculation, deviceMarks);
  return (
    <Card title="What would it take?">
      <Typography variant="secondary">
        {onApply
          ? `${leadOf(calculation)} Tap to apply.`
          : `As of ${formatDay(calculation.calculatedOn)}. Check in for today’s suggestions.`}
      </Typography>
      {suggestions.map(({ input, action, detail, change }) =>
        onApply && change ? (
          <ActionRow
            key={input}
            icon={LEVER_ICONS[input]}
            label={action}
            hint={detail}
            onPress={() => onApply(change)}
          />
        ) : (
          <View key={input} accessible>
            <Typography variant={change ? 'rowTitle' : 'label'}>
              {action}
            </Typography>
            <Typography variant="secondary">{detail}</Typography>
          </View>
        ),
      )}
    </Card>
  );
}

/** What to do about a result, and how it moves with the pace. */
export default function Outlook({ calculation, onApply }: Props): ReactElement {
  const scenarios = scenariosOf(calculation, deviceMarks);
  return (
    <>
      {isLate(calculation) ? (
        <Levers calculation={calculation} onApply={onApply} />
      ) : (
        <Card title="Slack">
          <Typography>{slackOf(calculation, deviceMarks)}</Typography>
        </Card>
      )}
      {scenarios.length > 0 && (
        <Card title="Scenarios">
          {scenarios.map(scenario => (
            <Fact key={scenario.label} {...scenario} />
          ))}
          <Typography variant="meta">
            Where another pace would land, not how likely it is.
          </Typography>
        </Card>
      )}
    </>
  );
}
