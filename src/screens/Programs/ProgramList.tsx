import { useCallback, type ReactElement } from 'react';
import ProgramRow from '../../components/Programs/ProgramRow';
import AddButton from '../../components/ui/AddButton';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import SearchableList from '../../components/ui/SearchableList';
import { CATEGORY_OPTIONS } from '../../constants/labels';
import { useProgramList } from '../../hooks/programs';
import { useProgramFilter } from '../../hooks/viewChoices';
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

  return (
    <Screen title="Programs">
      <SearchableList
        plural="programs"
        search={filter.search}
        onSearch={search => useProgramFilter.setState({ search })}
        chips={{
          name: 'Category',
          options: CATEGORIES,
          value: filter.category,
          onChange: category => useProgramFilter.setState({ category }),
        }}
        list={list}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="book-open-variant"
            title="No programs yet"
            hint="Add what you offer, and start quotes from it."
            action={{ label: 'Add program', onPress: create }}
          />
        }
      />
      <AddButton name="New program" onPress={create} />
    </Screen>
  );
}
