import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import type { ChoiceProps } from './choices';
import EmptyState from './EmptyState';
import FilterChips from './FilterChips';
import RecordList, { type RecordListProps } from './RecordList';
import SearchField from './SearchField';

type Props<Item, Filter> = RecordListProps<Item> & {
  /** What it lists, as in "Search quotes". */
  plural: string;
  search: string;
  onSearch: (search: string) => void;
  /** The first option shows everything. */
  chips?: ChoiceProps<Filter>;
};

/** A list under its search field and chips. `empty` is for when nothing is stored. */
export default function SearchableList<Item, Filter extends string>({
  plural,
  search,
  onSearch,
  chips,
  empty,
  ...list
}: Props<Item, Filter>): ReactElement {
  const everything = chips?.options[0]?.value;

  function showAll(): void {
    onSearch('');
    if (everything) {
      chips.onChange(everything);
    }
  }

  const noMatches = (
    <EmptyState
      icon="magnify"
      title={`No matching ${plural}`}
      hint={chips ? 'Try other words or another filter.' : 'Try other words.'}
      action={{ label: 'Show all', onPress: showAll }}
    />
  );
  return (
    <>
      <View style={styles.tools}>
        <SearchField
          name={`Search ${plural}`}
          value={search}
          onChange={onSearch}
        />
        {chips && <FilterChips {...chips} />}
      </View>
      <RecordList
        {...list}
        empty={search === '' && chips?.value === everything ? empty : noMatches}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    gap: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    paddingBottom: theme.space.xs,
  },
});
