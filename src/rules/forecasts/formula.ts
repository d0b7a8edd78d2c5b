import Big, { type BigSource } from 'big.js';
import type { Calculation, ForecastInput } from '../../types/forecasts';
import type { Day } from '../../types/time';
import { daysAfter, daysBetween, LAST_DAY } from '../days';
import { divide } from '../decimals';

export const DAYS_IN_WEEK = 7;

/** Hours at which the focus factor is 0.5, 1 and 1.5. It stays between those. */
export const FOCUS_HOURS = { fewest: 10, neutral: 20, most: 30 } as const;

export function focusFactorOf(focusHours: number): Big {
  const { fewest, neutral, most } = FOCUS_HOURS;
  return Big(Math.min(Math.max(focusHours, fewest), most)).div(neutral);
}

export function efficiencyFactorOf(efficiencyPct: number): Big {
  return Big(efficiencyPct).div(100).plus(1);
}

/** Exact: it is rounded to be shown, never before it is used. */
export function adjustedVelocityOf(input: ForecastInput): Big {
  return Big(input.weeklyVelocity)
    .times(efficiencyFactorOf(input.efficiencyPct))
    .times(focusFactorOf(input.focusHours));
}

/** The days come from the rounded weeks. */
function durationOf(
  units: BigSource,
  velocity: BigSource,
): { weeks: number; days: number } {
  const weeks = divide(units, velocity, 1);
  return {
    weeks: weeks.toNumber(),
    days: weeks.times(DAYS_IN_WEEK).round(0, Big.roundUp).toNumber(),
  };
}

export function workDaysOf(input: ForecastInput): number {
  return durationOf(input.remainingUnits, adjustedVelocityOf(input)).days;
}

/** The days left for work once the buffer is set aside. */
export function availableDaysOf(input: ForecastInput, today: Day): number {
  return daysBetween(today, input.targetDate) - input.bufferDays;
}

export type Landing = {
  weeksRemaining: number;
  forecastDate: Day;
  varianceDays: number;
};

/** Where `units` at `velocity` ends, buffer included. Null past the year 9999. */
export function landingOf(
  units: BigSource,
  velocity: BigSource,
  { targetDate, bufferDays }: ForecastInput,
  today: Day,
): Landing | null {
  const { weeks, days } = durationOf(units, velocity);
  if (days + bufferDays > daysBetween(today, LAST_DAY)) {
    return null;
  }
  const forecastDate = daysAfter(today, days + bufferDays);
  return {
    weeksRemaining: weeks,
    forecastDate,
    varianceDays: daysBetween(targetDate, forecastDate),
  };
}

/** The six outputs, rounded as they are shown. Null past the year 9999. */
export function calculateForecast<Input extends ForecastInput>(
  input: Input,
  today: Day,
): (Input & Calculation) | null {
  const velocity = adjustedVelocityOf(input);
  const landing = landingOf(input.remainingUnits, velocity, input, today);
  const availableDays = availableDaysOf(input, today);
  return (
    landing && {
      ...input,
      ...landing,
      completionPct: divide(
        input.completedMilestones * 100,
        input.totalMilestones,
        1,
      ).toNumber(),
      adjustedVelocity: velocity.round(2, Big.roundHalfUp).toNumber(),
      requiredVelocity:
        availableDays > 0
          ? divide(
              Big(input.remainingUnits).times(DAYS_IN_WEEK),
              availableDays,
              2,
            ).toNumber()
          : null,
      calculatedOn: today,
    }
  );
}
