import { cutWithin } from '../rules/forecasts/cuts';
import { calculateForecast } from '../rules/forecasts/formula';
import type {
  CheckInInput,
  Forecast,
  Goal,
  GoalInput,
} from '../types/forecasts';
import type { Moment } from '../types/time';
import { inTurn, select, write } from './database/connection';
import { deleteRow, insertRows } from './database/statements';
import {
  GOAL_COLUMNS,
  goalFromRow,
  insertingGoals,
  LANDS_LATE,
  logRow,
  replacingForecast,
  type GoalRow,
} from './forecastRows';

/** Those of the goals that still exist: late first, then newest first. */
export async function getForecasts(goalIds: string[]): Promise<Goal[]> {
  const rows = await select<GoalRow>(
    `SELECT ${GOAL_COLUMNS} FROM forecasts WHERE goalId IN (SELECT value FROM json_each(?))
     ORDER BY ${LANDS_LATE} DESC, createdAt DESC, id DESC`,
    [JSON.stringify(goalIds)],
  );
  return rows.map(goalFromRow);
}

export async function getForecast(goalId: string): Promise<Goal | null> {
  return (await getForecasts([goalId]))[0] ?? null;
}

async function existingGoal(goalId: string): Promise<Goal> {
  const goal = await getForecast(goalId);
  if (!goal) {
    throw new Error('The forecast has been deleted');
  }
  return goal;
}

/** Always calculated here, so that a result from yesterday is never stored. */
function newForecast(
  id: string,
  goalId: string,
  input: GoalInput,
  { today, now }: Moment,
): Forecast {
  const calculation = calculateForecast(input, today);
  if (!calculation || input.targetDate < today) {
    throw new RangeError('A forecast runs from today to the year 9999');
  }
  return { ...calculation, id, goalId, cutUnits: 0, createdAt: now };
}

/** Starts a goal, whose `goalId` is `id`. Saving the same id again changes nothing. */
export function saveForecast(
  id: string,
  input: GoalInput,
  moment: Moment,
): Promise<Goal> {
  return inTurn(async commit => {
    const stored = await getForecast(id);
    if (stored) {
      return stored;
    }
    const goal = { ...newForecast(id, id, input, moment), log: [] };
    await commit(insertingGoals([goal]));
    return goal;
  });
}

/** Naming the check-in itself makes a repeated call change nothing. */
export type CheckInKey = Pick<Forecast, 'id' | 'goalId'>;

/** Saves a new forecast for the goal, and moves the previous one to its log. */
export function checkIn(
  { id, goalId }: CheckInKey,
  { cutUnits = 0, ...input }: CheckInInput,
  moment: Moment,
): Promise<Goal> {
  return inTurn(async commit => {
    const { log, ...previous } = await existingGoal(goalId);
    if (previous.id === id) {
      return { ...previous, log };
    }
    const forecast = {
      ...newForecast(id, goalId, input, moment),
      cutUnits: cutWithin(
        cutUnits,
        previous.remainingUnits,
        input.remainingUnits,
      ),
    };
    await commit([
      ...insertRows('forecastLog', [logRow(previous, log.length)]),
      replacingForecast(forecast),
    ]);
    return { ...forecast, log: [...log, previous] };
  });
}

/** Brings back the forecast that the goal's last check-in replaced. */
export function undoCheckIn({ id, goalId }: CheckInKey): Promise<void> {
  return inTurn(async commit => {
    const goal = await existingGoal(goalId);
    const previous = goal.log.at(-1);
    if (previous && goal.id === id) {
      await commit([
        deleteRow('forecastLog', previous.id),
        replacingForecast(previous),
      ]);
    }
  });
}

/** Its log goes with it. */
export function deleteForecast(goalId: string): Promise<void> {
  return write({
    sql: 'DELETE FROM forecasts WHERE goalId = ?',
    params: [goalId],
  });
}
