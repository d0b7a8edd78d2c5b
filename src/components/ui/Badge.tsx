import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import Typography from './Typography';

type Props = { label: string; tone: Tone };

export default function Badge({ label, tone }: Props): ReactElement {
  const { fill, text } = theme.tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <Typography variant="badge" tone={tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: theme.radius.pill },
});
