import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import Icon, { type IconName } from './Icon';
import Typography from './Typography';

type Props = {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
};

/** A tinted box of text, with any actions beneath. */
export default function Notice({
  text,
  tone = 'neutral',
  icon,
  children,
}: Props): ReactElement {
  const { fill, text: color } = theme.tones[tone];
  return (
    <View style={[styles.box, { backgroundColor: fill }]}>
      <View style={styles.row}>
        {icon && <Icon name={icon} color={color} />}
        <Typography tone={tone}>{text}</Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: theme.space.md,
    padding: theme.space.md,
    borderRadius: theme.radius.row,
  },
  row: { flexDirection: 'row', gap: theme.space.sm },
});
