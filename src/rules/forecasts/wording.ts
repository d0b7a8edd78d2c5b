import Big, { type BigSource } from 'big.js';
import type { Tone } from '../../theme';
import type { Calculation } from '../../types/forecasts';
import type { NumberMarks } from '../../types/locale';
import type { Day } from '../../types/time';
import { formatDay } from '../days';
import { formatNumber } from '../decimals';
import type { Fact } from '../documents/model';
import { hasTargetPassed, isFinished } from './checkIns';
import type { Landing } from './formula';
import { FORECAST_RULES } from './inputs';

type Variance = Pick<Calculation, 'varianceDays'>;

export function isLate({ varianceDays }: Variance): boolean {
  return varianceDays > 0;
}

export function toneOf(variance: Variance): Tone {
  return isLate(variance) ? 'bad' : 'good';
}

function formatCount(
  count: BigSource,
  noun: string,
  marks: NumberMarks,
): string {
  return `${formatNumber(count, marks)} ${noun}${Big(count).eq(1) ? '' : 's'}`;
}

export function formatDays(days: number, marks: NumberMarks): string {
  return formatCount(days, 'day', marks);
}

export function formatUnits(units: BigSource, marks: NumberMarks): string {
  return formatCount(units, 'unit', marks);
}

function formatSigned(value: number, marks: NumberMarks): string {
  return (value > 0 ? '+' : '') + formatNumber(value, marks);
}

/** For a pace above zero, which must not read as none once rounded. */
export function formatPace(rounded: number, marks: NumberMarks): string {
  return rounded === 0
    ? `< ${formatNumber(0.01, marks)}`
    : formatNumber(rounded, marks);
}

/** "14 days early", "On target", "3 days late" */
export function standingOf(variance: Variance, marks: NumberMarks): string {
  const days = Math.abs(variance.varianceDays);
  return days === 0
    ? 'On target'
    : `${formatDays(days, marks)} ${isLate(variance) ? 'late' : 'early'}`;
}

/** "12 Apr 2027, 14 days early" */
export function formatLanding(
  landing: Landing | null,
  marks: NumberMarks,
): string {
  return landing
    ? `${formatDay(landing.forecastDate)}, ${standingOf(landing, marks).toLowerCase()}`
    : 'after the year 9999';
}

export function verdictOf(
  calculation: Calculation,
  marks: NumberMarks,
): string {
  return `Lands ${formatLanding(calculation, marks)}`;
}

/** The line that leads a result. Finished work is not called late for its buffer. */
export function summaryOf(
  calculation: Calculation,
  marks: NumberMarks,
): { text: string; tone: Tone } {
  return isFinished(calculation)
    ? { text: 'No work is left', tone: 'good' }
    : { text: verdictOf(calculation, marks), tone: toneOf(calculation) };
}

type Listing = { badge: string; tone: Tone; landing: string };

/** A saved goal as it stands today. Its badge is red exactly when History counts it as late. */
export function listingOf(
  goal: Calculation,
  today: Day,
  marks: NumberMarks,
): Listing {
  const landing = formatLanding(goal, marks);
  if (isFinished(goal)) {
    const lead = goal.bufferDays > 0 ? 'With its buffer:' : 'Landed';
    return { badge: 'Finished', tone: 'good', landing: `${lead} ${landing}` };
  }
  if (hasTargetPassed(goal, today)) {
    return {
      badge: 'Target has passed',
      tone: 'bad',
      landing: `Forecast was ${landing}`,
    };
  }
  return {
    badge: standingOf(goal, marks),
    tone: toneOf(goal),
    landing: `Lands ${formatDay(goal.forecastDate)}`,
  };
}

const PER_WEEK = 'units a week';

export function formatRequiredVelocity(
  { requiredVelocity, remainingUnits }: Calculation,
  marks: NumberMarks,
): string {
  if (requiredVelocity === null) {
    return 'Not achievable';
  }
  return remainingUnits === 0 ? '0' : formatPace(requiredVelocity, marks);
}

