import { useCallback, type ReactElement } from 'react';
import ForecastRow from '../../components/Forecast/ForecastRow';
import AddButton from '../../components/ui/AddButton';
import EmptyState from '../../components/ui/EmptyState';
import FilterChips from '../../components/ui/FilterChips';
import IconButton from '../../components/ui/IconButton';
import ListTools from '../../components/ui/ListTools';
import NoMatches from '../../components/ui/NoMatches';
import RecordList from '../../components/ui/RecordList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import {
  useForecastDeletion,
  useForecastList,
  useForecastTallies,
} from '../../hooks/forecasts';
import { clearFilter, useForecastFilter } from '../../hooks/viewChoices';
import type { Forecast, ForecastView } from '../../types/forecasts';
import type { ScreenProps } from '../../types/navigation';

const VIEWS: { value: ForecastView; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'late', label: 'Late' },
  { value: 'due', label: 'Needs a check-in' },
];

export default function ForecastHistory({
  navigation,
}: ScreenProps<'ForecastHistory'>): ReactElement {
  const filter = useForecastFilter();
  const list = useForecastList(filter);
  const tallies = useForecastTallies(filter.search);
  const askToDelete = useForecastDeletion();

  const open = useCallback(
    (goalId: string) => navigation.navigate('ForecastDetail', { goalId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: Forecast }) => (
      <ForecastRow forecast={item} onOpen={open} onDelete={askToDelete} />
    ),
    [askToDelete, open],
  );

  const startForecast = (): void => navigation.navigate('Forecaster');
  const isFiltered = filter.search !== '' || filter.view !== 'all';
  const hasAny = isFiltered || Boolean(list.items?.length);

  return (
    <Screen
      title="Forecast history"
      action={
        hasAny && (
          <IconButton
            icon="share-variant"
            name="Share report"
            onPress={() => navigation.navigate('ReportGoals')}
          />
        )
      }
    >
      <ListTools>
        <SearchField
          name="Search forecasts"
          value={filter.search}
          onChange={search => useForecastFilter.setState({ search })}
        />
        <FilterChips
          name="Show"
          options={VIEWS.map(({ value, label }) => ({
            value,
            label: tallies ? `${label} ${tallies[value]}` : label,
          }))}
          value={filter.view}
          onChange={view => useForecastFilter.setState({ view })}
        />
      </ListTools>
      <RecordList
        list={list}
        renderItem={renderItem}
        empty={
          isFiltered ? (
            <NoMatches
              plural="forecasts"
              onShowAll={() => clearFilter(useForecastFilter)}
            />
          ) : (
            <EmptyState
              icon="flag-checkered"
              title="No saved forecasts"
              hint="See whether a goal will land by its target date, then follow it week by week."
              action={{ label: 'New forecast', onPress: startForecast }}
            />
          )
        }
      />
      {hasAny && <AddButton name="New forecast" onPress={startForecast} />}
    </Screen>
  );
}
