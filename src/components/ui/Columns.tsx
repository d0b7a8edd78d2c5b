import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFontScale } from '../../device/textSize';
import { theme } from '../../theme';

type Props = {
  children: ReactNode;
  minWidth?: number;
  /** Each column's share of the row, where they are not equal. */
  shares?: number[];
};

/** Columns for buttons, short fields or tiles. They stack when the text is too large to share a row. */
export default function Columns({
  children,
  minWidth = 112,
  shares,
}: Props): ReactElement {
  const width = minWidth * useFontScale();
  const sized = (share: number): ViewStyle => ({
    flexGrow: share,
    flexBasis: share * width,
  });
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View
            key={child.key}
            style={[styles.column, sized(shares?.[index] ?? 1)]}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
  column: { flexShrink: 1 },
});
