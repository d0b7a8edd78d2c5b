import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../device/textSize';
import { theme, type Tone } from '../../theme';
import Typography from './Typography';

type Props = { label: string; value: string; tone?: Tone };

/** A label column and its value, for detail screens. */
export default function Fact({ label, value, tone }: Props): ReactElement {
  const fontScale = useFontScale();
  return (
    <View accessible style={styles.row}>
      <Typography variant="label" style={{ width: 100 * fontScale }}>
        {label}
      </Typography>
      <Typography
        selectable
        tone={tone}
        style={[styles.value, { flexBasis: 120 * fontScale }]}
      >
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.space.md,
  },
  value: { flexGrow: 1, minWidth: 0 },
});
