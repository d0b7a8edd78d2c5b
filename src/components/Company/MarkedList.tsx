import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { theme } from '../../theme';
import Group from '../ui/Group';
import Typography from '../ui/Typography';

type Entry = {
  /** In the disc: a year, initials or a step's number. */
  mark: string;
  title?: string;
  subtitle?: string;
  text: string;
};

type Props = { caption: string; entries: Entry[] };

export default function MarkedList({
  caption,
  entries,
}: Props): ReactElement | null {
  const side = theme.target * useWindowDimensions().fontScale;
  if (entries.length === 0) {
    return null;
  }
  return (
    <Group caption={caption}>
      {entries.map(({ mark, title, subtitle, text }, index) => (
        <View
          key={index}
          accessible
          style={[styles.entry, index > 0 && styles.later]}
        >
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
            <Typography>{text}</Typography>
          </View>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: theme.space.md },
  later: {
    paddingTop: theme.space.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.tones.indigo.fill,
  },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
});
