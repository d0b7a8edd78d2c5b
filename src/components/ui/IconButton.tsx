import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

type Props = {
  icon: IconName;
  name: string;
  onPress: () => void;
  isDisabled?: boolean;
};

export default function IconButton({
  icon,
  name,
  onPress,
  isDisabled,
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={name}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon
        name={icon}
        size={22}
        color={isDisabled ? theme.colors.fieldEdge : theme.colors.body}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
