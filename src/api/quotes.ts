import { newId } from '../device/ids';
import { yearOf } from '../rules/days';
import {
  contentOf,
  priceChangeOf,
  statusChangeOf,
} from '../rules/quotes/changes';
import { numberOfSerial, SERIALS_PER_YEAR } from '../rules/quotes/numbering';
import { needsNewDate } from '../rules/quotes/status';
import { totalsOf } from '../rules/quotes/totals';
import type {
  Quote,
  QuoteChange,
  QuoteInput,
  QuoteLine,
  QuoteStatus,
} from '../types/quotes';
import type { Day, Moment } from '../types/time';
import {
  inTurn,
  select,
  selectNumber,
  selectOne,
  write,
} from './database/connection';
import type { Statement } from './database/sqlDriver';
import { deleteRow, insertRows, upsertRow } from './database/statements';
import {
  lineRows,
  logRows,
  QUOTE_COLUMNS,
  quoteFromRow,
  quoteToRow,
  type QuoteRow,
} from './quoteRows';
import { remembering } from './remembered';

export async function getQuote(id: string): Promise<Quote | null> {
  const row = await selectOne<QuoteRow>(
    `SELECT ${QUOTE_COLUMNS} FROM quotes WHERE id = ?`,
    [id],
  );
  return row && quoteFromRow(row);
}

async function nextNumber(today: Day): Promise<string> {
  const yearStart = yearOf(today) * SERIALS_PER_YEAR;
  const highest = await selectNumber(
    'SELECT max(serial) FROM quotes WHERE serial < ?',
    [yearStart + SERIALS_PER_YEAR],
  );
  return numberOfSerial(Math.max(highest, yearStart) + 1);
}

/** While a form was open, its programs may have been deleted or changed currency. */
async function linesToStore({
  lines,
  currency,
}: QuoteInput): Promise<QuoteLine[]> {
  const programs = await select<{ id: string }>(
    'SELECT id FROM programs WHERE id IN (SELECT value FROM json_each(?)) AND +currency = ?',
    [JSON.stringify(lines.map(line => line.programId)), currency],
  );
  const usable = new Set<string | null>(programs.map(({ id }) => id));
  return lines.map(line => ({
    ...line,
    id: newId(),
    programId: usable.has(line.programId) ? line.programId : null,
  }));
}

/** The quote with its changes logged, and the statements that store it but for its lines. */
function withChanges(
  unlogged: Quote,
  changes: (QuoteChange | null)[],
  { today, now }: Moment,
): [Quote, Statement[]] {
  if (needsNewDate(unlogged.status, unlogged.validUntil, today)) {
    throw new RangeError('An open quote needs a date of today or later');
  }
  const events = changes.flatMap(change =>
    change ? [{ ...change, day: today }] : [],
  );
  // A client tells a revised quote from the last one by its date.
  const isRevised = events.some(
    event =>
      event.kind === 'price' ||
      (event.kind === 'status' && event.to === 'draft'),
  );
  const quote = {
    ...unlogged,
    issuedOn: isRevised ? today : unlogged.issuedOn,
    log: [...unlogged.log, ...events],
    updatedAt: now,
  };
  return [
    quote,
    [
      upsertRow('quotes', quoteToRow(quote)),
      ...insertRows('quoteLog', logRows(quote.id, events, unlogged.log.length)),
    ],
  ];
}

/** Creates or updates. An edited sample becomes the user's own. */
export function saveQuote(
  id: string,
  input: QuoteInput,
  moment: Moment,
  { reviseAsDraft = false }: { reviseAsDraft?: boolean } = {},
): Promise<Quote> {
  return inTurn(async commit => {
    if (input.lines.length === 0) {
      throw new RangeError('A quote needs a line');
    }
    const [stored, lines] = await Promise.all([
      getQuote(id),
      linesToStore(input),
    ]);
    const base = stored ?? {
      id,
      number: await nextNumber(moment.today),
      status: 'draft' as const,
      log: [],
      issuedOn: moment.today,
      createdAt: moment.now,
      updatedAt: moment.now,
    };
    const status = reviseAsDraft ? 'draft' : base.status;
    const { totalCents } = totalsOf(lines, input.discountPct);
    const [quote, statements] = withChanges(
      {
        ...base,
        ...input,
        status,
        lines,
        totalCents,
        isSample:
          stored?.isSample === true && contentOf(stored) === contentOf(input),
      },
      [
        stored ? priceChangeOf(stored, input) : { kind: 'created' },
        status === base.status ? null : statusChangeOf(base.status, status),
      ],
      moment,
    );
    await commit([
      ...statements,
      { sql: 'DELETE FROM quoteLines WHERE quoteId = ?', params: [id] },
      ...insertRows('quoteLines', lineRows(quote)),
      deleteRow('unfinishedQuotes', id),
      remembering('currency', quote.currency),
    ]);
    return quote;
  });
}

export type StatusChange = {
  id: string;
  status: QuoteStatus;
  validUntil?: Day;
};

/** Writes the status and any new date together. Rejects a transition that is not allowed. */
export function changeQuoteStatus(
  { id, status, validUntil }: StatusChange,
  moment: Moment,
): Promise<Quote> {
  return inTurn(async commit => {
    const stored = await getQuote(id);
    if (!stored) {
      throw new Error('The quote has been deleted');
    }
    const [quote, statements] = withChanges(
      { ...stored, status, validUntil: validUntil ?? stored.validUntil },
      [statusChangeOf(stored.status, status)],
      moment,
    );
    await commit(statements);
    return quote;
  });
}

/** Its lines, its log and any unfinished edit go with it. */
export function deleteQuote(id: string): Promise<void> {
  return write(deleteRow('quotes', id));
}

/** The expiry pass. Resolves with how many quotes it expired. */
export function expireQuotes({ today, now }: Moment): Promise<number> {
  const lapsed =
    "quotes INDEXED BY openQuotes WHERE status IN ('draft', 'sent') AND validUntil < ?";
  return inTurn(async commit => {
    const count = await selectNumber(`SELECT count(*) FROM ${lapsed}`, [today]);
    if (count > 0) {
      await commit([
        {
          sql: `INSERT INTO quoteLog (quoteId, position, event)
            SELECT id, (SELECT count(*) FROM quoteLog WHERE quoteId = quotes.id),
              json_object('kind', 'expired', 'day', date(validUntil, '+1 day'))
            FROM ${lapsed}`,
          params: [today],
        },
        {
          sql: `UPDATE quotes SET status = 'expired', updatedAt = ? WHERE serial IN (SELECT serial FROM ${lapsed})`,
          params: [now, today],
        },
      ]);
    }
    return count;
  });
}
