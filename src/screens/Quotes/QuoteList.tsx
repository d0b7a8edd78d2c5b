import { useCallback, useMemo, type ReactElement } from 'react';
import QuoteListHeader from '../../components/Quotes/QuoteListHeader';
import QuoteRow from '../../components/Quotes/QuoteRow';
import AddButton from '../../components/ui/AddButton';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import SearchableList from '../../components/ui/SearchableList';
import { STATUS_LABELS } from '../../constants/labels';
import { preloadQuote, useQuoteList } from '../../hooks/quotes';
import { useQuoteFilter } from '../../hooks/viewChoices';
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

function show(view: QuoteView): void {
  useQuoteFilter.setState({ view });
}

export default function QuoteList({
  navigation,
}: ScreenProps<'QuoteList'>): ReactElement {
  const filter = useQuoteFilter();
  const list = useQuoteList(filter);
  const { tallies } = list;
  const header = useMemo(
    () => (
      <QuoteListHeader
        tallies={tallies ?? {}}
        view={filter.view}
        onShowLapsing={() => show('lapsing')}
      />
    ),
    [filter.view, tallies],
  );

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

  return (
    <Screen title="Quotes">
      <SearchableList
        plural="quotes"
        search={filter.search}
        onSearch={search => useQuoteFilter.setState({ search })}
        chips={{ name: 'Status', options, value: filter.view, onChange: show }}
        header={header}
        list={list}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="file-document-outline"
            title="No quotes. Create one or start from a program."
            action={{
              label: 'Browse programs',
              onPress: () => navigation.navigate('ProgramsTab'),
            }}
          />
        }
      />
      <AddButton
        name="New quote"
        onPress={() => navigation.navigate('QuoteEdit', {})}
      />
    </Screen>
  );
}
