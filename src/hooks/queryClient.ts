import { notifyManager, QueryClient } from '@tanstack/react-query';

/** The first part of every query key. A write names the topics that it makes stale. */
export type Topic =
  | 'programs'
  | 'quotes'
  | 'unfinishedQuotes'
  | 'forecasts'
  | 'inquiries'
  | 'remembered'
  | 'momentum';

// The default, a timer, can cost a result one more frame.
notifyManager.setScheduler(deliver => Promise.resolve().then(deliver));

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The default pauses even local reads and writes in airplane mode.
      networkMode: 'always',
      staleTime: Infinity,
      gcTime: 30_000,
      retry: false,
      throwOnError: true,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Momentum counts everything, so it goes stale with anything. */
export function markStale(topics: Topic[]): void {
  for (const topic of [...topics, 'momentum']) {
    // A first read that began before the write would otherwise pass for fresh.
    void queryClient.cancelQueries({ queryKey: [topic] });
    void queryClient.invalidateQueries({ queryKey: [topic] });
  }
}
