import { object, type ObjectSchema } from 'yup';
import type {
  Calculation,
  ForecastInput,
  GoalInput,
  TypedGoal,
} from '../../types/forecasts';
import type { NumberMarks } from '../../types/locale';
import { formatNumber } from '../decimals';
import {
  checkedField,
  dayProblem,
  lineField,
  numberField,
  type FormContext,
} from '../fieldSchemas';
import { cleanLine } from '../text';
import { fieldText, readNumber } from '../typedNumbers';
import { calculateForecast, FOCUS_HOURS } from './formula';
import { FORECAST_RULES, type NumberInput } from './inputs';

const UNTITLED_GOAL = 'Untitled goal';

/** Focus, efficiency and buffer start where they change nothing. */
export const BLANK_GOAL: TypedGoal = {
  title: '',
  totalMilestones: '',
  completedMilestones: '',
  remainingUnits: '',
  weeklyVelocity: '',
  focusHours: String(FOCUS_HOURS.neutral),
  efficiencyPct: '0',
  targetDate: '',
  bufferDays: '0',
};

const NUMBER_INPUTS = Object.keys(FORECAST_RULES) as NumberInput[];

function eachNumber<Value>(
  valueOf: (name: NumberInput) => Value,
): Record<NumberInput, Value> {
  return Object.fromEntries(
    NUMBER_INPUTS.map(name => [name, valueOf(name)]),
  ) as Record<NumberInput, Value>;
}

export function typedGoalOf(goal: GoalInput, marks: NumberMarks): TypedGoal {
  return {
    ...eachNumber(name => fieldText(goal[name], FORECAST_RULES[name], marks)),
    title: goal.title,
    targetDate: goal.targetDate,
  };
}

/** A check-in starts from the last figures. A target that has passed is left to be chosen, if work is left. */
export function checkInValuesOf(
  goal: GoalInput,
  { marks, today }: FormContext,
): TypedGoal {
  const targetDate = goal.remainingUnits === 0 ? today : '';
  return typedGoalOf(
    goal.targetDate < today ? { ...goal, targetDate } : goal,
    marks,
  );
}

export function isNoWork(typed: string, marks: NumberMarks): boolean {
  return readNumber(typed, FORECAST_RULES.remainingUnits, marks).value === 0;
}

export const MINUS = '−';

/** For a keypad with no minus key. Zero has no sign to switch, so it becomes the start of a negative figure. */
export function withSignSwitched(typed: string): string {
  const [, sign = '', digits = ''] = /^\s*([+−-]?)\s*(.*)$/.exec(typed) ?? [];
  if (sign !== '' && sign !== '+') {
    return digits;
  }
  return digits === '0' ? MINUS : MINUS + digits;
}

/** The title is no input to the formula. */
export function hasSameInputs(
  one: ForecastInput,
  other: ForecastInput,
): boolean {
  return (
    one.targetDate === other.targetDate &&
    NUMBER_INPUTS.every(name => one[name] === other[name])
  );
}

/** Why the completed milestones do not fit the total, once both can be read. */
export function milestonesProblem(
  typed: TypedGoal,
  marks: NumberMarks,
): string | undefined {
  const [total, completed] = (
    ['totalMilestones', 'completedMilestones'] as const
  ).map(name => readNumber(typed[name], FORECAST_RULES[name], marks).value);
  return total !== undefined && completed !== undefined && completed > total
    ? `Completed milestones cannot be more than the total of ${formatNumber(total, marks)}.`
    : undefined;
}

function targetProblem(
  day: string,
  { today }: FormContext,
): string | undefined {
  return dayProblem(day, 'Target date', today);
}

/** Null while any of the eight inputs is wrong. */
export function readGoal(
  typed: TypedGoal,
  context: FormContext,
): GoalInput | null {
  const numbers = eachNumber(
    name => readNumber(typed[name], FORECAST_RULES[name], context.marks).value,
  );
  if (
    Object.values(numbers).includes(undefined) ||
    milestonesProblem(typed, context.marks) ||
    targetProblem(typed.targetDate, context)
  ) {
    return null;
  }
  return {
    ...(numbers as Pick<ForecastInput, NumberInput>),
    title: cleanLine(typed.title) || UNTITLED_GOAL,
    targetDate: typed.targetDate,
  };
}

export function calculateTyped(
  typed: TypedGoal,
  context: FormContext,
): (GoalInput & Calculation) | null {
  const goal = readGoal(typed, context);
  return goal && calculateForecast(goal, context.today);
}

function horizonProblem(
  typed: TypedGoal,
  context: FormContext,
): string | undefined {
  const goal = readGoal(typed, context);
  return goal && !calculateForecast(goal, context.today)
    ? 'At this pace the goal lands after the year 9999. Raise the velocity or cut the work.'
    : undefined;
}

export const goalSchema: ObjectSchema<TypedGoal> = object({
  ...eachNumber(name => numberField(FORECAST_RULES[name])),
  title: lineField('Goal title', 'optional'),
  completedMilestones: checkedField<TypedGoal>(
    (text, typed, { marks }) =>
      readNumber(text, FORECAST_RULES.completedMilestones, marks).problem ??
      milestonesProblem(typed, marks),
  ),
  weeklyVelocity: checkedField<TypedGoal>(
    (text, typed, context) =>
      readNumber(text, FORECAST_RULES.weeklyVelocity, context.marks).problem ??
      horizonProblem(typed, context),
  ),
  targetDate: checkedField((day, _, context) => targetProblem(day, context)),
});
