import Big from 'big.js';
import type { Calculation, Forecast, Goal } from '../../types/forecasts';
import type { NumberMarks } from '../../types/locale';
import type { Day } from '../../types/time';
import type { Chart, ChartSeries } from '../charts/model';
import { daysAfter, daysBetween, formatDay } from '../days';
import { divide, formatNumber } from '../decimals';
import type { Fact } from '../documents/model';
import { isFinished } from './checkIns';
import { cutWithin } from './cuts';
import { DAYS_IN_WEEK, landingOf } from './formula';
import {
  formatDays,
  formatLanding,
  formatPace,
  formatUnits,
  toneOf,
} from './wording';

/** Long enough to even out one odd week, short enough to follow a change of pace. */
const PACE_WINDOW_DAYS = 4 * DAYS_IN_WEEK;

/**
 * A goal's forecasts in date order. Of several on one day, the last corrects
 * the rest, and carries those of their cuts that it did not take back.
 */
function dailyForecastsOf(goal: Goal): Forecast[] {
  const byDay = new Map<Day, Forecast>();
  for (const entry of [...goal.log, goal]) {
    const earlier = byDay.get(entry.calculatedOn);
    const kept = earlier
      ? cutWithin(
          earlier.cutUnits,
          Big(earlier.remainingUnits).plus(earlier.cutUnits),
          entry.remainingUnits,
        )
      : 0;
    byDay.set(entry.calculatedOn, {
      ...entry,
      cutUnits: Big(entry.cutUnits).plus(kept).toNumber(),
    });
  }
  return [...byDay.values()].sort((one, other) =>
    one.calculatedOn < other.calculatedOn ? -1 : 1,
  );
}

/** The last forecast of an earlier day, so that a corrected slip of the thumb is no change. */
export function earlierForecastOf(goal: Goal): Forecast | undefined {
  return dailyForecastsOf(goal)
    .filter(({ calculatedOn }) => calculatedOn < goal.calculatedOn)
    .at(-1);
}

/** The work cut on the days after an earlier forecast. */
function cutSince(earlier: Forecast, goal: Goal): Big {
  return dailyForecastsOf(goal)
    .filter(({ calculatedOn }) => calculatedOn > earlier.calculatedOn)
    .reduce((sum, { cutUnits }) => sum.plus(cutUnits), Big(0));
}

/** "Slipped 6 days" */
export function slipOf(
  previous: Calculation,
  next: Calculation,
  marks: NumberMarks,
): string {
  const days = daysBetween(previous.forecastDate, next.forecastDate);
  return days === 0
    ? 'Forecast date held'
    : `${days > 0 ? 'Slipped' : 'Gained'} ${formatDays(Math.abs(days), marks)}`;
}

function workChangeOf(done: Big, marks: NumberMarks): string {
  if (done.eq(0)) {
    return 'Work stood still';
  }
  // Not "done": a lower figure may have been typed for work that was dropped.
  return `Work ${done.gt(0) ? 'fell' : 'grew'} by ${formatUnits(done.abs(), marks)}`;
}

/** What a check-in changed, the forecast date first. */
export function changesOf(
  previous: Forecast,
  next: Forecast,
  marks: NumberMarks,
  cut: Big = Big(next.cutUnits),
): string {
  const done = Big(previous.remainingUnits)
    .minus(next.remainingUnits)
    .minus(cut);
  const changes = [slipOf(previous, next, marks)];
  if (cut.eq(0) || !done.eq(0)) {
    changes.push(workChangeOf(done, marks));
  }
  if (cut.gt(0)) {
    changes.push(`Scope cut by ${formatUnits(cut, marks)}`);
  }
  if (previous.targetDate !== next.targetDate) {
    changes.push(
      `Target moved from ${formatDay(previous.targetDate)} to ${formatDay(next.targetDate)}`,
    );
  }
  return changes.join(' · ');
}

export function changeSince(
  previous: Forecast,
  goal: Goal,
  marks: NumberMarks,
): string {
  const cut =
    previous.calculatedOn < goal.calculatedOn
      ? cutSince(previous, goal)
      : Big(goal.cutUnits);
  return `Since ${formatDay(previous.calculatedOn)}: ${changesOf(previous, goal, marks, cut)}`;
}

/** The earliest forecast in the window, or else the latest before it; at least a week old. */
function paceBaselineOf(goal: Goal): Forecast | undefined {
  const latest = daysAfter(goal.calculatedOn, -DAYS_IN_WEEK);
  const earliest = daysAfter(goal.calculatedOn, -PACE_WINDOW_DAYS);
  const oldEnough = dailyForecastsOf(goal).filter(
    ({ calculatedOn }) => calculatedOn <= latest,
  );
  return (
    oldEnough.find(({ calculatedOn }) => calculatedOn >= earliest) ??
    oldEnough.at(-1)
  );
}

/** The observed pace and the date it implies. None until check-ins span a week. */
export function observedPaceOf(goal: Goal, marks: NumberMarks): Fact[] {
  const baseline = paceBaselineOf(goal);
  if (!baseline) {
    return [];
  }
  const days = daysBetween(baseline.calculatedOn, goal.calculatedOn);
  const cut = cutSince(baseline, goal);
  const done = Big(baseline.remainingUnits)
    .minus(goal.remainingUnits)
    .minus(cut);
  const doneTimesWeek = done.times(DAYS_IN_WEEK);
  const observed = done.gt(0)
    ? `${formatPace(divide(doneTimesWeek, days, 2).toNumber(), marks)} a week`
    : workChangeOf(done, marks);
  const aside = cut.gt(0)
    ? `, not counting ${formatUnits(cut, marks)} cut`
    : '';
  const pace = {
    label: 'Observed pace',
    value: `${observed} since ${formatDay(baseline.calculatedOn)}${aside}`,
  };
  if (isFinished(goal)) {
    return [pace];
  }
  const label = 'At that pace';
  if (done.lte(0)) {
    return [
      pace,
      { label, value: 'No date, as the work is not shrinking', tone: 'bad' },
    ];
  }
  // Focus and efficiency are already in what was observed. Multiplying both
  // sides by the days keeps the pace exact.
  const landing = landingOf(
    Big(goal.remainingUnits).times(days),
    doneTimesWeek,
    goal,
    goal.calculatedOn,
  );
  return [
    pace,
    {
      label,
      value: `Lands ${formatLanding(landing, marks)}`,
      tone: landing ? toneOf(landing) : 'bad',
    },
  ];
}

/** The work runs out before the buffer, which the projection crosses flat. */
function projectionOf(goal: Goal): ChartSeries {
  const { calculatedOn, remainingUnits, forecastDate, bufferDays } = goal;
  const ends = new Set([daysAfter(forecastDate, -bufferDays), forecastDate]);
  return {
    name: 'Projection',
    dashed: true,
    tone: toneOf(goal),
    points: [
      { day: calculatedOn, value: remainingUnits },
      ...[...ends].map(day => ({ day, value: 0 })),
    ],
  };
}

export function burnDownOf(goal: Goal, marks: NumberMarks): Chart {
  const actual = {
    name: 'Actual',
    points: dailyForecastsOf(goal).map(entry => ({
      day: entry.calculatedOn,
      value: entry.remainingUnits,
    })),
  };
  return {
    measure: 'Remaining work units',
    formatValue: value => formatNumber(value, marks),
    series: isFinished(goal) ? [actual] : [actual, projectionOf(goal)],
    marker: { label: 'Target', day: goal.targetDate },
  };
}
