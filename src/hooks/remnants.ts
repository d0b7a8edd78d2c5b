import { useEffect } from 'react';
import { AppState } from 'react-native';
import { eraseRemnants } from '../api/database/remnants';
import { useSettingsJob } from './fileJobs';
import { queryClient } from './queryClient';

const PAUSE_MS = 1000;
const LULL_MS = 60_000;

/**
 * Finishes deletes when no tap would wait for it: at the first pause if the
 * database is small, and otherwise after a lull or on leaving the app.
 */
export function useRemnantErasing(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const waitForQuiet = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        void eraseRemnants({ onlyIfQuick: true });
        timer = setTimeout(() => eraseRemnants(), LULL_MS);
      }, PAUSE_MS);
    };
    waitForQuiet();
    const stopWatchingReads = queryClient
      .getQueryCache()
      .subscribe(waitForQuiet);
    const stopWatchingWrites = queryClient
      .getMutationCache()
      .subscribe(waitForQuiet);
    const stopWatchingFiles = useSettingsJob.subscribe(waitForQuiet);
    const leaving = AppState.addEventListener(
      'change',
      state => state === 'background' && eraseRemnants(),
    );
    return () => {
      clearTimeout(timer);
      stopWatchingReads();
      stopWatchingWrites();
      stopWatchingFiles();
      leaving.remove();
    };
  }, []);
}
