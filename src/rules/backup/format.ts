import type { Day } from '../../types/time';

export const BACKUP_FORMAT = 'coaching-workspace-backup';

/** Raise it whenever an older release would lose something by restoring the file. */
export const BACKUP_VERSION = 1;

const BYTES_PER_MEGABYTE = 1_000_000;
export const LARGEST_BACKUP_MEGABYTES = 500;
export const LARGEST_BACKUP_BYTES =
  LARGEST_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

/** A record is held whole. The largest quote that the forms allow is far smaller. */
export const LONGEST_RECORD_CHARACTERS = 30_000_000;

/** Why a backup cannot be read or written, in words for the user. */
export class BackupRefusal extends Error {}

export function backupFileName(today: Day): string {
  return `coaching-backup-${today}.json`;
}
