import type { ListName, RecordCounts, Records } from '../../types/backups';
import { refuseIf, within, type Field } from './fields';
import { quote, unfinishedQuote } from './quoteRecords';
import { goal, inquiry, program, remembered } from './records';

export type Checker = {
  counts: RecordCounts;
  /** Returns the record with its known fields alone, or throws a refusal that names it. */
  check<List extends ListName>(list: List, value: unknown): Records[List];
  /** Refuses references that no record of the whole file answered. */
  finish(): void;
};

const NOUNS: Record<ListName, string> = {
  programs: 'Program',
  quotes: 'Quote',
  forecasts: 'Forecast',
  inquiries: 'Inquiry',
  unfinishedQuotes: 'Unfinished quote',
  remembered: 'Remembered value',
};

/** "Quote 3 (Q-2027-0003)" */
function placeOf(list: ListName, position: number, value: unknown): string {
  const { number, title, name } = Object(value) as Record<string, unknown>;
  const known = number ?? title ?? name;
  const isShowable = typeof known === 'string' && /^.{1,80}$/.test(known);
  return `${NOUNS[list]} ${position}${isShowable ? ` (${known})` : ''}`;
}

function uniqueValues(what: string): Set<string> & { claim(v: string): void } {
  const seen = new Set<string>();
  return Object.assign(seen, {
    claim(value: string): void {
      refuseIf(seen.has(value) && `${what} ${value} is used twice.`);
      seen.add(value);
    },
  });
}

/** Checks a file's records in any order, and holds only their ids. */
export function backupChecker(): Checker {
  const ids = {
    programs: uniqueValues('id'),
    quotes: uniqueValues('id'),
    forecasts: uniqueValues('id'),
    inquiries: uniqueValues('id'),
    unfinishedQuotes: uniqueValues('id'),
    remembered: uniqueValues('id'),
  };
  const numbers = uniqueValues('number');
  const lineIds = uniqueValues('line id');
  const goalIds = uniqueValues('goalId');
  // Both hold "id currency", since a quote shares its programs' currency.
  const offeredPrograms = new Set<string>();
  const numbersByQuotedProgram = new Map<string, string>();
  const editedQuoteIds: string[] = [];

  const readers: { [List in ListName]: Field<Records[List]> } = {
    programs(value, name) {
      const found = program(value, name);
      offeredPrograms.add(`${found.id} ${found.currency}`);
      return found;
    },
    quotes(value, name) {
      const found = quote(value, name);
      numbers.claim(found.number);
      found.lines.forEach(({ id, programId }) => {
        lineIds.claim(id);
        if (programId) {
          const key = `${programId} ${found.currency}`;
          numbersByQuotedProgram.set(key, found.number);
        }
      });
      return found;
    },
    forecasts(value, name) {
      const found = goal(value, name);
      goalIds.claim(found.goalId);
      found.log.forEach(({ id }) => ids.forecasts.claim(id));
      return found;
    },
    inquiries: inquiry,
    unfinishedQuotes(value, name) {
      const found = unfinishedQuote(value, name);
      if (found.quoteId) {
        editedQuoteIds.push(found.quoteId);
      }
      return found;
    },
    remembered,
  };

  const counts: RecordCounts = {
    programs: 0,
    quotes: 0,
    forecasts: 0,
    inquiries: 0,
    unfinishedQuotes: 0,
    remembered: 0,
  };

  return {
    counts,
    check(list, value) {
      counts[list] += 1;
      try {
        const record = readers[list](value, 'it');
        ids[list].claim(record.id);
        return record;
      } catch (error) {
        throw within(placeOf(list, counts[list], value), error);
      }
    },
    finish() {
      numbersByQuotedProgram.forEach((number, key) =>
        refuseIf(
          !offeredPrograms.has(key) &&
            `Quote ${number} names a program that is missing or in another currency.`,
        ),
      );
      refuseIf(
        editedQuoteIds.some(id => !ids.quotes.has(id)) &&
          'An unfinished edit names a quote that is missing.',
      );
    },
  };
}
