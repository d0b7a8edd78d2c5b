import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type SkipToken,
} from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { PAGE_SIZE } from '../api/database/statements';
import type { Topic } from './queryClient';

type Key = [Topic, ...unknown[]];

/**
 * Reads for a screen: `undefined` until loaded. A covered screen waits until it
 * is shown again to refresh, so that it never slows the one in front.
 * With `keepPrevious`, the last key's result stays while the next loads.
 */
export function useRead<Data>(
  key: Key,
  read: (() => Promise<Data>) | SkipToken,
  { keepPrevious = false } = {},
): Data | undefined {
  return useQuery<Data, Error, Data>({
    queryKey: key,
    queryFn: read,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

/** Reads once, never from the cache: a form must not start from an old figure. */
export function useFirstValues<Data>(
  source: unknown,
  read: () => Promise<Data>,
): Data | undefined {
  const formKey = useId();
  return useQuery({
    queryKey: ['form', formKey, source],
    queryFn: read,
    gcTime: 0,
  }).data;
}

export type PagedList<Item> = {
  /** `undefined` until the first page has loaded. */
  items: Item[] | undefined;
  /** Changes when the list starts over under another filter. */
  identity: string;
  hasMore: boolean;
  loadMore: () => void;
};

export function usePagedList<Item>(
  key: Key,
  readPage: (page: number) => Promise<Item[]>,
): PagedList<Item> {
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (last, _, page) =>
      last.length === PAGE_SIZE ? page + 1 : null,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return {
    items: useMemo(() => data?.pages.flat(), [data]),
    identity: JSON.stringify(key),
    hasMore: hasNextPage,
    loadMore: () => {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
