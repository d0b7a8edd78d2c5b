import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { expireQuotes } from '../api/quotes';
import { millisecondsUntilMidnight, readClock } from '../device/clock';
import type { Day } from '../types/time';
import { markStale } from './queryClient';
import { reportFailedWrite } from './writes';

/** A timer sleeps with the device, and does not notice the clock being set. */
const LONGEST_WAIT_MS = 60_000;

const useCalendar = create<{ today: Day }>(() => ({
  today: readClock().today,
}));

export function useToday(): Day {
  return useCalendar(({ today }) => today);
}

/** Brings "today" and the quotes' statuses up to the clock. */
export async function catchUpWithClock(): Promise<void> {
  const moment = readClock();
  useCalendar.setState({ today: moment.today });
  if (await expireQuotes(moment)) {
    markStale(['quotes']);
  }
}

/** Catches up on return to the foreground and at local midnight. */
export function useClockWatch(): void {
  useEffect(() => {
    const catchUp = (): Promise<void> =>
      catchUpWithClock().catch(reportFailedWrite);
    let timer: ReturnType<typeof setTimeout>;
    const watch = (): void => {
      if (readClock().today !== useCalendar.getState().today) {
        void catchUp();
      }
      timer = setTimeout(
        watch,
        Math.min(millisecondsUntilMidnight(), LONGEST_WAIT_MS),
      );
    };
    watch();
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && catchUp(),
    );
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, []);
}
