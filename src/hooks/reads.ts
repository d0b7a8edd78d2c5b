import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type SkipToken,
} from '@tanstack/react-query';
import { useCallback, useDeferredValue, useId, useMemo } from 'react';
import { PAGE_SIZE } from '../api/database/statements';
import { queryClient, type Topic } from './queryClient';
import { useWorkspace } from './workspace';

type Key = [Topic, ...unknown[]];

/** A covered screen neither reads nor renders, so that it never slows the one in front. */
function useIsShown(): () => boolean {
  const navigation = useNavigation();
  return () =>
    navigation.isFocused() && useWorkspace.getState().opening === 'open';
}

/** After each navigation, and once the database opens: reads what the screen now in front has missed. */
export function catchUpShownScreen(): void {
  void queryClient.refetchQueries(
    {
      type: 'active',
      predicate: ({ state }) =>
        state.isInvalidated || state.status === 'pending',
    },
    { cancelRefetch: false },
  );
}

/**
 * Reads for a screen: `undefined` until loaded. With `keepPrevious`, the last
 * key's result stays while the next loads.
 */
export function useRead<Data>(
  key: Key,
  read: (() => Promise<Data>) | SkipToken,
  { keepPrevious = false } = {},
): Data | undefined {
  return useQuery<Data, Error, Data>({
    queryKey: key,
    queryFn: read,
    enabled: useIsShown(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

/** Reads ahead of a screen, which then opens whole in one render. */
export function preload(key: Key, read: () => Promise<unknown>): Promise<void> {
  return queryClient.prefetchQuery({ queryKey: key, queryFn: read });
}

/**
 * Reads once, never from the cache: a form must not start from an old figure.
 * The screen's frame shows first, and the form follows.
 */
export function useFirstValues<Data>(
  source: unknown,
  read: () => Promise<Data>,
): Data | undefined {
  const formKey = useId();
  return useDeferredValue(
    useQuery({ queryKey: ['form', formKey, source], queryFn: read, gcTime: 0 })
      .data,
  );
}

export type PagedList<Item, Tallies = undefined> = {
  /** `undefined` until the first page has loaded. */
  items: Item[] | undefined;
  /** Arrive with the first page, so that the two always agree. */
  tallies: Tallies | undefined;
  /** Changes when the list starts over under another filter. */
  identity: string;
  hasMore: boolean;
  loadMore: () => void;
};

export function usePagedList<Item, Tallies = undefined>(
  key: Key,
  readPage: (page: number) => Promise<Item[]>,
  tallying?: { key: Key; read: () => Promise<Tallies> },
): PagedList<Item, Tallies> {
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam: page }) =>
      Promise.all([
        readPage(page),
        // Cached under their own key, as every filter of one search shares them.
        tallying && page === 0
          ? queryClient.fetchQuery({
              queryKey: tallying.key,
              queryFn: tallying.read,
            })
          : undefined,
      ]),
    initialPageParam: 0,
    getNextPageParam: ([last], _, page) =>
      last.length === PAGE_SIZE ? page + 1 : null,
    enabled: useIsShown(),
    placeholderData: keepPreviousData,
  });
  return {
    items: useMemo(() => data?.pages.flatMap(([items]) => items), [data]),
    tallies: data?.pages[0]?.[1],
    identity: JSON.stringify(key),
    hasMore: hasNextPage,
    loadMore: useCallback(() => {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    }, [fetchNextPage, hasNextPage]),
  };
}
