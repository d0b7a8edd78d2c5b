import type { UnfinishedQuote } from '../types/quotes';
import { inTurn, select, selectNumber, write } from './database/connection';
import type { Statement } from './database/sqlDriver';
import { deleteRow, upsertRow } from './database/statements';

type UnfinishedRow = Omit<UnfinishedQuote, 'form'> & { form: string };

export const UNFINISHED_COLUMNS = 'id, quoteId, form, updatedAt';

export function unfinishedFromRow(row: UnfinishedRow): UnfinishedQuote {
  return { ...row, form: JSON.parse(row.form) };
}

/** Latest first. There is at most one for each open form. */
export async function listUnfinishedQuotes(): Promise<UnfinishedQuote[]> {
  const rows = await select<UnfinishedRow>(
    `SELECT ${UNFINISHED_COLUMNS} FROM unfinishedQuotes ORDER BY updatedAt DESC`,
  );
  return rows.map(unfinishedFromRow);
}

export function storingUnfinishedQuote(unfinished: UnfinishedQuote): Statement {
  return upsertRow('unfinishedQuotes', {
    ...unfinished,
    form: JSON.stringify(unfinished.form),
  });
}

export function saveUnfinishedQuote(
  unfinished: UnfinishedQuote,
): Promise<void> {
  return inTurn(async commit => {
    // The form outlives a quote that is deleted from another tab.
    const isStored = await selectNumber(
      'SELECT count(*) FROM quotes WHERE id = ?',
      [unfinished.quoteId],
    );
    await commit([
      storingUnfinishedQuote(
        isStored ? unfinished : { ...unfinished, quoteId: null },
      ),
    ]);
  });
}

export function deleteUnfinishedQuote(id: string): Promise<void> {
  return write(deleteRow('unfinishedQuotes', id), {
    // Unlike a saved form, a discarded one must leave nothing in the file.
    sql: 'UPDATE meta SET hasRemnants = 1 WHERE changes() > 0',
  });
}
