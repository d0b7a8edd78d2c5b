/* global input */
// Runs inside an engine. Reads the backup in `input`, and prints it written again, with its CSV.
import { BackupRefusal } from '../../src/rules/backup/format';
import { backupReader } from '../../src/rules/backup/reader';
import { backupWriter } from '../../src/rules/backup/writer';
import { QUOTE_SHEET } from '../../src/rules/spreadsheets/columns';
import { csvRows } from '../../src/rules/spreadsheets/csv';
import { LIST_NAMES } from '../../src/types/backups';

const PIECE = 1000;

function rewrite(text) {
  const reader = backupReader(text.length);
  const parts = [];
  for (let start = 0; start < text.length; start += PIECE) {
    parts.push(reader.push(text.slice(start, start + PIECE)));
  }
  const [last, { createdAt }] = reader.finish();
  const recordsIn = list => [...parts, last].flatMap(lists => lists[list]);
  const writer = backupWriter(createdAt);
  const lists = LIST_NAMES.map(
    list => writer.startList(list) + writer.records(list, recordsIn(list)),
  );
  return {
    backup: lists.join('') + writer.finish(),
    csv: csvRows(QUOTE_SHEET, recordsIn('quotes'), { decimal: ',' }),
  };
}

try {
  print(JSON.stringify(rewrite(input)));
} catch (error) {
  const isRefusal = error instanceof BackupRefusal;
  print(JSON.stringify({ isRefusal, message: error.message }));
}
