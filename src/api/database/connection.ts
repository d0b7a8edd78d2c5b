import { portable } from './portable';
import type { SqlDriver, SqlValue, Statement } from './sqlDriver';

let driver: SqlDriver;
let lastTurn: Promise<unknown> = Promise.resolve();
let longTransaction: Promise<unknown> | undefined;

export async function connect(opened: SqlDriver): Promise<void> {
  driver = opened;
  // Both start off, and neither can be set inside a transaction.
  await select('PRAGMA foreign_keys = ON');
  await select('PRAGMA secure_delete = ON');
  // Android gives SQLite no folder for the temporary files that VACUUM and
  // large statements need, and elsewhere they would hold the user's text.
  await select('PRAGMA temp_store = MEMORY');
}

export async function select<Row>(
  sql: string,
  params?: SqlValue[],
): Promise<Row[]> {
  // There is one connection, so a read would see rows that may yet be rolled back.
  while (longTransaction) {
    await longTransaction;
  }
  return (await driver.query(portable({ sql, params }))) as Row[];
}

export async function selectOne<Row>(
  sql: string,
  params?: SqlValue[],
): Promise<Row | null> {
  return (await select<Row>(sql, params))[0] ?? null;
}

/** For a query that yields one number. NULL and no row count as 0. */
export async function selectNumber(
  sql: string,
  params?: SqlValue[],
): Promise<number> {
  const row = await selectOne<Record<string, number | null>>(sql, params);
  return Object.values(row ?? {})[0] ?? 0;
}

/** Commits statements as one transaction. */
export type Commit = (statements: Statement[]) => Promise<void>;

/**
 * The only way to write. Turns run one at a time, so what `work` reads still
 * holds when it commits. Never start a turn inside another.
 */
export function inTurn<Result>(
  work: (commit: Commit) => Promise<Result>,
): Promise<Result> {
  const turn = lastTurn.then(() =>
    work(async statements =>
      statements.length > 0
        ? driver.batch(statements.map(portable))
        : undefined,
    ),
  );
  lastTurn = turn.catch(() => {});
  return turn;
}

export function write(...statements: Statement[]): Promise<void> {
  return inTurn(commit => commit(statements));
}

type Run = (statements: Statement[]) => Promise<void>;

async function transact(work: (run: Run) => Promise<void>): Promise<void> {
  await driver.query({ sql: 'BEGIN' });
  try {
    await work(async statements => {
      for (const statement of statements) {
        await driver.query(portable(statement));
      }
    });
    await driver.query({ sql: 'COMMIT' });
  } catch (error) {
    // A full disk has already rolled back; the first error is the news.
    await driver.query({ sql: 'ROLLBACK' }).catch(() => {});
    throw error;
  }
}

/**
 * One transaction for more statements than fit in memory at once. Reads wait
 * until it ends, so `work` must make none.
 */
export function writeInParts(work: (run: Run) => Promise<void>): Promise<void> {
  return inTurn(() => {
    const transaction = transact(work).finally(() => {
      longTransaction = undefined;
    });
    longTransaction = transaction.catch(() => {});
    return transaction;
  });
}
