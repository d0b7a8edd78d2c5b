import type { Calculation } from '../../types/forecasts';
import type { Day } from '../../types/time';
import { daysAfter } from '../days';
import { DAYS_IN_WEEK } from './formula';

/** An unfinished goal last worked out before this day needs a check-in. */
export function checkInCutoff(today: Day): Day {
  return daysAfter(today, -DAYS_IN_WEEK);
}

export function isFinished({ remainingUnits }: Calculation): boolean {
  return remainingUnits === 0;
}

/** The target went by while the last figures still had work left. */
export function hasTargetPassed(forecast: Calculation, today: Day): boolean {
  return !isFinished(forecast) && forecast.targetDate < today;
}

export function needsCheckIn(forecast: Calculation, today: Day): boolean {
  return !isFinished(forecast) && forecast.calculatedOn < checkInCutoff(today);
}
