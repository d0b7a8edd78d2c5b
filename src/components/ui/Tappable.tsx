import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { theme } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Under every control: a role, a thumb-sized target and a pressed look. */
export default function Tappable({
  style,
  onPress,
  role = 'button',
  ...pressable
}: Props): ReactElement {
  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressable.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: theme.target,
    minWidth: theme.target,
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.6 },
});
