import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import Section, { type SectionProps } from './Section';

/** A bordered part of a form or a detail screen. */
export default function Group({
  caption,
  children,
}: SectionProps): ReactElement {
  return (
    <Section caption={caption}>
      <View style={styles.box}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: theme.space.md,
    padding: theme.space.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.group,
    backgroundColor: theme.colors.surface,
  },
});
