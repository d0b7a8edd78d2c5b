import { dayOf } from '../rules/days';
import type { Moment } from '../types/time';

export function readClock(): Moment {
  const instant = new Date();
  return { today: dayOf(instant), now: instant.toISOString() };
}

export function millisecondsUntilMidnight(): number {
  return new Date().setHours(24, 0, 0, 0) - Date.now();
}
