import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import type { Day } from '../types/time';

export const LAST_DAY: Day = '9999-12-31';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** The local calendar day on which an instant falls. */
export function dayOf(instant: Date): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

function partsOf(day: Day): [year: number, month: number, date: number] {
  return [+day.slice(0, 4), +day.slice(5, 7), +day.slice(8)];
}

/** Noon, because no clock change moves it onto another day. */
export function noonOf(day: Day): Date {
  const [year, month, date] = partsOf(day);
  return new Date(year, month - 1, date, 12);
}

export function isDay(text: string): boolean {
  return /^[1-9]\d{3}-\d\d-\d\d$/.test(text) && dayOf(noonOf(text)) === text;
}

export function daysAfter(day: Day, count: number): Day {
  return dayOf(addDays(noonOf(day), count));
}

/** Positive when `to` is later. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}

export function yearOf(day: Day): number {
  return partsOf(day)[0];
}

/** "5 Mar" */
export function formatDayAndMonth(day: Day): string {
  const [, month, date] = partsOf(day);
  return `${date} ${MONTHS[month - 1]}`;
}

/** "5 Mar 2027" */
export function formatDay(day: Day): string {
  return `${formatDayAndMonth(day)} ${yearOf(day)}`;
}
