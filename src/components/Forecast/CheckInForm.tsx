import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { newId } from '../../device/ids';
import { deviceMarks } from '../../device/locale';
import { useAnnouncement } from '../../hooks/announcements';
import { useCheckIn } from '../../hooks/forecasts';
import { formContextNow } from '../../hooks/forms';
import {
  applyChange,
  submitGoal,
  useGoalForm,
  useLiveCalculation,
  type GoalForm,
} from '../../hooks/goalForm';
import { formatDay } from '../../rules/days';
import { checkInValuesOf } from '../../rules/forecasts/form';
import { slipOf } from '../../rules/forecasts/progress';
import {
  formatMilestones,
  formatUnits,
  toneOf,
  verdictOf,
} from '../../rules/forecasts/wording';
import type { ForecastInput, Goal } from '../../types/forecasts';
import FormScreen from '../ui/FormScreen';
import Group from '../ui/Group';
import Inline from '../ui/Inline';
import Notice from '../ui/Notice';
import SaveOrCancel from '../ui/SaveOrCancel';
import Typography from '../ui/Typography';
import GoalField, { type GoalFieldName } from './GoalField';
import GoalFields from './GoalFields';
import Outlook from './Outlook';

const ASKED_FIRST: GoalFieldName[] = ['remainingUnits', 'completedMilestones'];
const ASKED_FIRST_WITH_TARGET: GoalFieldName[] = [...ASKED_FIRST, 'targetDate'];

function LiveVerdict({
  form,
  goal,
}: {
  form: GoalForm;
  goal: Goal;
}): ReactElement {
  const calculation = useLiveCalculation(form);
  useAnnouncement(calculation ? verdictOf(calculation) : undefined);
  return (
    <View role="status">
      {calculation ? (
        <Inline spread>
          <Typography variant="strong" tone={toneOf(calculation)}>
            {verdictOf(calculation)}
          </Typography>
          <Typography variant="secondary">
            {slipOf(goal, calculation)}
          </Typography>
        </Inline>
      ) : (
        <Typography variant="secondary">
          Complete the figures to see where it lands.
        </Typography>
      )}
    </View>
  );
}

function LiveOutlook({ form }: { form: GoalForm }): ReactElement | null {
  const calculation = useDeferredValue(useLiveCalculation(form));
  return useMemo(
    () =>
      calculation && (
        <Outlook
          calculation={calculation}
          onApply={change => applyChange(form, calculation, change)}
        />
      ),
    [calculation, form],
  );
}

type Props = {
  goal: Goal;
  change?: Partial<ForecastInput>;
  onSaved: () => void;
};

export default function CheckInForm({
  goal: stored,
  change,
  onSaved,
}: Props): ReactElement {
  // As the form found it: saving changes the stored goal while the form slides away.
  const [goal] = useState(stored);
  const [id] = useState(newId);
  const [firstValues] = useState(() =>
    checkInValuesOf({ ...goal, ...change }, formContextNow()),
  );
  const form = useGoalForm(firstValues);
  const checkIn = useCheckIn({ id, goalId: goal.goalId });
  // The fields that are seldom changed follow the first two, so that the form opens at once.
  const isFilledIn = useDeferredValue(true, false);
  const needsTarget = firstValues.targetDate === '';
  const then = `on ${formatDay(goal.calculatedOn)}.`;

  const save = (): void =>
    submitGoal(form, input =>
      checkIn.run(input, () => {
        form.isSettled.current = true;
        onSaved();
      }),
    );

  return (
    <FormScreen
      title="Check in"
      form={form}
      startsUnsaved={change !== undefined}
      footer={
        <>
          <LiveVerdict form={form} goal={goal} />
          <SaveOrCancel onSave={save} isBusy={checkIn.isBusy} />
        </>
      }
    >
      <Typography variant="subtitle">{goal.title}</Typography>
      <Group caption="Today">
        <GoalField
          form={form}
          name="remainingUnits"
          hint={`${formatUnits(goal.remainingUnits, deviceMarks)} ${then}`}
        />
        <GoalField
          form={form}
          name="completedMilestones"
          hint={`${formatMilestones(goal)} ${then}`}
        />
        {needsTarget && (
          <>
            <Notice
              tone="caution"
              icon="calendar-alert"
              text={`The target of ${formatDay(goal.targetDate)} has passed. Choose a new one.`}
            />
            <GoalField form={form} name="targetDate" />
          </>
        )}
      </Group>
      {isFilledIn && (
        <>
          <GoalFields
            form={form}
            except={needsTarget ? ASKED_FIRST_WITH_TARGET : ASKED_FIRST}
          />
          <LiveOutlook form={form} />
        </>
      )}
    </FormScreen>
  );
}
