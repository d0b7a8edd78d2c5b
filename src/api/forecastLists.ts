import { checkInCutoff } from '../rules/forecasts/checkIns';
import type {
  Forecast,
  ForecastFilter,
  ForecastView,
} from '../types/forecasts';
import type { Day } from '../types/time';
import { select } from './database/connection';
import {
  allOf,
  matchesSearch,
  pageClause,
  type Condition,
} from './database/statements';
import { FORECAST_COLUMNS, LANDS_LATE } from './forecastRows';

const IS_LATE = 'remainingUnits > 0 AND (varianceDays > 0 OR targetDate < ?)';
const IS_DUE = 'remainingUnits > 0 AND calculatedOn < ?';
const NEWEST_FIRST = 'createdAt DESC, id DESC';

function inView(view: ForecastView, today: Day): Condition | false {
  if (view === 'due') {
    return { sql: IS_DUE, params: [checkInCutoff(today)] };
  }
  return view === 'late' && { sql: IS_LATE, params: [today] };
}

/** Newest first. */
export function listForecasts(
  { search, view }: ForecastFilter,
  today: Day,
  page: number,
): Promise<Forecast[]> {
  const where = allOf(inView(view, today), matchesSearch(search));
  return select<Forecast>(
    `SELECT ${FORECAST_COLUMNS} FROM forecasts INDEXED BY forecastsInOrder
     WHERE ${where.sql} ORDER BY ${NEWEST_FIRST} ${pageClause(page)}`,
    where.params,
  );
}

export function listForecastsLateFirst(
  search: string,
  page: number,
): Promise<Forecast[]> {
  const where = matchesSearch(search);
  return select<Forecast>(
    `SELECT ${FORECAST_COLUMNS} FROM forecasts INDEXED BY forecastsLateFirst
     WHERE ${where.sql} ORDER BY ${LANDS_LATE} DESC, ${NEWEST_FIRST} ${pageClause(page)}`,
    where.params,
  );
}

export type ForecastTallies = Record<ForecastView, number>;

/** How many forecasts in each view match the search. */
export async function tallyForecasts(
  search: string,
  today: Day,
): Promise<ForecastTallies> {
  const where = matchesSearch(search);
  const [tallies] = await select<ForecastTallies>(
    `SELECT count(*) AS "all", count(*) FILTER (WHERE ${IS_LATE}) AS late, count(*) FILTER (WHERE ${IS_DUE}) AS due
     FROM forecasts INDEXED BY forecastsInOrder WHERE ${where.sql}`,
    [today, checkInCutoff(today), ...where.params],
  );
  return tallies as ForecastTallies;
}
