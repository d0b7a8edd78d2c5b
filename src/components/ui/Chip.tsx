import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import Tappable from './Tappable';
import Typography from './Typography';

type Props = {
  label: string;
  onPress: () => void;
  name?: string;
  /** Given only when the chip is one of a choice; otherwise it is a button. */
  isSelected?: boolean;
};

export default function Chip({
  label,
  onPress,
  name,
  isSelected,
}: Props): ReactElement {
  return (
    <Tappable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={name ?? label}
      onPress={onPress}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Typography
          variant="label"
          numberOfLines={1}
          style={isSelected && styles.selectedLabel}
        >
          {label}
        </Typography>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: 280,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.track,
  },
  selected: { backgroundColor: theme.colors.accent },
  selectedLabel: { color: theme.colors.onAccent },
});
