import { serialOfNumber } from '../rules/quotes/numbering';
import { searchTextOf } from '../rules/search';
import type { Quote, QuoteEvent } from '../types/quotes';
import type { Statement } from './database/sqlDriver';
import { insertRows, type Row } from './database/statements';

export type QuoteRow = Omit<Quote, 'lines' | 'log' | 'isSample'> & {
  lines: string;
  log: string;
  isSample: number;
};

/** A whole quote in one row, so that one read is always consistent. */
export const QUOTE_COLUMNS = `id, number, clientName, clientCompany, clientEmail, clientPhone,
  status, validUntil, currency, discountPct, totalCents, notes, issuedOn, isSample, createdAt, updatedAt,
  (SELECT json_group_array(json_object(
      'id', line.id, 'programId', programId, 'programTerms', json(programTerms),
      'description', description, 'quantity', quantity, 'unitPriceCents', unitPriceCents
    ) ORDER BY sortOrder)
    FROM quoteLines AS line WHERE quoteId = quotes.id) AS lines,
  (SELECT json_group_array(json(event) ORDER BY position)
    FROM quoteLog WHERE quoteId = quotes.id) AS log`;

export function quoteFromRow(row: QuoteRow): Quote {
  return {
    ...row,
    lines: JSON.parse(row.lines),
    log: JSON.parse(row.log),
    isSample: row.isSample === 1,
  };
}

export function quoteToRow({
  lines: _lines,
  log: _log,
  ...quote
}: Quote): Row & { id: string } {
  return {
    ...quote,
    serial: serialOfNumber(quote.number),
    isSample: Number(quote.isSample),
    searchText: searchTextOf(quote.clientName, quote.clientCompany),
  };
}

export function lineRows(quote: Quote): Row[] {
  return quote.lines.map((line, sortOrder) => ({
    ...line,
    quoteId: quote.id,
    sortOrder,
    programTerms: line.programTerms && JSON.stringify(line.programTerms),
  }));
}

export function logRows(
  quoteId: string,
  events: QuoteEvent[],
  firstPosition = 0,
): Row[] {
  return events.map((event, index) => ({
    quoteId,
    position: firstPosition + index,
    event: JSON.stringify(event),
  }));
}

export function insertingQuotes(quotes: Quote[]): Statement[] {
  return [
    ...insertRows('quotes', quotes.map(quoteToRow)),
    ...insertRows('quoteLines', quotes.flatMap(lineRows)),
    ...insertRows(
      'quoteLog',
      quotes.flatMap(quote => logRows(quote.id, quote.log)),
    ),
  ];
}
