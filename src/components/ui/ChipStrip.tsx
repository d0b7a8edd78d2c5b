import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { theme } from '../../theme';

type Props = {
  name: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
};

/** Chips that scroll sideways, out to the edges of a parent with 16 of padding. */
export default function ChipStrip({
  name,
  role = 'group',
  children,
}: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={name}
      keyboardShouldPersistTaps="handled"
      // A mouse has no other way to reach the last chips.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.space.lg },
  chips: { gap: theme.space.sm, paddingHorizontal: theme.space.lg },
});
