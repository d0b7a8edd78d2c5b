import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';

type Props = { name: string; onPress: () => void };

/** Floats over a list, which leaves room for it below the last row. */
export default function AddButton({ name, onPress }: Props): ReactElement {
  return (
    <Tappable aria-label={name} onPress={onPress} style={styles.button}>
      <Icon name="plus" size={26} color={theme.colors.onAccent} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: theme.space.lg,
    bottom: theme.space.lg,
    width: 52,
    height: 52,
    alignItems: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
    boxShadow: theme.shadow,
  },
});
