import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArrivalGuard } from '../../hooks/arrival';
import { theme } from '../../theme';

/** A screen's main actions, pinned under its scrolling content. */
export default function Footer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={[styles.footer, useArrivalGuard()]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
});
