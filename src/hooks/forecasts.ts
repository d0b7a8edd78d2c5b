import { useCallback, useRef } from 'react';
import {
  listForecasts,
  listForecastsLateFirst,
  tallyForecasts,
  type ForecastTallies,
} from '../api/forecastLists';
import {
  checkIn,
  deleteForecast,
  getForecast,
  getForecasts,
  saveForecast,
  undoCheckIn,
  type CheckInKey,
} from '../api/forecasts';
import { formatDay } from '../rules/days';
import type {
  CheckInInput,
  Forecast,
  ForecastFilter,
  Goal,
  GoalInput,
} from '../types/forecasts';
import type { Day } from '../types/time';
import { confirm, openSheet } from './openSheet';
import { preload, usePagedList, useRead, type PagedList } from './reads';
import { useToday } from './today';
import { useWrite, type Write } from './writes';

function goalKey(goalId: string): ['forecasts', 'one', string] {
  return ['forecasts', 'one', goalId];
}

export function useForecastList(
  filter: ForecastFilter,
): PagedList<Forecast, ForecastTallies> {
  const today = useToday();
  return usePagedList(
    ['forecasts', 'list', filter, today],
    page => listForecasts(filter, today, page),
    {
      key: ['forecasts', 'tallies', filter.search, today],
      read: () => tallyForecasts(filter.search, today),
    },
  );
}

export function useForecastsLateFirst(search: string): PagedList<Forecast> {
  return usePagedList(['forecasts', 'lateFirst', search], page =>
    listForecastsLateFirst(search, page),
  );
}

export async function previewReport(goalIds: string[]): Promise<void> {
  await openSheet('share-report', { goals: await getForecasts(goalIds) });
}

export function preloadGoal(goalId: string): Promise<void> {
  return preload(goalKey(goalId), () => getForecast(goalId));
}

export function useGoal(goalId: string): Goal | null | undefined {
  return useRead(goalKey(goalId), () => getForecast(goalId));
}

/** `shownOn` is the day of the result on screen, which saving brings up to date. */
export function useSaveForecast(
  id: string,
  shownOn: Day | undefined,
): Write<GoalInput, Goal> {
  return useWrite({
    write: (input, moment) => saveForecast(id, input, moment),
    stale: ['forecasts'],
    cacheAs: () => goalKey(id),
    done: ({ calculatedOn }) => ({
      kind: 'success',
      title: 'Forecast saved',
      description:
        calculatedOn === shownOn
          ? undefined
          : 'The day has changed, so it was calculated again.',
    }),
  });
}

export function useCheckIn(key: CheckInKey): Write<CheckInInput, Goal> {
  return useWrite({
    write: (input, moment) => checkIn(key, input, moment),
    stale: ['forecasts'],
    cacheAs: () => goalKey(key.goalId),
    done: 'Check-in saved',
  });
}

/** Returns a function that asks first. */
export function useCheckInUndoing(): (
  latest: Forecast,
  previous: Forecast,
) => Promise<void> {
  const undoing = useWrite({
    write: undoCheckIn,
    stale: ['forecasts'],
    deletes: true,
    done: 'Check-in undone',
  });
  return async (latest, previous) => {
    if (
      await confirm({
        icon: 'undo',
        title: 'Undo the last check-in?',
        message: `The figures of ${formatDay(latest.calculatedOn)} are removed, and the previous ones, from ${formatDay(previous.calculatedOn)}, come back.`,
        confirmLabel: 'Undo',
      })
    ) {
      undoing.run(latest);
    }
  };
}

/** Returns a function that asks first. It keeps its identity, so that list rows need not render again. */
export function useForecastDeletion(): (
  forecast: Forecast,
  onDeleted?: () => void,
) => Promise<void> {
  const deletion = useRef(
    useWrite({
      write: deleteForecast,
      stale: ['forecasts'],
      deletes: true,
      done: 'Forecast deleted',
    }),
  );
  return useCallback(async ({ goalId, title }, onDeleted) => {
    if (
      await confirm({
        title: 'Delete this forecast?',
        message: `“${title}” and its log of check-ins will be deleted. This cannot be undone.`,
      })
    ) {
      deletion.current.run(goalId, onDeleted);
    }
  }, []);
}
