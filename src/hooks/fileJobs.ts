import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { create, createStore, useStore, type StoreApi } from 'zustand';
import { buzz } from '../device/haptics';
import { BackupRefusal } from '../rules/backup/format';
import type { OnProgress } from '../types/backups';
import { showToast } from './toasts';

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

type FileJobs = [FileJobState, (job: FileJob) => void];

const IDLE: FileJobState = { isBusy: false };

/** Runs one job at a time, and ignores taps meanwhile. */
async function runJob(
  store: StoreApi<FileJobState>,
  job: FileJob,
  isWatched: () => boolean,
): Promise<void> {
  if (store.getState().isBusy) {
    return;
  }
  const setState = (state: FileJobState): void => store.setState(state, true);
  let showFrom: number | undefined;
  const onProgress: OnProgress = fraction => {
    const percent = Math.floor(fraction * 100);
    showFrom ??= Date.now() + SHOW_PROGRESS_AFTER_MS;
    if (percent !== store.getState().percent && Date.now() >= showFrom) {
      setState({ job, isBusy: true, percent });
    }
  };
  setState({ job, isBusy: true });
  try {
    await job.work(onProgress);
    setState(IDLE);
  } catch (error) {
    buzz('failure');
    const problem =
      error instanceof BackupRefusal ? error.message : job.failure;
    if (isWatched()) {
      setState({ job, isBusy: false, problem });
    } else {
      setState(IDLE);
      const title = `${job.activity} failed`;
      showToast({ kind: 'failure', title, description: problem });
    }
  }
}

/** For a sheet, which cannot be left while its job runs. */
export function useSheetJobs(): FileJobs {
  const [store] = useState(() => createStore(() => IDLE));
  return [useStore(store), job => runJob(store, job, () => true)];
}

/** Outlives the screen, as its job does: a second job would write over the first one's file. */
export const useSettingsJob = create(() => IDLE);

let isSettingsInFront = false;

export function isSettingsShown(): boolean {
  return isSettingsInFront;
}

export function useSettingsJobs(): FileJobs {
  useFocusEffect(
    useCallback(() => {
      isSettingsInFront = true;
      return () => {
        isSettingsInFront = false;
        useSettingsJob.setState({ problem: undefined });
      };
    }, []),
  );
  return [
    useSettingsJob(),
    job => runJob(useSettingsJob, job, isSettingsShown),
  ];
}
