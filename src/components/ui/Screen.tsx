import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../theme';
import IconButton from './IconButton';
import Typography from './Typography';

export type ScreenFrame = {
  title: string;
  /** A control at the header's right. */
  action?: ReactNode;
  /** A grey page, for white cards. */
  isDashboard?: boolean;
};

/** The header, and a column that stays readable on tablets. Every pushed screen gets Back. */
export default function Screen({
  title,
  action,
  isDashboard,
  children,
}: ScreenFrame & { children?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(({ routes }) => routes[0]?.key !== key);
  const { top, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, isDashboard && styles.dashboard]}>
      <View style={[styles.header, sides, { paddingTop: top }]}>
        <View style={[styles.column, styles.bar]}>
          <View style={styles.side}>
            {isPushed && (
              <IconButton
                icon="chevron-left"
                name="Back"
                onPress={navigation.goBack}
              />
            )}
          </View>
          <Typography
            variant={isPushed ? 'title' : 'tabTitle'}
            level={1}
            style={styles.title}
          >
            {title}
          </Typography>
          <View style={[styles.side, styles.end]}>{action}</View>
        </View>
      </View>
      <View style={[styles.fill, sides]}>
        <View style={[styles.column, styles.fill]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.surface },
  dashboard: { backgroundColor: theme.colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: theme.columnWidth, alignSelf: 'center' },
  header: { backgroundColor: theme.colors.surface },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: theme.space.xs,
  },
  side: {
    flexGrow: 1,
    minWidth: 62,
    flexDirection: 'row',
  },
  end: { justifyContent: 'flex-end' },
  title: { textAlign: 'center' },
});
