export type ChartView = 'goals' | 'sessions' | 'forecast';
export type ChartPeriod = 30 | 60 | 90;

export type MomentumCounts = {
  forecasts: number;
  completedMilestones: number;
  programs: number;
  approvedQuotes: number;
};
