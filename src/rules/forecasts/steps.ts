import type { BigSource } from 'big.js';
import type { Calculation } from '../../types/forecasts';
import type { NumberMarks } from '../../types/locale';
import { daysBetween, formatDay } from '../days';
import { formatNumber } from '../decimals';
import type { Fact } from '../documents/model';
import {
  adjustedVelocityOf,
  availableDaysOf,
  efficiencyFactorOf,
  FOCUS_HOURS,
  focusFactorOf,
  workDaysOf,
} from './formula';
import { formatDays, formatRequiredVelocity, standingOf } from './wording';

/** The formula, one step at a time, with the user's own numbers. */
export function stepsOf(calculation: Calculation, marks: NumberMarks): Fact[] {
  const {
    calculatedOn,
    forecastDate,
    targetDate,
    focusHours,
    requiredVelocity,
  } = calculation;
  const number = (value: BigSource, places?: number) =>
    formatNumber(value, marks, places);
  const { fewest, neutral, most } = FOCUS_HOURS;
  const focus = number(focusFactorOf(focusHours));
  const velocity = number(adjustedVelocityOf(calculation));
  const units = number(calculation.remainingUnits);
  const weeks = number(calculation.weeksRemaining, 1);
  const work = formatDays(workDaysOf(calculation), marks);
  const buffer = formatDays(calculation.bufferDays, marks);
  const available = number(availableDaysOf(calculation, calculatedOn));
  const untilTarget = formatDays(daysBetween(calculatedOn, targetDate), marks);
  const required = formatRequiredVelocity(calculation, marks);

  return Object.entries({
    Completion: `${number(calculation.completedMilestones)} ÷ ${number(calculation.totalMilestones)} milestones = ${number(calculation.completionPct, 1)}%`,
    'Focus factor':
      focusHours < fewest || focusHours > most
        ? `${number(focusHours)} ÷ ${neutral} hours, held at ${focus}`
        : `${number(focusHours)} ÷ ${neutral} hours = ${focus}`,
    'Adjusted velocity': `${number(calculation.weeklyVelocity)} × ${number(efficiencyFactorOf(calculation.efficiencyPct))} efficiency × ${focus} focus = ${velocity}`,
    'Weeks remaining': `${units} ÷ ${velocity} = ${weeks}, to one decimal`,
    'Days of work': `${weeks} × 7 = ${work}, rounded up`,
    'Forecast date': `${formatDay(calculatedOn)} + ${work} + ${buffer} of buffer = ${formatDay(forecastDate)}`,
    'Days available': `${untilTarget} to the target − ${buffer} of buffer = ${available}`,
    'Required velocity':
      requiredVelocity === null
        ? `${required}, as no days are available`
        : `${units} ÷ (${available} ÷ 7) = ${required}`,
    'Schedule variance': `${formatDay(forecastDate)} against ${formatDay(targetDate)}: ${standingOf(calculation, marks).toLowerCase()}`,
  }).map(([label, value]) => ({ label, value }));
}
