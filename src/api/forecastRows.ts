import { searchTextOf } from '../rules/search';
import type { Forecast, Goal } from '../types/forecasts';
import type { Statement } from './database/sqlDriver';
import { insertRows, type Row } from './database/statements';

const FIELDS: (keyof Forecast)[] = [
  'id',
  'goalId',
  'title',
  'totalMilestones',
  'completedMilestones',
  'remainingUnits',
  'weeklyVelocity',
  'focusHours',
  'efficiencyPct',
  'targetDate',
  'bufferDays',
  'completionPct',
  'adjustedVelocity',
  'weeksRemaining',
  'forecastDate',
  'requiredVelocity',
  'varianceDays',
  'cutUnits',
  'calculatedOn',
  'createdAt',
];

/** The columns of a `Forecast`, which `forecasts` and `forecastLog` share. */
export const FORECAST_COLUMNS = FIELDS.join();

/** Work is left, and lands late. Written as the index `forecastsLateFirst` has it. */
export const LANDS_LATE = '(remainingUnits > 0 AND varianceDays > 0)';

export type GoalRow = Forecast & { log: string };

/** A whole goal in one row of `forecasts`, so that one read is always consistent. */
export const GOAL_COLUMNS = `${FORECAST_COLUMNS},
  (SELECT json_group_array(json_object(${FIELDS.map(field => `'${field}', entry.${field}`).join()}) ORDER BY position)
    FROM forecastLog AS entry WHERE entry.goalId = forecasts.goalId) AS log`;

export function goalFromRow(row: GoalRow): Goal {
  return { ...row, log: JSON.parse(row.log) };
}

function sharedColumns(forecast: Forecast): Row {
  return Object.fromEntries(FIELDS.map(field => [field, forecast[field]]));
}

function forecastToRow(forecast: Forecast): Row {
  return {
    ...sharedColumns(forecast),
    searchText: searchTextOf(forecast.title),
  };
}

export function logRow(forecast: Forecast, position: number): Row {
  return { ...sharedColumns(forecast), position };
}

/** In place, because deleting the goal's row would cascade to its log. */
export function replacingForecast(forecast: Forecast): Statement {
  const row = forecastToRow(forecast);
  const changes = Object.keys(row).map(column => `${column} = ?`);
  return {
    sql: `UPDATE forecasts SET ${changes.join()} WHERE goalId = ?`,
    params: [...Object.values(row), forecast.goalId],
  };
}

export function insertingGoals(goals: Goal[]): Statement[] {
  return [
    ...insertRows('forecasts', goals.map(forecastToRow)),
    ...insertRows(
      'forecastLog',
      goals.flatMap(({ log }) => log.map(logRow)),
    ),
  ];
}
