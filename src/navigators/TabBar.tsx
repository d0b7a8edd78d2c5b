import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Icon, { type IconName } from '../components/ui/Icon';
import Tappable from '../components/ui/Tappable';
import Typography from '../components/ui/Typography';
import { theme } from '../theme';
import type { TabName } from '../types/navigation';

const TABS: Record<TabName, { label: string; icon: IconName }> = {
  MomentumTab: { label: 'Momentum', icon: 'view-dashboard' },
  ProgramsTab: { label: 'Programs', icon: 'book-open-variant' },
  QuotesTab: { label: 'Quotes', icon: 'file-document' },
  ForecastTab: { label: 'Forecast', icon: 'flag-checkered' },
  CompanyTab: { label: 'Company', icon: 'office-building' },
};

// VoiceOver has no trait for a tab, and would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { label, icon } = TABS[name as TabName];
          const isActive = index === state.index;
          const color = isActive ? theme.colors.accent : theme.colors.muted;
          const open = (): void => {
            // On the active tab, its stack answers this by returning to its first screen.
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!isActive) {
              navigation.navigate(name);
            }
          };
          return (
            <Tappable
              key={key}
              role={TAB_ROLE}
              aria-selected={isActive}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={icon} size={24} color={color} />
              <Typography
                variant="tabLabel"
                numberOfLines={1}

                style={[{ color }, isActive && styles.activeLabel]}
              >
                {label}
              </Typography>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: theme.colors.track,
    backgroundColor: theme.colors.surface,
  },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.columnWidth,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: 62 },
  activeLabel: { fontFamily: theme.fonts.contentStrong },
});
