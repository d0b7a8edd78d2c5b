import type { SqlDriver, SqlValue, Statement } from './sqlDriver';

let driver: SqlDriver;
let lastTurn: Promise<unknown> = Promise.resolve();

export async function connect(opened: SqlDriver): Promise<void> {
  driver = opened;
  // Both start off, and neither can be set inside a transaction.
  await select('PRAGMA foreign_keys = ON');
  await select('PRAGMA secure_delete = ON');
}

export async function select<Row>(
  sql: string,
  params?: SqlValue[],
): Promise<Row[]> {
  return (await driver.query({ sql, params })) as Row[];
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
      statements.length > 0 ? driver.batch(statements) : undefined,
    ),
  );
  lastTurn = turn.catch(() => {});
  return turn;
}

export function write(...statements: Statement[]): Promise<void> {
  return inTurn(commit => commit(statements));
}
