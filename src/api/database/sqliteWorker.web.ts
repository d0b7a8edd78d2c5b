import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlDriver, Statement } from './sqlDriver';
import { wasmDriver } from './wasmDriver.web';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 1500;

// When the pool fails to start, it cleans up by deleting its files: the user's data.
FileSystemDirectoryHandle.prototype.removeEntry = async () => {};

const sqliteLoaded = loadSqlite();
let driver: SqlDriver;

function holdLockUntilClosed(): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks
      .request(
        'workspace',
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(() => resolve(true)),
      )
      .catch(() => resolve(false));
  });
}

const sqliteWorker = {
  /** False while another tab has the database. */
  async open(): Promise<boolean> {
    if (!driver && (await holdLockUntilClosed())) {
      const pool = await (await sqliteLoaded).installOpfsSAHPoolVfs({});
      driver = wasmDriver(new pool.OpfsSAHPoolDb('/workspace.sqlite'));
    }
    return driver !== undefined;
  },
  query: (statement: Statement) => driver.query(statement),
  batch: (statements: Statement[]) => driver.batch(statements),
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
