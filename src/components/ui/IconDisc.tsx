import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import Icon, { type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone };

export default function IconDisc({
  icon,
  tone = 'neutral',
}: Props): ReactElement {
  const { fill, text } = theme.tones[tone];
  return (
    <View style={[styles.disc, { backgroundColor: fill }]}>
      <Icon name={icon} size={28} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
  },
});
