import type { MomentumCounts } from '../types/momentum';
import { select } from './database/connection';

export async function countMomentum(): Promise<MomentumCounts> {
  const [counts] = await select<MomentumCounts>(
    `SELECT count(*) AS forecasts, total(completedMilestones) AS completedMilestones,
       (SELECT count(*) FROM programs) AS programs,
       (SELECT count(*) FROM quotes WHERE status = 'approved') AS approvedQuotes
     FROM forecasts`,
  );
  return counts as MomentumCounts;
}
