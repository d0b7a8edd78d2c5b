import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../theme';

export default function Divider(): ReactElement {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: theme.colors.divider },
});
