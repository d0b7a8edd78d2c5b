import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlDriver, Statement } from './sqlDriver';
import { wasmDriver } from './wasmDriver.web';

const sqliteLoaded = loadSqlite();
let driver: SqlDriver;

const sqliteWorker = {
  async open(): Promise<void> {
    // Patched: see "In the browser" in docs/data.md.
    const pool = await (await sqliteLoaded).installOpfsSAHPoolVfs({});
    driver = wasmDriver(new pool.OpfsSAHPoolDb('/workspace.sqlite'));
  },
  query: (statement: Statement) => driver.query(statement),
  batch: (statements: Statement[]) => driver.batch(statements),
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
