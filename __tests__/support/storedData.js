import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { backupFile } from '../../src/api/backups';
import { MONDAY } from './records';

export const ignoreProgress = () => {};

/** Every row of every table, in an order that does not depend on their history. */
export function allRows(database) {
  const tables = database
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY 1")
    .pluck()
    .all();
  return Object.fromEntries(
    tables.map(table => [
      table,
      database.prepare(`SELECT * FROM ${table} ORDER BY 1, 2`).all(),
    ]),
  );
}

export function userRows(database) {
  const tables = allRows(database);
  delete tables.meta;
  return tables;
}

/** What an `OutgoingFile` writes. */
export async function textOf(file) {
  const pieces = [];
  let size = 0;
  await file.write(async text => {
    pieces.push(text);
    return (size += Buffer.byteLength(text));
  });
  return pieces.join('');
}

export const backupText = (moment = MONDAY) =>
  textOf(backupFile(moment, ignoreProgress));

/** A `PickedFile` that holds `text`. */
export function fileOf(text, pieceLength = 4096) {
  return {
    size: text.length,
    async read(visit) {
      for (let start = 0; start < text.length; start += pieceLength) {
        const piece = text.slice(start, start + pieceLength);
        await visit(piece, start + piece.length);
      }
      return true;
    },
  };
}

/** Returns a function that names a file in a folder emptied after each test. */
export function scratchFiles() {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'workspace-'));
  });
  afterEach(() => rmSync(folder, { recursive: true }));
  return name => path.join(folder, name);
}
