import type { ReactElement } from 'react';
import type { GoalForm } from '../../hooks/goalForm';
import { FOCUS_HOURS } from '../../rules/forecasts/formula';
import { FORECAST_RULES } from '../../rules/forecasts/inputs';
import type { TypedGoal } from '../../types/forecasts';
import FormDay from '../ui/FormDay';
import FormNumber from '../ui/FormNumber';
import FormText from '../ui/FormText';
import EfficiencyField from './EfficiencyField';

export type GoalFieldName = keyof TypedGoal;

const TARGET_SHORTCUTS = [30, 60, 90];

const HINTS: Partial<Record<GoalFieldName, string>> = {
  remainingUnits: 'Tasks, sessions or points: whatever you count.',
  weeklyVelocity: 'The units done in a usual week.',
  focusHours: `${FOCUS_HOURS.neutral} is neutral. Nothing changes below ${FOCUS_HOURS.fewest} or above ${FOCUS_HOURS.most}.`,
  bufferDays: 'Added to the forecast date, for setbacks.',
};

type Props = { form: GoalForm; name: GoalFieldName; hint?: string };

export default function GoalField({
  form,
  name,
  hint = HINTS[name],
}: Props): ReactElement {
  const field = { control: form.control, name, hint };
  switch (name) {
    case 'title':
      return <FormText {...field} label="Goal title" />;
    case 'targetDate':
      return (
        <FormDay {...field} label="Target date" shortcuts={TARGET_SHORTCUTS} />
      );
    case 'efficiencyPct':
      return <EfficiencyField form={form} />;
    default:
      return (
        <FormNumber
          {...field}
          rule={FORECAST_RULES[name]}
          enterKeyHint={name === 'bufferDays' ? 'done' : 'next'}
        />
      );
  }
}
