import Big, { type BigSource } from 'big.js';
import type { Tone } from '../../theme';
import type { Calculation } from '../../types/forecasts';
import type { NumberMarks } from '../../types/locale';
import { formatDay } from '../days';
import { formatNumber } from '../decimals';
import type { Fact } from '../documents/model';
import { countOf } from '../text';
import type { Landing } from './formula';
import { FORECAST_RULES } from './inputs';

type Variance = Pick<Calculation, 'varianceDays'>;

export function isLate({ varianceDays }: Variance): boolean {
  return varianceDays > 0;
}

export function toneOf(variance: Variance): Tone {
  return isLate(variance) ? 'bad' : 'good';
}

export function formatDays(days: number): string {
  return countOf(days, 'day');
}

export function formatUnits(units: BigSource, marks: NumberMarks): string {
  return `${formatNumber(units, marks)} ${Big(units).eq(1) ? 'unit' : 'units'}`;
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
export function standingOf(variance: Variance): string {
  const days = Math.abs(variance.varianceDays);
  return days === 0
    ? 'On target'
    : `${formatDays(days)} ${isLate(variance) ? 'late' : 'early'}`;
}

/** "12 Apr 2027, 14 days early" */
export function formatLanding(landing: Landing | null): string {
  return landing
    ? `${formatDay(landing.forecastDate)}, ${standingOf(landing).toLowerCase()}`
    : 'after the year 9999';
}

export function verdictOf(calculation: Calculation): string {
  return `Lands ${formatLanding(calculation)}`;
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

function varianceFigure(calculation: Calculation): Fact {
  const days = Math.abs(calculation.varianceDays);
  const figure = { label: 'Schedule variance', tone: toneOf(calculation) };
  if (days === 0) {
    return { ...figure, value: standingOf(calculation) };
  }
  return isLate(calculation)
    ? { ...figure, value: `+${formatDays(days)}`, caption: 'late' }
    : { ...figure, value: `−${formatDays(days)}`, caption: 'early' };
}

export function formatMilestones({
  completedMilestones,
  totalMilestones,
}: Calculation): string {
  return `${completedMilestones} of ${countOf(totalMilestones, 'milestone')}`;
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
      caption: formatMilestones(calculation),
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
        bufferDays > 0 ? `with ${formatDays(bufferDays)} of buffer` : undefined,
    },
    {
      label: 'Required velocity',
      value: formatRequiredVelocity(calculation, marks),
      caption: calculation.requiredVelocity === null ? undefined : PER_WEEK,
    },
    varianceFigure(calculation),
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
