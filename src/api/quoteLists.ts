import Big from 'big.js';
import { daysAfter } from '../rules/days';
import { isOpen, LAPSING_WITHIN_DAYS } from '../rules/quotes/status';
import type {
  Client,
  QuoteFilter,
  QuoteStatus,
  QuoteSummary,
  QuoteView,
} from '../types/quotes';
import type { Day } from '../types/time';
import { select } from './database/connection';
import {
  allOf,
  matchesSearch,
  pageClause,
  type Condition,
} from './database/statements';

const SUGGESTED_CLIENTS = 5;

function inClientOrNumber(word: string): Condition {
  return {
    sql: 'instr(searchText, ?) OR instr(number, ?)',
    params: [word, word.toUpperCase()],
  };
}

function inView(view: QuoteView, today: Day): Condition | false {
  if (view === 'lapsing') {
    return {
      sql: "status IN ('draft', 'sent') AND validUntil <= ?",
      params: [daysAfter(today, LAPSING_WITHIN_DAYS)],
    };
  }
  return view !== 'all' && { sql: 'status = ?', params: [view] };
}

/** Highest number first; lapsing quotes, soonest first. */
export async function listQuotes(
  { search, view }: QuoteFilter,
  today: Day,
  page: number,
): Promise<QuoteSummary[]> {
  const where = allOf(
    inView(view, today),
    matchesSearch(search, inClientOrNumber),
  );
  const [index, order] =
    view === 'lapsing'
      ? ['openQuotes', 'validUntil, serial']
      : ['quotesInOrder', 'serial DESC'];
  const rows = await select<
    Omit<QuoteSummary, 'isSample'> & { isSample: number }
  >(
    `SELECT id, number, clientCompany, status, validUntil, currency, totalCents, isSample
     FROM quotes INDEXED BY ${index} WHERE ${where.sql} ORDER BY ${order} ${pageClause(page)}`,
    where.params,
  );
  return rows.map(row => ({ ...row, isSample: row.isSample === 1 }));
}

/** Sums by currency are digits, because they can pass 2^53. */
export type QuoteTally = {
  count: number;
  centsByCurrency: Record<string, string>;
};
export type QuoteTallies = Partial<Record<QuoteView, QuoteTally>>;

type TallyRow = {
  status: QuoteStatus;
  currency: string;
  count: number;
  cents: string;
  soonCount: number;
  soonCents: string;
};

/** The count and value of each view that has quotes matching the search. */
export async function tallyQuotes(
  search: string,
  today: Day,
): Promise<QuoteTallies> {
  const where = matchesSearch(search, inClientOrNumber);
  const soon = daysAfter(today, LAPSING_WITHIN_DAYS);
  const rows = await select<TallyRow>(
    `SELECT status, currency, count(*) AS count, CAST(sum(totalCents) AS TEXT) AS cents,
       count(*) FILTER (WHERE validUntil <= ?) AS soonCount,
       CAST(sum(totalCents) FILTER (WHERE validUntil <= ?) AS TEXT) AS soonCents
     FROM quotes INDEXED BY quotesByStatus WHERE ${where.sql} GROUP BY status, currency`,
    [soon, soon, ...where.params],
  );

  const tallies: QuoteTallies = {};
  const add = (
    view: QuoteView,
    currency: string,
    count: number,
    cents: string,
  ): void => {
    const tally = (tallies[view] ??= { count: 0, centsByCurrency: {} });
    tally.count += count;
    tally.centsByCurrency[currency] = Big(cents)
      .plus(tally.centsByCurrency[currency] ?? 0)
      .toFixed();
  };
  for (const { status, currency, count, cents, soonCount, soonCents } of rows) {
    add('all', currency, count, cents);
    add(status, currency, count, cents);
    if (isOpen(status) && soonCount > 0) {
      add('lapsing', currency, soonCount, soonCents);
    }
  }
  return tallies;
}

/** Each matching client once, as on their latest quote, most recent first. */
export function listClients(search: string): Promise<Client[]> {
  const where = matchesSearch(search);
  return select<Client>(
    `SELECT clientName, clientCompany, clientEmail, clientPhone
     FROM quotes AS latest INDEXED BY quotesInOrder
     WHERE ${where.sql} AND NOT EXISTS (
       SELECT 1 FROM quotes WHERE searchText = latest.searchText AND serial > latest.serial)
     ORDER BY serial DESC LIMIT ${SUGGESTED_CLIENTS}`,
    where.params,
  );
}
