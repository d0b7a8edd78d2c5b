import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import {
  deleteUnfinishedQuote,
  listUnfinishedQuotes,
  saveUnfinishedQuote,
} from '../api/unfinishedQuotes';
import { readClock } from '../device/clock';
import { deviceMarks } from '../device/locale';
import type { TypedQuote, UnfinishedQuote } from '../types/quotes';
import type { CheckedForm } from './forms';
import { markStale, queryClient } from './queryClient';
import type { QuoteFormStart } from './quoteFormStart';
import { useRead } from './reads';
import { useWrite, type Write } from './writes';

/** The most typing that a sudden kill can lose. */
const KEEP_EVERY_MS = 500;

const useOpenForms = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The latest quote that was left unfinished, unless its form is open now. */
export function useUnfinishedQuote(): UnfinishedQuote | undefined {
  const openIds = useOpenForms(({ ids }) => ids);
  return useRead(['unfinishedQuotes'], listUnfinishedQuotes)?.find(
    ({ id }) => !openIds.includes(id),
  );
}

export function useDiscardUnfinishedQuote(): Write<string, void> {
  return useWrite({
    write: deleteUnfinishedQuote,
    stale: ['unfinishedQuotes'],
    done: 'Unfinished quote discarded',
  });
}

/** Stores what is typed as it is typed, until the form is saved or discarded. */
export function useKeptWhileTyping(
  form: CheckedForm<TypedQuote>,
  start: QuoteFormStart,
): void {
  useEffect(() => {
    const { id, isNew, isResumed } = start;
    const firstValues = JSON.stringify(form.formState.defaultValues);
    let isStored = isResumed;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const isWorthKeeping = (): boolean =>
      !form.isSettled.current &&
      (isResumed || JSON.stringify(form.getValues()) !== firstValues);

    // A failure here stays quiet: the values are still on screen, and Save will report it.
    async function keep(): Promise<void> {
      clearTimeout(timer);
      timer = undefined;
      const wasStored = isStored;
      isStored = isWorthKeeping();
      if (isStored) {
        const typed = { values: form.getValues(), marks: deviceMarks };
        await saveUnfinishedQuote({
          id,
          quoteId: isNew ? null : id,
          form: typed,
          updatedAt: readClock().now,
        }).catch(() => {});
      } else if (wasStored) {
        await deleteUnfinishedQuote(id).catch(() => {});
      }
    }

    useOpenForms.setState(({ ids }) => ({ ids: [...ids, id] }));
    const stopWatching = form.subscribe({
      formState: { values: true },
      callback: () => {
        timer ??= setTimeout(keep, KEEP_EVERY_MS);
      },
    });
    const leaving = AppState.addEventListener(
      'change',
      () => timer !== undefined && keep(),
    );

    return () => {
      stopWatching();
      leaving.remove();
      clearTimeout(timer);
      // A form that vanishes unsaved has crashed or had its data replaced: write nothing more.
      void Promise.resolve(isWorthKeeping() || keep()).then(() => {
        if (form.isSettled.current) {
          queryClient.setQueryData<UnfinishedQuote[]>(
            ['unfinishedQuotes'],
            list => list?.filter(other => other.id !== id),
          );
        }
        markStale(['unfinishedQuotes']);
        useOpenForms.setState(({ ids }) => ({
          ids: ids.filter(other => other !== id),
        }));
      });
    };
  }, [form, start]);
}
