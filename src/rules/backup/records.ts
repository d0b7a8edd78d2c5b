import { LIMITS } from '../../constants/limits';
import type { Records } from '../../types/backups';
import type { Forecast, Goal } from '../../types/forecasts';
import type { Inquiry } from '../../types/inquiries';
import { PROGRAM_CATEGORIES, type Program } from '../../types/programs';
import type { ProgramTerms } from '../../types/quotes';
import { FORECAST_RULES } from '../forecasts/inputs';
import { DURATION_RULE, SESSIONS_RULE } from '../programForm';
import {
  anyText,
  currency,
  day,
  email,
  flag,
  id,
  instant,
  line,
  listOf,
  number,
  oneOf,
  optional,
  paragraphs,
  refuseIf,
  shape,
  type Field,
  type Fields,
} from './fields';

const HUGE = Number.MAX_SAFE_INTEGER;

export const cents = number({ decimals: 0, min: 0, max: LIMITS.amount });

export const TERMS_FIELDS: Fields<ProgramTerms> = {
  durationWeeks: number(DURATION_RULE),
  sessions: number(SESSIONS_RULE),
  outcomes: listOf('outcome', paragraphs('required')),
};

const anyProgram = shape<Program>({
  id,
  title: line('required'),
  category: oneOf(PROGRAM_CATEGORIES),
  summary: paragraphs('optional'),
  ...TERMS_FIELDS,
  priceMinCents: cents,
  priceMaxCents: cents,
  currency,
  isSample: flag,
  createdAt: instant,
  updatedAt: instant,
});

export const program: Field<Program> = (value, name) => {
  const found = anyProgram(value, name);
  refuseIf(
    found.priceMinCents > found.priceMaxCents &&
      'priceMinCents is above priceMaxCents.',
  );
  return found;
};

// The outputs are not worked out again: a saved forecast never changes.
const FORECAST_FIELDS: Fields<Forecast> = {
  id,
  goalId: id,
  title: line('required'),
  totalMilestones: number(FORECAST_RULES.totalMilestones),
  completedMilestones: number(FORECAST_RULES.completedMilestones),
  remainingUnits: number(FORECAST_RULES.remainingUnits),
  weeklyVelocity: number(FORECAST_RULES.weeklyVelocity),
  focusHours: number(FORECAST_RULES.focusHours),
  efficiencyPct: number(FORECAST_RULES.efficiencyPct),
  targetDate: day,
  bufferDays: number(FORECAST_RULES.bufferDays),
  completionPct: number({ decimals: 1, min: 0, max: 100 }),
  adjustedVelocity: number({ decimals: 2, min: 0, max: HUGE }),
  weeksRemaining: number({ decimals: 1, min: 0, max: HUGE }),
  forecastDate: day,
  requiredVelocity: optional(number({ decimals: 2, min: 0, max: HUGE })),
  varianceDays: number({ decimals: 0, min: -HUGE, max: HUGE }),
  cutUnits: number(FORECAST_RULES.remainingUnits),
  calculatedOn: day,
  createdAt: instant,
};

const anyGoal = shape<Goal>({
  ...FORECAST_FIELDS,
  log: listOf('check-in', shape(FORECAST_FIELDS)),
});

export const goal: Field<Goal> = (value, name) => {
  const found = anyGoal(value, name);
  for (const forecast of [found, ...found.log]) {
    refuseIf(
      forecast.goalId !== found.goalId && 'a check-in has another goalId.',
    );
    refuseIf(
      forecast.completedMilestones > forecast.totalMilestones &&
        'completedMilestones is above totalMilestones.',
    );
  }
  return found;
};

export const inquiry = shape<Inquiry>({
  id,
  name: line('required'),
  company: line('required'),
  email,
  phone: optional(line('optional')),
  topic: line('required'),
  message: paragraphs('required'),
  isFollowedUp: flag,
  createdAt: instant,
});

const anyRemembered = shape({ id, value: anyText });
const REMEMBERED_FIELDS = new Map([
  ['currency', currency],
  ['lastBackupOn', day],
]);

export const remembered: Field<Records['remembered']> = (value, name) => {
  const found = anyRemembered(value, name);
  const field = REMEMBERED_FIELDS.get(found.id) ?? paragraphs('required');
  return { id: found.id, value: field(found.value, found.id) };
};
