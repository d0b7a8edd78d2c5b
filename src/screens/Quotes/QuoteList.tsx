import { useCallback, type ReactElement } from 'react';
import QuoteListHeader from '../../components/Quotes/QuoteListHeader';
import QuoteRow from '../../components/Quotes/QuoteRow';
import AddButton from '../../components/ui/AddButton';
import EmptyState from '../../components/ui/EmptyState';
import FilterChips from '../../components/ui/FilterChips';
import ListTools from '../../components/ui/ListTools';
import NoMatches from '../../components/ui/NoMatches';
import RecordList from '../../components/ui/RecordList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { STATUS_LABELS } from '../../constants/labels';
import {
  preloadQuote,
  useQuoteList,
  useQuoteTallies,
} from '../../hooks/quotes';
import { clearFilter, useQuoteFilter } from '../../hooks/viewChoices';
import type { ScreenProps } from '../../types/navigation';
import {
  QUOTE_STATUSES,
  type QuoteSummary,
  type QuoteView,
} from '../../types/quotes';

const STATUS_VIEWS = QUOTE_STATUSES.map(value => ({
  value,
  label: STATUS_LABELS[value].label,
}));

export default function QuoteList({
  navigation,
}: ScreenProps<'QuoteList'>): ReactElement {
  const filter = useQuoteFilter();
  const list = useQuoteList(filter);
  const tallies = useQuoteTallies(filter.search);
  const show = (view: QuoteView): void => useQuoteFilter.setState({ view });

  const open = useCallback(
    async (quoteId: string) => {
      await preloadQuote(quoteId);
      navigation.navigate('QuoteDetail', { quoteId });
    },
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: QuoteSummary }) => (
      <QuoteRow quote={item} onOpen={open} />
    ),
    [open],
  );

  const views: { value: QuoteView; label: string }[] = [
    { value: 'all', label: 'All' },
    ...(filter.view === 'lapsing'
      ? [{ value: filter.view, label: 'Expiring' }]
      : []),
    ...STATUS_VIEWS,
  ];
  const options = views.map(({ value, label }) => ({
    value,
    label: tallies ? `${label} ${tallies[value]?.count ?? 0}` : label,
  }));
  const isFiltered = filter.search !== '' || filter.view !== 'all';

  return (
    <Screen title="Quotes">
      <ListTools>
        <SearchField
          name="Search quotes"
          value={filter.search}
          onChange={search => useQuoteFilter.setState({ search })}
        />
        <FilterChips
          name="Status"
          options={options}
          value={filter.view}
          onChange={show}
        />
      </ListTools>
      <RecordList
        list={list}
        renderItem={renderItem}
        header={
          <QuoteListHeader
            tallies={tallies ?? {}}
            view={filter.view}
            onShowLapsing={() => show('lapsing')}
          />
        }
        empty={
          isFiltered ? (
            <NoMatches
              plural="quotes"
              onShowAll={() => clearFilter(useQuoteFilter)}
            />
          ) : (
            <EmptyState
              icon="file-document-outline"
              title="No quotes. Create one or start from a program."
              action={{
                label: 'Browse programs',
                onPress: () => navigation.navigate('ProgramsTab'),
              }}
            />
          )
        }
      />
      <AddButton
        name="New quote"
        onPress={() => navigation.navigate('QuoteEdit', {})}
      />
    </Screen>
  );
}
