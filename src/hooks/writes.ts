import { useMutation, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { readClock } from '../device/clock';
import { clearTemporaryExports } from '../device/files';
import { buzz } from '../device/haptics';
import type { Moment } from '../types/time';
import { markStale, queryClient, type Topic } from './queryClient';
import { showToast, type Toast } from './toasts';

type WritePlan<Input, Result> = {
  write: (input: Input, moment: Moment) => Promise<Result>;
  stale: Topic[];
  /** The toast on success. A string is a success toast's title. */
  done?: string | ((result: Result) => string | Toast);
  /** A deleted record must not live on in an exported file. */
  deletes?: boolean;
  /** The query that the result answers, so that its screen need not read it again. */
  cacheAs?: (result: Result) => QueryKey;
};

export type Write<Input, Result> = {
  /** `onDone` runs only after the write has committed. A second tap meanwhile is ignored. */
  run: (input: Input, onDone?: (result: Result) => void) => void;
  isBusy: boolean;
};

export function reportFailedWrite(): void {
  buzz('failure');
  showToast({
    kind: 'failure',
    title: 'Could not save',
    description:
      'Nothing was changed. Check that the device has free space, then try again.',
  });
}

/** Every write goes through here, for its refreshing, toast and haptic. */
export function useWrite<Input, Result>({
  write,
  stale,
  done,
  deletes,
  cacheAs,
}: WritePlan<Input, Result>): Write<Input, Result> {
  const isRunning = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => write(input, readClock()),
    onError: reportFailedWrite,
    onSuccess: result => {
      markStale(stale);
      if (cacheAs) {
        queryClient.setQueryData(cacheAs(result), result);
      }
      if (deletes) {
        void clearTemporaryExports();
      }
      const outcome = typeof done === 'function' ? done(result) : done;
      const toast: Toast | undefined =
        typeof outcome === 'string'
          ? { kind: 'success', title: outcome }
          : outcome;
      if (toast) {
        buzz(toast.kind === 'failure' ? 'failure' : 'success');
        showToast(toast);
      }
    },
  });

  return {
    isBusy: isPending,
    run: (input, onDone) => {
      if (!isRunning.current) {
        isRunning.current = true;
        void mutateAsync(input)
          .finally(() => {
            isRunning.current = false;
          })
          .then(onDone, () => {});
      }
    },
  };
}
