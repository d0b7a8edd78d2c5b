import type { ForecastInput } from '../../types/forecasts';
import type { NumberRule } from '../typedNumbers';

export type NumberInput = Exclude<keyof ForecastInput, 'targetDate'>;

const MOST_MILESTONES = 10_000;
const MOST_UNITS = 1_000_000;

export const FORECAST_RULES: Record<NumberInput, NumberRule> = {
  totalMilestones: {
    label: 'Total milestones',
    decimals: 0,
    min: 1,
    max: MOST_MILESTONES,
  },
  completedMilestones: {
    label: 'Completed milestones',
    decimals: 0,
    min: 0,
    max: MOST_MILESTONES,
  },
  remainingUnits: {
    label: 'Remaining work units',
    decimals: 2,
    min: 0,
    max: MOST_UNITS,
  },
  weeklyVelocity: {
    label: 'Average weekly velocity',
    decimals: 2,
    min: 0.01,
    max: MOST_UNITS,
  },
  focusHours: { label: 'Focus hours per week', decimals: 2, min: 0, max: 80 },
  efficiencyPct: {
    label: 'Efficiency adjustment',
    decimals: 2,
    min: -50,
    max: 50,
    whenEmpty: 0,
    isPercent: true,
  },
  bufferDays: {
    label: 'Risk buffer days',
    decimals: 0,
    min: 0,
    max: 90,
    whenEmpty: 0,
  },
};
