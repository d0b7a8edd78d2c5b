import { refuseIf } from '../rules/backup/fields';
import {
  backupFileName,
  LARGEST_BACKUP_BYTES,
  LARGEST_BACKUP_MEGABYTES,
} from '../rules/backup/format';
import { backupReader } from '../rules/backup/reader';
import { backupWriter } from '../rules/backup/writer';
import {
  LIST_NAMES,
  type Append,
  type BackupSummary,
  type Lists,
  type OnProgress,
  type OutgoingFile,
  type PickedFile,
} from '../types/backups';
import type { Moment } from '../types/time';
import { inTurn, writeInParts } from './database/connection';
import { insertingLists, readList } from './recordLists';
import { countRecords, EMPTYING_USER_TABLES } from './workspace';

async function writeBackup(
  append: Append,
  { today, now }: Moment,
  onProgress: OnProgress,
): Promise<void> {
  const add = async (text: string): Promise<void> =>
    refuseIf(
      (await append(text)) > LARGEST_BACKUP_BYTES &&
        `A backup holds at most ${LARGEST_BACKUP_MEGABYTES} MB. Export your quotes, delete old ones, and back up again.`,
    );
  const writer = backupWriter(now);
  const total = Object.values(await countRecords()).reduce((a, b) => a + b);
  let done = 0;
  for (const list of LIST_NAMES) {
    await add(writer.startList(list));
    await readList(list, async records => {
      const kept = records.filter(({ id }) => id !== 'lastBackupOn');
      await add(writer.records(list, kept));
      onProgress((done += records.length) / total);
    });
    if (list === 'remembered') {
      // Once restored, this file is the latest backup of what it holds.
      await add(writer.records(list, [{ id: 'lastBackupOn', value: today }]));
    }
  }
  await add(writer.finish());
}

/** Everything that the user stored, as of one instant: writes wait until it is done. */
export function backupFile(
  moment: Moment,
  onProgress: OnProgress,
): OutgoingFile {
  return {
    name: backupFileName(moment.today),
    mimeType: 'application/json',
    write: append => inTurn(() => writeBackup(append, moment, onProgress)),
  };
}

async function readBackup(
  file: PickedFile,
  onProgress: OnProgress,
  visit: (lists: Lists) => Promise<void>,
): Promise<BackupSummary> {
  const reader = backupReader(file.size);
  const isText = await file.read(async (text, bytesRead) => {
    await visit(reader.push(text));
    onProgress(bytesRead / file.size);
  });
  refuseIf(
    !isText &&
      'This file is not a backup, or it was saved again in an encoding other than UTF-8.',
  );
  const [last, summary] = reader.finish();
  await visit(last);
  return summary;
}

/** Checks the whole file and stores nothing. Rejects with a `BackupRefusal`. */
export function checkBackup(
  file: PickedFile,
  onProgress: OnProgress,
): Promise<BackupSummary> {
  return readBackup(file, onProgress, async () => {});
}

/** Replaces all the user's data or none. Reads and checks the file again, as it was never held. */
export function restoreBackup(
  file: PickedFile,
  onProgress: OnProgress,
): Promise<void> {
  return writeInParts(async run => {
    await run([
      ...EMPTYING_USER_TABLES,
      // Emptying every table zeroed every page, stale copies included.
      { sql: 'UPDATE meta SET seeded = 1, hasRemnants = 0' },
      // A reformatted file may list quotes before their programs.
      { sql: 'PRAGMA defer_foreign_keys = ON' },
    ]);
    await readBackup(file, onProgress, lists => run(insertingLists(lists)));
  });
}
