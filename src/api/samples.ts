import { newId } from '../device/ids';
import { sampleRecords } from '../rules/samples';
import type { Moment } from '../types/time';
import { inTurn, selectNumber } from './database/connection';
import { insertRows } from './database/statements';
import { programToRow } from './programs';
import { insertingQuotes } from './quoteRows';

/** Runs once in a database's life, and adds nothing to one that holds records. */
export function seedOnce(moment: Moment): Promise<void> {
  return inTurn(async commit => {
    if (await selectNumber('SELECT seeded FROM meta')) {
      return;
    }
    const hasRecords = await selectNumber(
      `SELECT EXISTS (SELECT 1 FROM programs) OR EXISTS (SELECT 1 FROM quotes)
        OR EXISTS (SELECT 1 FROM forecasts) OR EXISTS (SELECT 1 FROM inquiries)`,
    );
    const { programs, quotes } = hasRecords
      ? { programs: [], quotes: [] }
      : sampleRecords(moment, newId);
    await commit([
      ...insertRows('programs', programs.map(programToRow)),
      ...insertingQuotes(quotes),
      { sql: 'UPDATE meta SET seeded = 1' },
    ]);
  });
}

/** Resolves with how many sample programs were kept, because the user's quotes refer to them. */
export function removeSamples(): Promise<number> {
  const stillNeeded = `isSample AND EXISTS (
    SELECT 1 FROM quoteLines JOIN quotes ON quotes.id = quoteId
    WHERE programId = programs.id AND NOT quotes.isSample)`;
  return inTurn(async commit => {
    const kept = await selectNumber(
      `SELECT count(*) FROM programs WHERE ${stillNeeded}`,
    );
    await commit([
      { sql: `UPDATE programs SET isSample = 0 WHERE ${stillNeeded}` },
      { sql: 'DELETE FROM quotes WHERE isSample' },
      { sql: 'DELETE FROM programs WHERE isSample' },
    ]);
    return kept;
  });
}
