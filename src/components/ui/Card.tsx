import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import Divider from './Divider';
import Inline from './Inline';
import Typography from './Typography';

type Props = { title: string; aside?: ReactNode; children: ReactNode };

/** A dashboard card: a title over a divider. */
export default function Card({ title, aside, children }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <Inline spread>
        <Typography variant="rowTitle" level={2}>
          {title}
        </Typography>
        {aside}
      </Inline>
      <Divider />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.md,
    padding: theme.space.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
});
