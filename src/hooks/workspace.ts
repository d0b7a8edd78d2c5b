import { useEffect } from 'react';
import { create } from 'zustand';
import { openDriver } from '../api/database/openDriver';
import { removeSamples, seedOnce } from '../api/samples';
import { deleteAllData, openWorkspace, type Opening } from '../api/workspace';
import { readClock } from '../device/clock';
import { clearTemporaryExports } from '../device/files';
import { countOf } from '../rules/text';
import { queryClient } from './queryClient';
import { catchUpWithClock } from './today';
import { clearListFilters } from './viewChoices';
import { reportFailedWrite, useWrite, type Write } from './writes';

type WorkspaceState = {
  opening: Opening | 'starting';
  /** Counts the times that all data was replaced; screens of an earlier edition are dropped. */
  edition: number;
};

export const useWorkspace = create<WorkspaceState>(() => ({
  opening: 'starting',
  edition: 0,
}));

export async function startWorkspace(): Promise<void> {
  void clearTemporaryExports();
  const opening = await openWorkspace(openDriver);
  let couldWrite = true;
  if (opening === 'open') {
    // On a full disk the stored records must still open.
    const writes = await Promise.allSettled([
      seedOnce(readClock()),
      catchUpWithClock(),
    ]);
    couldWrite = writes.every(({ status }) => status === 'fulfilled');
  }
  useWorkspace.setState({ opening });
  if (!couldWrite) {
    reportFailedWrite();
  }
}

export function useStartedWorkspace(): WorkspaceState['opening'] {
  useEffect(() => {
    void startWorkspace();
  }, []);
  return useWorkspace(({ opening }) => opening);
}

/** After a restore or a wipe: no cached record, typed search or open form survives. */
export function resetAfterReplacingData(): void {
  clearListFilters();
  useWorkspace.setState(({ edition }) => ({ edition: edition + 1 }));
  void queryClient.resetQueries();
}

export function useRemoveSamples(): Write<void, number> {
  return useWrite({
    write: removeSamples,
    stale: ['programs', 'quotes', 'unfinishedQuotes'],
    deletes: true,
    done: kept => ({
      kind: 'success',
      title: 'Sample records removed',
      description:
        kept > 0
          ? `Kept ${countOf(kept, 'program')} that your quotes refer to.`
          : undefined,
    }),
  });
}

export function useDeleteAllData(): Write<void, void> {
  return useWrite({
    write: () => deleteAllData(resetAfterReplacingData),
    stale: [],
    deletes: true,
    done: 'All your data was deleted',
  });
}
