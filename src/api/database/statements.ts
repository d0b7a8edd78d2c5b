import { searchWordsOf } from '../../rules/search';
import type { SqlValue, Statement } from './sqlDriver';

export type Row = Record<string, SqlValue>;
export type Condition = Required<Statement>;

export const PAGE_SIZE = 30;

/** Keeps a statement far below SQLite's 32,766 parameters. */
const ROWS_PER_INSERT = 250;

function insertion(table: string, rows: Row[]): Condition {
  const columns = Object.keys(rows[0] ?? {});
  const slots = `(${columns.map(() => '?').join()})`;
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => slots).join()}`,
    params: rows.flatMap(row => columns.map(column => row[column] as SqlValue)),
  };
}

/** Every row must have the same columns. */
export function insertRows(table: string, rows: Row[]): Statement[] {
  const statements: Statement[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    statements.push(
      insertion(table, rows.slice(start, start + ROWS_PER_INSERT)),
    );
  }
  return statements;
}

/** Not `INSERT OR REPLACE`, whose delete would cascade to the row's children. */
export function upsertRow(table: string, row: Row & { id: string }): Statement {
  const { sql, params } = insertion(table, [row]);
  const changes = Object.keys(row)
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  return {
    sql: `${sql} ON CONFLICT (id) DO UPDATE SET ${changes.join()}`,
    params,
  };
}

export function deleteRow(table: string, id: string): Statement {
  return { sql: `DELETE FROM ${table} WHERE id = ?`, params: [id] };
}

export function allOf(...conditions: (Condition | false)[]): Condition {
  const present = conditions.filter(condition => condition !== false);
  return {
    sql: present.map(({ sql }) => `(${sql})`).join(' AND ') || 'TRUE',
    params: present.flatMap(({ params }) => params),
  };
}

/** `instr`, because `%` and `_` are plain characters to it. */
function containsWord(word: string): Condition {
  return { sql: 'instr(searchText, ?)', params: [word] };
}

export function matchesSearch(
  typed: string,
  matchWord = containsWord,
): Condition {
  return allOf(...searchWordsOf(typed).map(matchWord));
}

export function pageClause(page: number): string {
  return `LIMIT ${PAGE_SIZE} OFFSET ${page * PAGE_SIZE}`;
}
