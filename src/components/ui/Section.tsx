import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import Typography from './Typography';

export type SectionProps = { caption?: string; children: ReactNode };

/** A caption over rows that have borders of their own. */
export default function Section({
  caption,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {caption !== undefined && (
        <Typography variant="caption" level={2}>
          {caption}
        </Typography>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: theme.space.sm } });
