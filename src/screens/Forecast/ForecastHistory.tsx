import { useCallback, type ReactElement } from 'react';
import ForecastRow from '../../components/Forecast/ForecastRow';
import AddButton from '../../components/ui/AddButton';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import SearchableList from '../../components/ui/SearchableList';
import {
  preloadGoal,
  useForecastDeletion,
  useForecastList,
} from '../../hooks/forecasts';
import { useForecastFilter } from '../../hooks/viewChoices';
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
  const { tallies } = list;
  const options = VIEWS.map(({ value, label }) => ({
    value,
    label: tallies ? `${label} ${tallies[value]}` : label,
  }));
  const askToDelete = useForecastDeletion();

  const open = useCallback(
    async (goalId: string) => {
      await preloadGoal(goalId);
      navigation.navigate('ForecastDetail', { goalId });
    },
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: Forecast }) => (
      <ForecastRow forecast={item} onOpen={open} onDelete={askToDelete} />
    ),
    [askToDelete, open],
  );

  const startForecast = (): void => navigation.navigate('Forecaster');
  const hasAny =
    filter.search !== '' ||
    filter.view !== 'all' ||
    Boolean(list.items?.length);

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
      <SearchableList
        plural="forecasts"
        search={filter.search}
        onSearch={search => useForecastFilter.setState({ search })}
        chips={{
          name: 'Show',
          options,
          value: filter.view,
          onChange: view => useForecastFilter.setState({ view }),
        }}
        list={list}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="flag-checkered"
            title="No saved forecasts"
            hint="See whether a goal will land by its target date, then follow it week by week."
            action={{ label: 'New forecast', onPress: startForecast }}
          />
        }
      />
      {hasAny && <AddButton name="New forecast" onPress={startForecast} />}
    </Screen>
  );
}
