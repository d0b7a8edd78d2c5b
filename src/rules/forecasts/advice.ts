import Big from 'big.js';
import type { Calculation, ForecastInput } from '../../types/forecasts';
import type { NumberMarks } from '../../types/locale';
import { formatDay } from '../days';
import { divide, formatNumber } from '../decimals';
import type { Fact } from '../documents/model';
import { isFinished } from './checkIns';
import { FOCUS_HOURS } from './formula';
import { FORECAST_RULES } from './inputs';
import {
  leversOf,
  lowestVelocityOf,
  SCENARIO_PCT,
  scenarioOf,
  type Lever,
} from './levers';
import { formatDays, formatLanding, formatUnits, toneOf } from './wording';

type Wording = { action: string; detail: string };

/** A lever in words. Without a `change`, it cannot land the goal on time. */
export type Suggestion = Wording & {
  input: Lever['input'];
  change?: Partial<ForecastInput>;
};

function wordingOf(
  calculation: Calculation,
  lever: Lever,
  marks: NumberMarks,
): Wording {
  const number = (value: number) => formatNumber(value, marks);
  if (lever.input === 'targetDate') {
    return {
      action: `Move the target to ${formatDay(lever.value)}`,
      detail: `${formatDays(calculation.varianceDays, marks)} later`,
    };
  }
  const { input, value } = lever;
  if (value === null) {
    return input === 'focusHours'
      ? {
          action: 'More focus hours cannot do it',
          detail: `Hours stop helping at ${FOCUS_HOURS.most} a week`,
        }
      : {
          action: 'A higher velocity cannot do it',
          detail: `It would pass the limit of ${number(FORECAST_RULES.weeklyVelocity.max)} a week`,
        };
  }
  const gap = Big(value).minus(calculation[input]).abs();
  if (input === 'remainingUnits') {
    return {
      action: `Cut ${formatUnits(gap, marks)} of work`,
      detail: `Leaves ${number(value)} of ${number(calculation[input])}`,
    };
  }
  return {
    action:
      input === 'focusHours'
        ? `Focus ${number(value)} hours a week`
        : `Raise weekly velocity to ${number(value)}`,
    detail: `Up ${formatNumber(gap, marks)} from ${number(calculation[input])}`,
  };
}

/** For a late goal. Levers that cannot do it come last. */
export function suggestionsOf(
  calculation: Calculation,
  marks: NumberMarks,
): Suggestion[] {
  const levers = leversOf(calculation);
  return [
    ...levers.filter(({ value }) => value !== null),
    ...levers.filter(({ value }) => value === null),
  ].map(lever => ({
    ...wordingOf(calculation, lever, marks),
    input: lever.input,
    change: lever.value === null ? undefined : { [lever.input]: lever.value },
  }));
}

/** For a late goal: what its suggestions can do. */
export function leadOf(calculation: Calculation): string {
  if (isFinished(calculation)) {
    return 'The work is done, and only the buffer runs past the target. Set the buffer to 0, or move the target.';
  }
  return calculation.requiredVelocity === null
    ? 'No days are left for work, so a faster pace cannot help.'
    : 'Any one change lands on time.';
}

/** For a goal that is on time. */
export function slackOf(calculation: Calculation, marks: NumberMarks): string {
  const { varianceDays, weeklyVelocity } = calculation;
  const days =
    varianceDays === 0
      ? 'No slack before the target.'
      : `${formatDays(-varianceDays, marks)} of slack before the target.`;
  if (isFinished(calculation)) {
    return days;
  }
  const lowest = lowestVelocityOf(calculation);
  if (lowest === weeklyVelocity) {
    return `${days} Weekly velocity cannot drop below ${formatNumber(lowest, marks)}.`;
  }
  // Rounded down, so that a drop of the stated share still lands on time.
  const share = divide(
    Big(weeklyVelocity).minus(lowest).times(100),
    weeklyVelocity,
    0,
    Big.roundDown,
  );
  const drop = share.eq(0) ? 'under 1' : share.toFixed();
  return `${days} Weekly velocity may drop by ${drop}%, from ${formatNumber(weeklyVelocity, marks)} to ${formatNumber(lowest, marks)}, and still land on time.`;
}

/** None for a finished goal, whose date no pace can move. */
export function scenariosOf(
  calculation: Calculation,
  marks: NumberMarks,
): Fact[] {
  const scenario = (word: string, changePct: number): Fact => {
    const landing = scenarioOf(calculation, changePct);
    return {
      label: `${SCENARIO_PCT}% ${word}`,
      value: formatLanding(landing, marks),
      tone: landing ? toneOf(landing) : 'bad',
    };
  };
  return isFinished(calculation)
    ? []
    : [scenario('slower', -SCENARIO_PCT), scenario('faster', SCENARIO_PCT)];
}
