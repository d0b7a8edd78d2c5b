import Big from 'big.js';
import type { Day } from '../../types/time';
import { formatDay, formatDayAndMonth } from '../days';

const DAY_MILLISECONDS = 86_400_000;
const VALUE_STEPS = 4;
/** Figures show two decimals, so a finer step would repeat a label. */
const FINEST_STEP = 0.01;
/** On a longer axis a day and month could be either of two years. */
const DAYS_WITHOUT_YEAR = 330;

/** A day's place on an axis. Unlike date arithmetic, cheap enough for every point. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MILLISECONDS;
}

function dayAt(number: number): Day {
  return new Date(number * DAY_MILLISECONDS).toISOString().slice(0, 10);
}

/** Multiples of 1, 2 or 5 that enclose `low` and `high`, lowest first. */
export function valueTicks(low: number, high: number): number[] {
  const range = high - low || VALUE_STEPS;
  const rough = Math.max(range / (VALUE_STEPS + 1), FINEST_STEP);
  const power = Big(`1e${Math.floor(Math.log10(rough))}`);
  const step = power.times(
    [1, 2, 5].find(multiple => power.times(multiple).gte(rough)) ?? 10,
  );
  const first = Math.floor(Big(low).div(step).toNumber());
  const last = Math.ceil(
    Big(low + range)
      .div(step)
      .toNumber(),
  );
  return Array.from({ length: last - first + 1 }, (_, index) =>
    step.times(first + index).toNumber(),
  );
}

export type DayTick = { number: number; label: string };

/** Both ends, and as many evenly spread days between as have room for a label. */
export function dayTicks(
  first: number,
  last: number,
  charactersAcross: number,
): DayTick[] {
  const days = last - first;
  const format =
    days === 0 || days > DAYS_WITHOUT_YEAR ? formatDay : formatDayAndMonth;
  // An end label lies wholly inside its gap, beside half of its neighbour.
  const gap = format('2000-12-30').length * 1.5 + 2;
  const most = Math.max(1, Math.min(5, Math.floor(charactersAcross / gap)));
  let gaps = Math.min(days, most);
  // Rounding to whole days would crowd some labels on a short axis.
  while (gaps > 1 && days < gaps * 7 && days % gaps !== 0) {
    gaps--;
  }
  return Array.from({ length: gaps + 1 }, (_, index) => {
    const number = first + Math.round((index * days) / (gaps || 1));
    return { number, label: format(dayAt(number)) };
  });
}
