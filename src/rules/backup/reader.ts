import {
  LIST_NAMES,
  type BackupSummary,
  type ListName,
  type Lists,
} from '../../types/backups';
import { backupChecker } from './checker';
import { anyList, instant, number, refuseIf } from './fields';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupRefusal,
  LARGEST_BACKUP_BYTES,
  LARGEST_BACKUP_MEGABYTES,
} from './format';
import { jsonStream } from './jsonStream';

export type BackupReader = {
  /** Takes the file's next piece, and returns the records that it completed. */
  push(text: string): Lists;
  /** Returns the last records, once the file as a whole has passed. */
  finish(): [Lists, BackupSummary];
};

const NOT_A_BACKUP =
  'This file is not a backup from this app. Choose a file that Back up wrote.';

const version = number({ decimals: 0, min: 1, max: BACKUP_VERSION });

function isList(name: string): name is ListName {
  return LIST_NAMES.includes(name as ListName);
}

function noRecords(): Lists {
  return {
    programs: [],
    quotes: [],
    forecasts: [],
    inquiries: [],
    unfinishedQuotes: [],
    remembered: [],
  };
}

/** Reads a file of `size` bytes piece by piece. Each step may throw a `BackupRefusal`. */
export function backupReader(size: number): BackupReader {
  refuseIf(size === 0 && 'This file is empty.');
  refuseIf(
    size > LARGEST_BACKUP_BYTES &&
      `This file is larger than the ${LARGEST_BACKUP_MEGABYTES} MB that a backup can be.`,
  );
  const checker = backupChecker();
  const members = new Map<string, unknown>();
  let lists = noRecords();
  let brokenRule: unknown;

  // With its keys sorted, a file names its version last. Until then, a record
  // that seems broken may only be newer, or another program's.
  function judge(): void {
    const [format, found] = [members.get('format'), members.get('version')];
    refuseIf(format !== undefined && format !== BACKUP_FORMAT && NOT_A_BACKUP);
    if (format !== undefined && found !== undefined) {
      refuseIf(
        typeof found === 'number' &&
          found > BACKUP_VERSION &&
          'This backup comes from a newer version of the app. Update the app to restore it.',
      );
      if (brokenRule) {
        throw brokenRule;
      }
    }
  }

  function keep<List extends ListName>(list: List, value: unknown): void {
    try {
      lists[list].push(checker.check(list, value));
    } catch (error) {
      brokenRule = error;
      judge();
    }
  }

  const stream = jsonStream({
    onMember(name, value) {
      if (members.has(name)) {
        throw new SyntaxError('A name is used twice');
      }
      members.set(name, value);
      judge();
    },
    onItem(name, value) {
      if (isList(name) && !brokenRule) {
        keep(name, value);
      }
    },
  });

  function refuseMalformed(problem: string): never {
    throw new BackupRefusal(members.has('format') ? problem : NOT_A_BACKUP);
  }

  function recordsOf(step: () => void): Lists {
    lists = noRecords();
    try {
      step();
    } catch (error) {
      if (error instanceof BackupRefusal) {
        throw error;
      }
      const part = [...members.keys()].pop();
      refuseMalformed(
        `This backup is damaged: it is not valid JSON in or after “${part}”.`,
      );
    }
    return lists;
  }

  return {
    push: text => recordsOf(() => stream.push(text)),
    finish() {
      const last = recordsOf(() => {
        if (!stream.finish()) {
          refuseMalformed(
            'This backup is cut short. Copy or download the whole file again.',
          );
        }
      });
      refuseIf(!members.has('format') && NOT_A_BACKUP);
      version(members.get('version'), 'version');
      LIST_NAMES.forEach(list => anyList(members.get(list), list));
      checker.finish();
      const createdAt = instant(members.get('createdAt'), 'createdAt');
      return [last, { createdAt, counts: checker.counts }];
    },
  };
}