function varianceFigure(calculation: Calculation, marks: NumberMarks): Fact {
  const days = Math.abs(calculation.varianceDays);
  const figure = { label: 'Schedule variance', tone: toneOf(calculation) };
  if (days === 0) {
    return { ...figure, value: standingOf(calculation, marks) };
  }
  return isLate(calculation)
    ? { ...figure, value: `+${formatDays(days, marks)}`, caption: 'late' }
    : { ...figure, value: `−${formatDays(days, marks)}`, caption: 'early' };
}

export function formatMilestones(
  { completedMilestones, totalMilestones }: Calculation,
  marks: NumberMarks,
): string {
  return `${formatNumber(completedMilestones, marks)} of ${formatCount(totalMilestones, 'milestone', marks)}`;
}

/** The six outputs. */
export function figuresOf(
  calculation: Calculation,
  marks: NumberMarks,
): Fact[] {
  const { completionPct, adjustedVelocity, weeksRemaining, bufferDays } =
    calculation;
  return [
    {
      label: 'Completion',
      value: `${formatNumber(completionPct, marks, 1)}%`,
      caption: formatMilestones(calculation, marks),
    },
    {
      label: 'Adjusted velocity',
      value: formatPace(adjustedVelocity, marks),
      caption: PER_WEEK,
    },
    {
      label: 'Weeks remaining',
      value: formatNumber(weeksRemaining, marks, 1),
      caption:
        weeksRemaining === 0 && calculation.remainingUnits > 0
          ? 'under a day of work'
          : `${formatUnits(calculation.remainingUnits, marks)} left`,
    },
    {
      label: 'Forecast date',
      value: formatDay(calculation.forecastDate),
      caption:
        bufferDays > 0
          ? `with ${formatDays(bufferDays, marks)} of buffer`
          : undefined,
    },
    {
      label: 'Required velocity',
      value: formatRequiredVelocity(calculation, marks),
      caption: calculation.requiredVelocity === null ? undefined : PER_WEEK,
    },
    varianceFigure(calculation, marks),
  ];
}

/** Whether rounding makes the required velocity tell another story than the variance. */
export function isBorderline(calculation: Calculation): boolean {
  const { requiredVelocity, adjustedVelocity, remainingUnits } = calculation;
  const isTooSlow =
    requiredVelocity === null || requiredVelocity > adjustedVelocity;
  return remainingUnits > 0 && isTooSlow !== isLate(calculation);
}

function notAchievableNote({
  remainingUnits,
  bufferDays,
}: Calculation): string {
  const cause =
    bufferDays > 0
      ? `the ${bufferDays}-day buffer takes up all the time before the target`
      : 'the target is the day of the forecast';
  return remainingUnits === 0
    ? `No work is left. “Not achievable” shows only because ${cause}.`
    : `There is no required velocity, because ${cause}.`;
}

/** Explains outputs that look wrong or contradict each other. Usually none. */
export function cautionsOf(calculation: Calculation): string[] {
  return [
    ...(isBorderline(calculation)
      ? [
          'This is borderline: the weeks are rounded, so the required velocity and the variance disagree. The verdict follows the variance.',
        ]
      : []),
    ...(calculation.requiredVelocity === null
      ? [notAchievableNote(calculation)]
      : []),
  ];
}

/** The cautions, and how to read a required velocity. */
export function notesOf(calculation: Calculation): string[] {
  const cautions = cautionsOf(calculation);
  return calculation.requiredVelocity !== null && calculation.remainingUnits > 0
    ? [
        ...cautions,
        'Compare the required velocity with the adjusted one, not with the average you entered.',
      ]
    : cautions;
}

/** The eight inputs, under the Forecaster's labels. */
export function inputFactsOf(input: Calculation, marks: NumberMarks): Fact[] {
  const fact = (name: keyof typeof FORECAST_RULES): Fact => ({
    label: FORECAST_RULES[name].label,
    value: formatNumber(input[name], marks),
  });
  return [
    fact('totalMilestones'),
    fact('completedMilestones'),
    fact('remainingUnits'),
    fact('weeklyVelocity'),
    fact('focusHours'),
    {
      ...fact('efficiencyPct'),
      value: `${formatSigned(input.efficiencyPct, marks)}%`,
    },
    { label: 'Target date', value: formatDay(input.targetDate) },
    fact('bufferDays'),
  ];
}
