import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Tone } from '../../theme';
import Icon, { type IconName } from './Icon';
import Typography from './Typography';

type Props = { icon: IconName; text: string; tone?: Tone };

/** A line of metadata, such as a date after a calendar icon. */
export default function IconText({
  icon,
  text,
  tone = 'neutral',
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={theme.tones[tone].text} />
      <Typography variant="meta" tone={tone}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: theme.space.xs,
  },
});
