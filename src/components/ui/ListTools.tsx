import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';

/** The search field and chips pinned above a list. */
export default function ListTools({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.tools}>{children}</View>;
}

const styles = StyleSheet.create({
  tools: {
    gap: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    paddingBottom: theme.space.xs,
  },
});
