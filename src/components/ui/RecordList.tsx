import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { PagedList } from '../../hooks/reads';
import { theme } from '../../theme';
import SlowRead from '../skeletons/SlowRead';

export type RecordListProps<Item> = {
  list: PagedList<Item, unknown>;
  /** Keep its identity between renders, or every row renders again. */
  renderItem: (row: { item: Item }) => ReactElement;
  /** Scrolls away with the rows. Keep its identity too. */
  header?: ReactElement;
  empty: ReactElement;
};

const NOT_ANCHORED = { disabled: true };
// A browser takes any scroll for a drag, even the one back to the top while typing.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

/** Pages in as it scrolls, and recycles its rows. */
export default function RecordList<Item>({
  list: { items, identity, loadMore },
  renderItem,
  header,
  empty,
}: RecordListProps<Item>): ReactElement {
  const flashList = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    flashList.current?.scrollToOffset({ offset: 0, animated: false });
  }, [identity]);

  const inPlaceOfRows = items?.length === 0 ? empty : null;
  // The list measures itself on every render, which a keystroke above it should not cause.
  const rows = useMemo(
    () => (
      <FlashList
        ref={flashList}
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={inPlaceOfRows}
        ItemSeparatorComponent={Gap}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={NOT_ANCHORED}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_KEYBOARD}
        contentContainerStyle={styles.content}
      />
    ),
    [header, inPlaceOfRows, items, loadMore, renderItem],
  );
  // A screen's first frame does not wait for its rows.
  return useDeferredValue(items !== undefined) ? rows : <SlowRead />;
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the add button.
  content: {
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.xs,
    paddingBottom: 84,
  },
  gap: { height: theme.space.md },
});
