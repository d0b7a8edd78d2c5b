import { useCallback, type ReactElement } from 'react';
import ProgramRow from '../../components/Programs/ProgramRow';
import AddButton from '../../components/ui/AddButton';
import EmptyState from '../../components/ui/EmptyState';
import FilterChips from '../../components/ui/FilterChips';
import ListTools from '../../components/ui/ListTools';
import NoMatches from '../../components/ui/NoMatches';
import RecordList from '../../components/ui/RecordList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { CATEGORY_OPTIONS } from '../../constants/labels';
import { useProgramList } from '../../hooks/programs';
import { clearFilter, useProgramFilter } from '../../hooks/viewChoices';
import type { ScreenProps } from '../../types/navigation';
import type { Program } from '../../types/programs';

const CATEGORIES = [
  { value: 'all', label: 'All' } as const,
  ...CATEGORY_OPTIONS,
];

export default function ProgramList({
  navigation,
}: ScreenProps<'ProgramList'>): ReactElement {
  const filter = useProgramFilter();
  const list = useProgramList(filter);
  const create = (): void => navigation.navigate('ProgramEdit', {});
  const open = useCallback(
    (programId: string) => navigation.navigate('ProgramDetail', { programId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: Program }) => (
      <ProgramRow program={item} onOpen={open} />
    ),
    [open],
  );
  const isFiltered = filter.search !== '' || filter.category !== 'all';

  return (
    <Screen title="Programs">
      <ListTools>
        <SearchField
          name="Search programs"
          value={filter.search}
          onChange={search => useProgramFilter.setState({ search })}
        />
        <FilterChips
          name="Category"
          options={CATEGORIES}
          value={filter.category}
          onChange={category => useProgramFilter.setState({ category })}
        />
      </ListTools>
      <RecordList
        list={list}
        renderItem={renderItem}
        empty={
          isFiltered ? (
            <NoMatches
              plural="programs"
              onShowAll={() => clearFilter(useProgramFilter)}
            />
          ) : (
            <EmptyState
              icon="book-open-variant"
              title="No programs yet"
              hint="Add what you offer, and start quotes from it."
              action={{ label: 'Add program', onPress: create }}
            />
          )
        }
      />
      <AddButton name="New program" onPress={create} />
    </Screen>
  );
}
