import {
  LIST_NAMES,
  type ListName,
  type Lists,
  type Records,
} from '../types/backups';
import { select } from './database/connection';
import type { Statement } from './database/sqlDriver';
import { insertRows } from './database/statements';
import { GOAL_COLUMNS, goalFromRow, insertingGoals } from './forecastRows';
import { INQUIRY_COLUMNS, inquiryFromRow, inquiryToRow } from './inquiries';
import { PROGRAM_COLUMNS, programFromRow, programToRow } from './programs';
import { insertingQuotes, QUOTE_COLUMNS, quoteFromRow } from './quoteRows';
import {
  storingUnfinishedQuote,
  UNFINISHED_COLUMNS,
  unfinishedFromRow,
} from './unfinishedQuotes';

/** Few enough that a phone handles them between two frames. */
const RECORDS_PER_READ = 50;

type Table<Stored> = {
  columns: string;
  fromRow: (row: never) => Stored;
  inserting: (records: Stored[]) => Statement[];
};

/** Each list is named after its table. */
const TABLES: { [List in ListName]: Table<Records[List]> } = {
  programs: {
    columns: PROGRAM_COLUMNS,
    fromRow: programFromRow,
    inserting: programs => insertRows('programs', programs.map(programToRow)),
  },
  quotes: {
    columns: QUOTE_COLUMNS,
    fromRow: quoteFromRow,
    inserting: insertingQuotes,
  },
  forecasts: {
    columns: GOAL_COLUMNS,
    fromRow: goalFromRow,
    inserting: insertingGoals,
  },
  inquiries: {
    columns: INQUIRY_COLUMNS,
    fromRow: inquiryFromRow,
    inserting: inquiries =>
      insertRows('inquiries', inquiries.map(inquiryToRow)),
  },
  unfinishedQuotes: {
    columns: UNFINISHED_COLUMNS,
    fromRow: unfinishedFromRow,
    inserting: forms => forms.map(storingUnfinishedQuote),
  },
  remembered: {
    columns: 'id, value',
    fromRow: row => row,
    inserting: values => insertRows('remembered', values),
  },
};

/** Visits a whole list, a few records at a time. Call it within a turn. */
export async function readList<List extends ListName>(
  list: List,
  visit: (records: Records[List][]) => Promise<void>,
): Promise<void> {
  const { columns, fromRow } = TABLES[list];
  let after = 0;
  let rows: { cursor: number }[];
  do {
    rows = await select(
      `SELECT rowid AS cursor, ${columns} FROM ${list} WHERE rowid > ? ORDER BY rowid LIMIT ${RECORDS_PER_READ}`,
      [after],
    );
    after = rows.at(-1)?.cursor ?? after;
    if (rows.length > 0) {
      await visit(rows.map(({ cursor: _, ...row }) => fromRow(row as never)));
    }
  } while (rows.length === RECORDS_PER_READ);
}

export function insertingLists(lists: Lists): Statement[] {
  return LIST_NAMES.flatMap(<List extends ListName>(list: List) =>
    TABLES[list].inserting(lists[list]),
  );
}
