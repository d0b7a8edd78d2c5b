import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';

type Props = {
  children: ReactNode;
  /** Pushes the children to the two ends. */
  spread?: boolean;
};

/** A row that wraps, so that long text and large figures are never clipped. */
export default function Inline({ children, spread }: Props): ReactElement {
  return <View style={[styles.row, spread && styles.spread]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    alignItems: 'center',
    columnGap: theme.space.sm,
    rowGap: theme.space.xs,
  },
  spread: { justifyContent: 'space-between' },
});
