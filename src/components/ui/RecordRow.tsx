import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import Tappable from './Tappable';

type Props = {
  onPress: () => void;
  /** Their text is the row's accessible name. */
  children: ReactNode;
  /** A control of its own at the row's end. */
  action?: ReactNode;
};

export default function RecordRow({
  onPress,
  children,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.card}>
      <Tappable onPress={onPress} style={styles.content}>
        {children}
      </Tappable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.tint,
  },
  content: {
    flex: 1,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: theme.space.md,
  },
});
