import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import Button from './Button';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Typography from './Typography';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
};

export default function EmptyState({
  icon,
  title,
  hint,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} />
      <Typography variant="subtitle" level={2} style={styles.centred}>
        {title}
      </Typography>
      {hint !== undefined && (
        <Typography variant="secondary" style={styles.centred}>
          {hint}
        </Typography>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.xl,
    paddingVertical: 40,
  },
  centred: { textAlign: 'center' },
  action: { maxWidth: '100%', paddingHorizontal: theme.space.xl },
});
