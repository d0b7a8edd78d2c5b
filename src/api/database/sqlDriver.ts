export type SqlValue = string | number | null;

/** One statement: a phone silently ignores whatever follows the first. */
export type Statement = { sql: string; params?: SqlValue[] };

/** All that the app asks of SQLite, on a phone, in a browser and in tests. */
export type SqlDriver = {
  query(statement: Statement): Promise<unknown[]>;
  /** Runs one or more statements in a transaction: all or nothing. */
  batch(statements: Statement[]): Promise<void>;
};

/** Resolves with `in-use` while another browser tab holds the database. */
export type OpenDriver = () => Promise<SqlDriver | 'in-use'>;
