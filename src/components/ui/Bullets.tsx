import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';
import Icon from './Icon';
import Typography from './Typography';

type Props = { items: string[] };

export default function Bullets({ items }: Props): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Icon name="check" size={18} />
          <Typography>{item}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: theme.space.sm },
  item: { flexDirection: 'row', gap: theme.space.sm },
});
