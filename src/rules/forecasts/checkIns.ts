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

export function needsCheckIn(forecast: Calculation, today: Day): boolean {
  return !isFinished(forecast) && forecast.calculatedOn < checkInCutoff(today);
}
