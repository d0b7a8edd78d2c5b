import { useEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { deviceMarks } from '../device/locale';
import {
  calculateTyped,
  goalSchema,
  hasSameInputs,
  isNoWork,
  milestonesProblem,
  readGoal,
  typedGoalOf,
} from '../rules/forecasts/form';
import type {
  Calculation,
  ForecastInput,
  GoalInput,
  TypedGoal,
} from '../types/forecasts';
import { formContextNow, useCheckedForm, type CheckedForm } from './forms';
import { useToday } from './today';

export type GoalForm = CheckedForm<TypedGoal>;

/** Errors that compare fields follow every keystroke, whichever field it is in. */
export function useGoalForm(firstValues: TypedGoal): GoalForm {
  const form = useCheckedForm(goalSchema, firstValues);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          for (const name of Object.keys(values) as (keyof TypedGoal)[]) {
            if (
              form.getFieldState(name).invalid ||
              (name === 'completedMilestones' &&
                milestonesProblem(values, deviceMarks))
            ) {
              void form.trigger(name);
            }
          }
        },
      }),
    [form],
  );
  return form;
}

/** Checks every field, then hands over the goal as it was read. */
export function submitGoal(
  form: GoalForm,
  onValid: (goal: GoalInput) => void,
): void {
  form.submit(typed => {
    const goal = readGoal(typed, formContextNow());
    if (goal) {
      onValid(goal);
    }
  });
}

/** Types a suggestion into its field. */
export function applyChange(
  form: GoalForm,
  calculation: Calculation,
  change: Partial<ForecastInput>,
): void {
  const typed = typedGoalOf(
    { title: '', ...calculation, ...change },
    deviceMarks,
  );
  for (const name of Object.keys(change) as (keyof ForecastInput)[]) {
    form.setValue(name, typed[name], { shouldDirty: true });
  }
}

/**
 * The result of the last `calculate`. Changing an input clears it, and a new
 * day works it out again, so that what is on screen is what would be saved.
 */
export function useCalculation(
  form: GoalForm,
): [Calculation | null, calculate: () => void] {
  const [result, setResult] = useState<Calculation | null>(null);
  const today = useToday();

  useEffect(
    () =>
      result
        ? form.subscribe({
            formState: { values: true },
            callback: ({ values }) => {
              // As read, not as typed: leaving a field only tidies its text.
              const goal = readGoal(values, formContextNow());
              if (!goal || !hasSameInputs(goal, result)) {
                setResult(null);
              }
            },
          })
        : undefined,
    [form, result],
  );

  useEffect(() => {
    if (result && result.calculatedOn < today) {
      setResult(calculateTyped(form.getValues(), formContextNow()));
      void form.trigger();
    }
  }, [form, result, today]);

  return [
    result,
    () => setResult(calculateTyped(form.getValues(), formContextNow())),
  ];
}

/** The result of whatever is typed. Null while an input is wrong. */
export function useLiveCalculation({ control }: GoalForm): Calculation | null {
  const typed = useWatch({ control }) as TypedGoal;
  const today = useToday();
  return useMemo(
    () => calculateTyped(typed, { marks: deviceMarks, today }),
    [today, typed],
  );
}

/**
 * Fills an empty target with today while no work is left, and returns whether
 * none is. It empties it again, since "0" is also how "0.5" begins.
 */
export function useClosingTarget(form: GoalForm): boolean {
  const work = useWatch({ control: form.control, name: 'remainingUnits' });
  const isClosing = isNoWork(work, deviceMarks);
  const today = useToday();
  const filledIn = useRef(form.getValues('targetDate') || null);
  useEffect(() => {
    const target = form.getValues('targetDate');
    if (isClosing && (target === '' || target === filledIn.current)) {
      filledIn.current = today;
      form.setValue('targetDate', today);
    } else if (target === filledIn.current) {
      filledIn.current = null;
      form.setValue('targetDate', '');
    }
  }, [form, isClosing, today]);
  return isClosing;
}
