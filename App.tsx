import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SheetProvider } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ui/ErrorBoundary';
import ToastHost from './src/components/ui/ToastHost';
import { useOpenSheets } from './src/hooks/openSheet';
import { queryClient } from './src/hooks/queryClient';
import { catchUpShownScreen } from './src/hooks/reads';
import { useRemnantErasing } from './src/hooks/remnants';
import { useClockWatch } from './src/hooks/today';
import { startWorkspace, useStartedWorkspace } from './src/hooks/workspace';
import TabNavigator from './src/navigators/TabNavigator';
import WorkspaceProblem from './src/screens/WorkspaceProblem';
import './src/sheets';
import { theme } from './src/theme';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: theme.colors.surface },
};

// A page's title ends up in the browser's history, so it never names a record.
const FIXED_TITLE = { enabled: false };

function showProblem(retry: () => void): ReactElement {
  const restart = (): void => {
    useOpenSheets.setState({ ids: [] });
    retry();
  };
  return <WorkspaceProblem problem="unexpected" onRetry={restart} />;
}

/** What goes on for as long as the database is open. */
function Upkeep(): null {
  useEffect(catchUpShownScreen, []);
  useClockWatch();
  useRemnantErasing();
  return null;
}

/** The first screen is drawn while the database opens, and filled in after. */
function Workspace(): ReactElement {
  const opening = useStartedWorkspace();
  if (opening !== 'open' && opening !== 'starting') {
    return <WorkspaceProblem problem={opening} onRetry={startWorkspace} />;
  }
  return (
    <ErrorBoundary fallback={showProblem}>
      <NavigationContainer
        theme={NAVIGATION_THEME}
        documentTitle={FIXED_TITLE}
        onStateChange={catchUpShownScreen}
      >
        <SheetProvider>
          <TabNavigator isReady={opening === 'open'} />
        </SheetProvider>
        {opening === 'open' && <Upkeep />}
      </NavigationContainer>
    </ErrorBoundary>
  );
}

export default function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar barStyle="dark-content" />
            <View collapsable={false} style={styles.belowToasts}>
              <Workspace />
            </View>
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: theme.colors.surface },
  // A stacking context of its own, so that no sheet rises above a toast.
  belowToasts: { flex: 1, zIndex: 0 },
});
