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

/** Inputs and what they gave, saved or not. */
export type Calculation = ForecastInput &
  ForecastOutput & {
    /** The "today" that the outputs were worked out from. */
    calculatedOn: Day;
  };

export type GoalInput = ForecastInput & { title: string };

export type CheckInInput = GoalInput & Partial<Pick<Forecast, 'cutUnits'>>;

export type Forecast = Calculation & {
  id: string;
  /** Shared by a forecast and the earlier check-ins in its log. */
  goalId: string;
  title: string;
  /** How much of the fall since the previous forecast was cut, not done. */
  cutUnits: number;
  createdAt: Instant;
};

/** A goal's current forecast, with those that it replaced, oldest first. */
export type Goal = Forecast & { log: Forecast[] };

export type ForecastView = 'all' | 'late' | 'due';
export type ForecastFilter = { search: string; view: ForecastView };

/** The Forecaster's fields, as typed. */
export type TypedGoal = Record<keyof GoalInput, string>;
