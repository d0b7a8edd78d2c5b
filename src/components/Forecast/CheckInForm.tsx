import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import { newId } from '../../device/ids';
import { deviceMarks } from '../../device/locale';
import { useAnnouncement } from '../../hooks/announcements';
import { useCheckIn } from '../../hooks/forecasts';
import { formContextNow } from '../../hooks/forms';
import {
  applyChange,
  submitGoal,
  useClosingTarget,
  useGoalForm,
  useLiveCalculation,
  type GoalForm,
} from '../../hooks/goalForm';
import { formatDay } from '../../rules/days';
import { isFinished } from '../../rules/forecasts/checkIns';
import {
  cutWithin,
  NO_CUT,
  withCut,
  type Cut,
} from '../../rules/forecasts/cuts';
import { checkInValuesOf, hasSameInputs } from '../../rules/forecasts/form';
import { slipOf } from '../../rules/forecasts/progress';
import {
  formatMilestones,
  formatUnits,
  summaryOf,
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

type PartProps = { form: GoalForm; goal: Goal };

function LiveVerdict({ form, goal }: PartProps): ReactElement {
  const calculation = useLiveCalculation(form);
  // Last week's figures, worked out from today, would report a slip that nobody has entered.
  const isUnchanged = calculation && hasSameInputs(calculation, goal);
  const result = isUnchanged ? null : calculation;
  const summary = result && summaryOf(result, deviceMarks);
  useAnnouncement(summary?.text);
  return (
    <View role="status">
      {summary ? (
        <Inline spread>
          <Typography variant="strong" tone={summary.tone}>
            {summary.text}
          </Typography>
          {!isFinished(result) && (
            <Typography variant="secondary">
              {slipOf(goal, result, deviceMarks)}
            </Typography>
          )}
        </Inline>
      ) : (
        <Typography variant="secondary">
          {`${isUnchanged ? 'Update' : 'Complete'} the figures to see where it lands.`}
        </Typography>
      )}
    </View>
  );
}

function NewTarget({ form, goal }: PartProps): ReactElement {
  const advice = useClosingTarget(form)
    ? 'With no work left, today will do.'
    : 'Choose a new one.';
  return (
    <>
      <Notice
        tone="caution"
        icon="calendar-alert"
        text={`The target of ${formatDay(goal.targetDate)} has passed. ${advice}`}
      />
      <GoalField form={form} name="targetDate" />
    </>
  );
}

function cutAfter(
  cut: Cut,
  { remainingUnits }: ForecastInput,
  change?: Partial<ForecastInput>,
): Cut {
  return change?.remainingUnits === undefined
    ? cut
    : withCut(cut, remainingUnits, change.remainingUnits);
}

function LiveOutlook({
  form,
  cut,
}: {
  form: GoalForm;
  cut: RefObject<Cut>;
}): ReactElement | null {
  const calculation = useDeferredValue(useLiveCalculation(form));
  return useMemo(
    () =>
      calculation && (
        <Outlook
          calculation={calculation}
          onApply={change => {
            cut.current = cutAfter(cut.current, calculation, change);
            applyChange(form, calculation, change);
          }}
        />
      ),
    [calculation, cut, form],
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
  const needsTarget =
    firstValues.targetDate !== (change?.targetDate ?? goal.targetDate);
  const cut = useRef(cutAfter(NO_CUT, goal, change));
  const then = `on ${formatDay(goal.calculatedOn)}.`;

  const save = (): void =>
    submitGoal(form, input => {
      const { units, from } = cut.current;
      const cutUnits = cutWithin(units, from, input.remainingUnits);
      checkIn.run({ ...input, cutUnits }, () => {
        form.isSettled.current = true;
        onSaved();
      });
    });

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
          hint={`${formatMilestones(goal, deviceMarks)} ${then}`}
        />
        {needsTarget && <NewTarget form={form} goal={goal} />}
      </Group>
      {isFilledIn && (
        <>
          <GoalFields
            form={form}
            except={needsTarget ? ASKED_FIRST_WITH_TARGET : ASKED_FIRST}
          />
          <LiveOutlook form={form} cut={cut} />
        </>
      )}
    </FormScreen>
  );
}
