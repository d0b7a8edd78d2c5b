import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { formatNumber } from '../../rules/decimals';
import { theme } from '../../theme';
import Icon, { type IconName } from '../ui/Icon';
import Tappable from '../ui/Tappable';
import Typography from '../ui/Typography';

type Props = {
  label: string;
  icon: IconName;
  count: number | undefined;
  onPress: () => void;
};

export default function CountTile({
  label,
  icon,
  count,
  onPress,
}: Props): ReactElement {
  const figure = count === undefined ? '–' : formatNumber(count, deviceMarks);
  return (
    <Tappable
      aria-label={`${label}: ${figure}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.top}>
        <Typography variant="display">{figure}</Typography>
        <Icon name={icon} color={theme.colors.muted} />
      </View>
      <Typography variant="secondary">{label}</Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: 14,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
