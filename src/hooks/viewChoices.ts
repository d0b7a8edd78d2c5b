import { create, type StoreApi } from 'zustand';
import type { ForecastFilter } from '../types/forecasts';
import type { ChartPeriod, ChartView } from '../types/momentum';
import type { ProgramFilter } from '../types/programs';
import type { QuoteFilter } from '../types/quotes';

export const useQuoteFilter = create<QuoteFilter>(() => ({
  search: '',
  view: 'all',
}));

export const useProgramFilter = create<ProgramFilter>(() => ({
  search: '',
  category: 'all',
}));

export const useForecastFilter = create<ForecastFilter>(() => ({
  search: '',
  view: 'all',
}));

export const useChartChoice = create<{ view: ChartView; period: ChartPeriod }>(
  () => ({ view: 'goals', period: 30 }),
);

export function clearFilter<Filter>(store: StoreApi<Filter>): void {
  store.setState(store.getInitialState());
}

/** A typed search is the user's text too, and goes when their data does. */
export function clearListFilters(): void {
  clearFilter(useQuoteFilter);
  clearFilter(useProgramFilter);
  clearFilter(useForecastFilter);
}
