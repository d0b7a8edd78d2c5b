import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Coverable from '../components/ui/Coverable';
import { useOpenSheets } from '../hooks/openSheet';
import { useWorkspace } from '../hooks/workspace';
import type { Tabs } from '../types/navigation';
import {
  CompanyStack,
  ForecastStack,
  MomentumStack,
  ProgramsStack,
  QuotesStack,
} from './stacks';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<Tabs>();

const SCREEN_OPTIONS = { headerShown: false };

function tabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function FiveTabs(): ReactElement {
  const edition = useWorkspace(workspace => workspace.edition);
  return (
    <Tab.Navigator
      backBehavior="history"
      detachInactiveScreens
      screenOptions={SCREEN_OPTIONS}
      tabBar={tabBar}
    >
      <Tab.Screen name="MomentumTab" component={MomentumStack} />
      {/* When all data is replaced, from Settings, the other tabs start over. */}
      <Tab.Group navigationKey={String(edition)}>
        <Tab.Screen name="ProgramsTab" component={ProgramsStack} />
        <Tab.Screen name="QuotesTab" component={QuotesStack} />
        <Tab.Screen name="ForecastTab" component={ForecastStack} />
        <Tab.Screen name="CompanyTab" component={CompanyStack} />
      </Tab.Group>
    </Tab.Navigator>
  );
}

// One element for good, so that opening a sheet does not render the tabs again.
const fiveTabs = <FiveTabs />;

export default function TabNavigator({
  isReady,
}: {
  isReady: boolean;
}): ReactElement {
  const isCovered = useOpenSheets(({ ids }) => ids.length > 0);
  return (
    <Coverable
      role="main"
      isCovered={isCovered || !isReady}
      style={styles.fill}
    >
      {fiveTabs}
    </Coverable>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
