import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../device/textSize';
import { theme } from '../../theme';
import Typography from '../ui/Typography';

export type MarkedRowProps = {
  /** In the disc: initials, a year or a step's number. */
  mark: string;
  title?: string;
  subtitle?: string;
  text?: string;
};

export default function MarkedRow({
  mark,
  title,
  subtitle,
  text,
}: MarkedRowProps): ReactElement {
  const side = theme.target * useFontScale();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.disc, { width: side, height: side }]}>
        <Typography variant="label" tone="indigo">
          {mark}
        </Typography>
      </View>
      <View style={styles.words}>
        {title !== undefined && (
          <Typography variant="rowTitle">{title}</Typography>
        )}
        {subtitle !== undefined && (
          <Typography variant="secondary">{subtitle}</Typography>
        )}
        {text !== undefined && <Typography>{text}</Typography>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.space.md },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.tones.indigo.fill,
  },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
});
