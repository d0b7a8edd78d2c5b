import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { theme } from '../../theme';

type Props = { children: ReactNode; minWidth?: number };

/** Equal columns for buttons, short fields or tiles. They stack when the text is too large to share a row. */
export default function Columns({
  children,
  minWidth = 112,
}: Props): ReactElement {
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.column, { flexBasis }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
