import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { theme } from '../../theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Typography from './Typography';

const { colors } = theme;

const LOOKS = {
  primary: {
    color: colors.onAccent,
    backgroundColor: colors.accent,
    borderColor: colors.accent,
  },
  outline: {
    color: colors.accent,
    backgroundColor: colors.surface,
    borderColor: colors.handle,
  },
  cancel: {
    color: colors.body,
    backgroundColor: colors.border,
    borderColor: colors.border,
  },
  danger: {
    color: colors.onAccent,
    backgroundColor: colors.destructive,
    borderColor: colors.destructive,
  },
  dangerOutline: {
    color: theme.tones.bad.text,
    backgroundColor: colors.surface,
    borderColor: colors.handle,
  },
  link: {
    color: colors.accent,
    backgroundColor: 'transparent',
    borderColor: 'transparent',
  },
};

type Props = {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** The accessible name, where the label alone is not enough. It should contain the label. */
  name?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  name,
  isBusy,
  isDisabled,
  style,
}: Props): ReactElement {
  const { color, ...box } = LOOKS[look];
  return (
    <Tappable
      onPress={onPress}
      aria-label={name ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      style={[styles.button, box, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} size="small" aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} size={18} />
      )}
      <Typography variant="rowTitle" style={[styles.label, { color }]}>
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.control,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
