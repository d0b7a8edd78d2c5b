import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { copyText } from '../../hooks/handoffs';
import { theme } from '../../theme';
import IconButton from '../ui/IconButton';
import Typography from '../ui/Typography';

type Props = { label: string; value: string };

/** A contact detail that can be copied, whether or not an app will take it. */
export default function CopyableFact({ label, value }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible style={styles.words}>
        <Typography variant="label">{label}</Typography>
        <Typography selectable>{value}</Typography>
      </View>
      <IconButton
        icon="content-copy"
        name={`Copy ${label.toLowerCase()}`}
        onPress={() => copyText(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The icon lines up with the group's edge, and its target reaches into the padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -theme.space.md,
    marginVertical: -theme.space.xs,
  },
  words: { flex: 1 },
});
