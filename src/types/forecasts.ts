import type { Day, Instant } from './time';

export type ForecastInput = {
  totalMilestones: number;
  completedMilestones: number;
  remainingUnits: number;
  weeklyVelocity: number;
  focusHours: number;
  efficiencyPct: number;
  targetDate: Day;
  bufferDays: number;
};

export type ForecastOutput = {
  completionPct: number;
  adjustedVelocity: number;
  weeksRemaining: number;
  forecastDate: Day;
  requiredVelocity: number | null;
  varianceDays: number;
};

export type Forecast = ForecastInput &
  ForecastOutput & {
    id: string;
    /** Shared by a forecast and the earlier check-ins in its log. */
    goalId: string;
    title: string;
    /** The "today" that the outputs were worked out from. */
    calculatedOn: Day;
    createdAt: Instant;
  };
