import { getRemembered, saveRemembered } from '../api/remembered';
import { countRecords } from '../api/workspace';
import { readClock } from '../device/clock';
import { clearTemporaryExports } from '../device/files';
import { buzz } from '../device/haptics';
import { deviceMarks } from '../device/locale';
import { pickUserFile, saveUserFile } from '../device/userFiles';
import { LARGEST_BACKUP_BYTES } from '../rules/backup/format';
import type { CheckedBackup, ExportedList, PickedFile } from '../types/backups';
import type { Day } from '../types/time';
import type { FileJob } from './fileJobs';
import { markStale } from './queryClient';
import { useRead } from './reads';
import { showToast } from './toasts';
import { catchUpWithClock } from './today';
import { resetAfterReplacingData } from './workspace';

// Loaded on first use, to keep them out of start-up.
const loadBackups = () => import('../api/backups');
const loadSpreadsheets = () => import('../api/spreadsheets');

const NOT_SAVED =
  'The file could not be saved. Check that there is free space, or choose another place.';

function announce(title: string, description?: string): void {
  buzz('success');
  showToast({ kind: 'success', title, description });
}

/** Null if there has been none. */
export function useLastBackupDay(): Day | null | undefined {
  return useRead(['remembered', 'lastBackupOn'], () =>
    getRemembered('lastBackupOn'),
  );
}

export const BACKING_UP: FileJob = {
  activity: 'Backing up',
  failure: NOT_SAVED,
  async work(onProgress) {
    const moment = readClock();
    const file = (await loadBackups()).backupFile(moment, onProgress);
    if (await saveUserFile(file)) {
      // A full device is the best reason to back up, and must not make it look failed.
      await saveRemembered('lastBackupOn', moment.today).catch(() => {});
      markStale(['remembered']);
      announce(
        'Backup saved',
        'It is not encrypted, so keep it somewhere private.',
      );
    }
  },
};

export function exporting(list: ExportedList): FileJob {
  return {
    activity: `Exporting ${list}`,
    failure: NOT_SAVED,
    async work(onProgress) {
      if ((await countRecords())[list] === 0) {
        showToast({ kind: 'info', title: `There are no ${list} to export` });
        return;
      }
      const { spreadsheetFile } = await loadSpreadsheets();
      const { today } = readClock();
      const file = spreadsheetFile(list, today, deviceMarks, onProgress);
      if (await saveUserFile(file)) {
        announce(`Exported ${file.name}`);
      }
    },
  };
}

/** The picked file can be read until `review` has settled. */
export function choosingBackup(
  review: (backup: CheckedBackup) => Promise<unknown>,
): FileJob {
  return {
    activity: 'Checking the backup',
    failure:
      'The file could not be read. If it is in a cloud folder, download it first.',
    async work(onProgress) {
      try {
        const file = await pickUserFile(LARGEST_BACKUP_BYTES);
        if (file) {
          const { checkBackup } = await loadBackups();
          const summary = await checkBackup(file, onProgress);
          await review({ ...summary, file, present: await countRecords() });
        }
      } finally {
        await clearTemporaryExports();
      }
    },
  };
}

export function restoring(file: PickedFile, onDone: () => void): FileJob {
  return {
    activity: 'Restoring',
    failure:
      'Could not save. Check that the device has free space, then try again.',
    async work(onProgress) {
      await (await loadBackups()).restoreBackup(file, onProgress);
      // The restore stands even if this fails: the next launch expires them.
      await catchUpWithClock().catch(() => {});
      resetAfterReplacingData();
      announce('Backup restored');
      onDone();
    },
  };
}
