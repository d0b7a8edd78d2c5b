import type { GoalPoints, MomentumCounts } from '../types/momentum';
import type { Day } from '../types/time';
import { select, selectNumber } from './database/connection';

/** About one for every two points of a phone's width. */
const MOST_POINTS = 150;

export async function countMomentum(): Promise<MomentumCounts> {
  const [counts] = await select<MomentumCounts>(
    `SELECT count(*) AS forecasts, total(completedMilestones) AS completedMilestones,
       (SELECT count(*) FROM programs) AS programs,
       (SELECT count(*) FROM quotes WHERE status = 'approved') AS approvedQuotes
     FROM forecasts`,
  );
  return counts as MomentumCounts;
}

export async function listGoalPoints(period: {
  from: Day;
  to: Day;
}): Promise<GoalPoints> {
  const inPeriod = 'FROM forecasts WHERE calculatedOn BETWEEN ? AND ?';
  const params = [period.from, period.to];
  const isAveraged =
    (await selectNumber(`SELECT count(*) ${inPeriod}`, params)) > MOST_POINTS;
  const points = await select<GoalPoints['points'][number]>(
    isAveraged
      ? `SELECT calculatedOn AS day, round(avg(completionPct), 1) AS value ${inPeriod} GROUP BY calculatedOn`
      : `SELECT calculatedOn AS day, completionPct AS value ${inPeriod} ORDER BY calculatedOn, createdAt`,
    params,
  );
  return { points, isAveraged };
}
