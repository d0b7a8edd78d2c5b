import type { Day } from './time';

export type ChartView = 'goals' | 'sessions' | 'forecast';
export type ChartPeriod = 30 | 60 | 90;

export type MomentumCounts = {
  forecasts: number;
  completedMilestones: number;
  programs: number;
  approvedQuotes: number;
};

/** Saved forecasts' completion: one point each, or each day's average if there are too many to tell apart. */
export type GoalPoints = {
  points: { day: Day; value: number }[];
  isAveraged: boolean;
};
