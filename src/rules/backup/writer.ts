import type { ListName, Records } from '../../types/backups';
import type { Quote } from '../../types/quotes';
import type { Instant } from '../../types/time';
import { backupChecker } from './checker';
import { refuseIf } from './fields';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  LONGEST_RECORD_CHARACTERS,
} from './format';
import { quoteAsFiled } from './quoteRecords';

/** Each step returns the file's next piece of text. */
export type BackupWriter = {
  startList(list: ListName): string;
  records<List extends ListName>(list: List, records: Records[List][]): string;
  finish(): string;
};

/**
 * Writes one record to a line. Each passes the checks of a restore first, so a
 * file that could not be restored is refused now, while the data still exists.
 */
export function backupWriter(createdAt: Instant): BackupWriter {
  const checker = backupChecker();
  let beforeList = `{
"format": "${BACKUP_FORMAT}",
"version": ${BACKUP_VERSION},
"createdAt": "${createdAt}",\n`;

  function lineOf(list: ListName, record: Records[ListName]): string {
    const filed = list === 'quotes' ? quoteAsFiled(record as Quote) : record;
    const json = JSON.stringify(checker.check(list, filed));
    refuseIf(
      json.length > LONGEST_RECORD_CHARACTERS &&
        `One of the ${list} holds too much text.`,
    );
    return `${checker.counts[list] > 1 ? ',' : ''}\n${json}`;
  }

  return {
    startList(list) {
      const text = `${beforeList}"${list}": [`;
      beforeList = '\n],\n';
      return text;
    },
    records: (list, records) =>
      records.map(record => lineOf(list, record)).join(''),
    finish() {
      checker.finish();
      return '\n]\n}\n';
    },
  };
}
