import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/announcements';
import Typography from './Typography';

export type LabelledProps = { label: string; hint?: string; error?: string };

/** A field's label above it, and its error or hint beneath. */
export default function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Typography variant="label" aria-hidden>
        {label}
      </Typography>
      {children}
      {error ? (
        <Typography variant="secondary" tone="bad" role="alert">
          {error}
        </Typography>
      ) : (
        hint !== undefined && <Typography variant="meta">{hint}</Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
