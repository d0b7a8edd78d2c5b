import Big from 'big.js';
import type { Calculation, ForecastInput } from '../../types/forecasts';
import { divide } from '../decimals';
import {
  adjustedVelocityOf,
  availableDaysOf,
  FOCUS_HOURS,
  landingOf,
  workDaysOf,
  type Landing,
} from './formula';
import { FORECAST_RULES } from './inputs';

const LEVER_STEPS = {
  weeklyVelocity: 0.01,
  focusHours: 0.5,
  remainingUnits: 0.01,
} as const;

type NumberLever = keyof typeof LEVER_STEPS;

/** The value that lands on time with nothing else changed. Null if none does. */
export type Lever =
  | { input: NumberLever; value: number | null }
  | { input: 'targetDate'; value: ForecastInput['targetDate'] };

/**
 * The on-time value nearest to `worst`, in whole steps up to `best`. Each step
 * towards `best` can only shorten the work, so halving finds it.
 */
function thresholdOf(
  calculation: Calculation,
  input: NumberLever,
  worst: number,
  best: number,
): number | null {
  const step = LEVER_STEPS[input];
  const availableDays = availableDaysOf(calculation, calculation.calculatedOn);
  const valueAt = (steps: number) => Big(step).times(steps).toNumber();
  const isOnTime = (steps: number) =>
    workDaysOf({ ...calculation, [input]: valueAt(steps) }) <= availableDays;

  let late = divide(worst, step, 0, Big.roundDown).toNumber();
  let onTime = divide(best, step, 0).toNumber();
  if (!isOnTime(onTime)) {
    return null;
  }
  while (Math.abs(onTime - late) > 1) {
    const middle = Math.floor((late + onTime) / 2);
    if (isOnTime(middle)) {
      onTime = middle;
    } else {
      late = middle;
    }
  }
  return valueAt(onTime);
}

/** For a late goal: the smallest change to each lever alone that lands on time. */
export function leversOf(calculation: Calculation): Lever[] {
  const date: Lever = { input: 'targetDate', value: calculation.forecastDate };
  if (calculation.requiredVelocity === null) {
    return [date];
  }
  const lever = (input: NumberLever, best: number): Lever => ({
    input,
    value: thresholdOf(calculation, input, calculation[input], best),
  });
  return [
    lever('weeklyVelocity', FORECAST_RULES.weeklyVelocity.max),
    lever('focusHours', FOCUS_HOURS.most),
    lever('remainingUnits', 0),
    date,
  ];
}

/** For a goal on time with work left: the lowest weekly velocity that keeps it so. */
export function lowestVelocityOf(calculation: Calculation): number {
  const { weeklyVelocity } = calculation;
  return (
    thresholdOf(calculation, 'weeklyVelocity', 0, weeklyVelocity) ??
    weeklyVelocity
  );
}

export const SCENARIO_PCT = 20;

/** Where the goal lands if its pace changes by a percentage. */
export function scenarioOf(
  calculation: Calculation,
  changePct: number,
): Landing | null {
  const velocity = adjustedVelocityOf(calculation)
    .times(100 + changePct)
    .div(100);
  return landingOf(
    calculation.remainingUnits,
    velocity,
    calculation,
    calculation.calculatedOn,
  );
}
