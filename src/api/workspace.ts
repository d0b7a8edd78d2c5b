import { LIST_NAMES, type RecordCounts } from '../types/backups';
import { connect, select, write } from './database/connection';
import { migrate } from './database/migrate';
import { eraseRemnants } from './database/remnants';
import type { OpenDriver, Statement } from './database/sqlDriver';

export type Opening = 'open' | 'in-use' | 'newer' | 'unreadable';

/** Children before their parents. `meta` is not the user's, and stays. */
const USER_TABLES = [
  'unfinishedQuotes',
  'quoteLog',
  'quoteLines',
  'quotes',
  'programs',
  'forecastLog',
  'forecasts',
  'inquiries',
  'remembered',
];

export const EMPTYING_USER_TABLES: Statement[] = USER_TABLES.map(table => ({
  sql: `DELETE FROM ${table}`,
}));

/** A database that cannot be used is left exactly as it was found. */
export async function openWorkspace(openDriver: OpenDriver): Promise<Opening> {
  try {
    const driver = await openDriver();
    if (driver === 'in-use') {
      return driver;
    }
    await connect(driver);
    return (await migrate()) === 'newer' ? 'newer' : 'open';
  } catch {
    return 'unreadable';
  }
}

/** `closeForms` is called once the data is gone, before the file is rewritten. */
export async function deleteAllData(closeForms?: () => void): Promise<void> {
  await write(...EMPTYING_USER_TABLES, {
    sql: 'UPDATE meta SET seeded = 1, hasRemnants = 1',
  });
  // A form that was typed in during a long delete has stored itself again.
  await write({ sql: 'DELETE FROM unfinishedQuotes' }).catch(() => {});
  closeForms?.();
  await eraseRemnants();
}

export async function countRecords(): Promise<RecordCounts> {
  const [counts] = await select<RecordCounts>(
    `SELECT ${LIST_NAMES.map(list => `(SELECT count(*) FROM ${list}) AS ${list}`).join()}`,
  );
  return counts as RecordCounts;
}
