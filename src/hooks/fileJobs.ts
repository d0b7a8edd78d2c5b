import { useRef, useState } from 'react';
import { buzz } from '../device/haptics';
import { BackupRefusal } from '../rules/backup/format';
import type { OnProgress } from '../types/backups';

/** Quicker work is over before a bar could be read. */
const SHOW_PROGRESS_AFTER_MS = 250;

/** Long work on a file. */
export type FileJob = {
  /** What its progress bar says. */
  activity: string;
  /** What to say when it fails, other than by a refusal. */
  failure: string;
  work(onProgress: OnProgress): Promise<void>;
};

export type FileJobState = {
  job?: FileJob;
  isBusy: boolean;
  percent?: number;
  problem?: string;
};

/** Runs one job at a time, and ignores taps meanwhile. */
export function useFileJobs(): [FileJobState, (job: FileJob) => void] {
  const [state, setState] = useState<FileJobState>({ isBusy: false });
  const isRunning = useRef(false);

  async function run(job: FileJob): Promise<void> {
    let showFrom: number | undefined;
    let shown: number | undefined;
    const onProgress: OnProgress = fraction => {
      const percent = Math.floor(fraction * 100);
      showFrom ??= Date.now() + SHOW_PROGRESS_AFTER_MS;
      if (percent !== shown && Date.now() >= showFrom) {
        shown = percent;
        setState({ job, isBusy: true, percent });
      }
    };
    setState({ job, isBusy: true });
    try {
      await job.work(onProgress);
      setState({ isBusy: false });
    } catch (error) {
      buzz('failure');
      const problem =
        error instanceof BackupRefusal ? error.message : job.failure;
      setState({ job, isBusy: false, problem });
    }
  }

  return [
    state,
    job => {
      if (!isRunning.current) {
        isRunning.current = true;
        void run(job).then(() => (isRunning.current = false));
      }
    },
  ];
}
