import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import ErrorBoundary from '../components/ui/ErrorBoundary';
import Company from '../screens/Company/Company';
import Inquiries from '../screens/Company/Inquiries';
import InquiryDetail from '../screens/Company/InquiryDetail';
import InquiryForm from '../screens/Company/InquiryForm';
import CheckIn from '../screens/Forecast/CheckIn';
import ForecastDetail from '../screens/Forecast/ForecastDetail';
import Forecaster from '../screens/Forecast/Forecaster';
import ForecastHistory from '../screens/Forecast/ForecastHistory';
import ReportGoals from '../screens/Forecast/ReportGoals';
import ProgramDetail from '../screens/Programs/ProgramDetail';
import ProgramEdit from '../screens/Programs/ProgramEdit';
import ProgramList from '../screens/Programs/ProgramList';
import QuoteDetail from '../screens/Quotes/QuoteDetail';
import QuoteEdit from '../screens/Quotes/QuoteEdit';
import QuoteList from '../screens/Quotes/QuoteList';
import ScreenProblem from '../screens/ScreenProblem';
import Momentum from '../screens/Momentum/Momentum';
import Settings from '../screens/Settings/Settings';
import type { Routes, Tabs } from '../types/navigation';

const Stack = createNativeStackNavigator<Routes & Tabs>();

// iOS would take a drag across a chart for a swipe back. The edge swipe stays.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function showProblem(retry: () => void): ReactElement {
  return <ScreenProblem onRetry={retry} />;
}

function guarded({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary fallback={showProblem}>{children}</ErrorBoundary>;
}

/** A quote can be started in any tab without leaving it, so Back retraces the user's own steps. */
function TabStack({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guarded}>
      {children}
      <Stack.Screen name="QuoteDetail" component={QuoteDetail} />
      <Stack.Screen name="QuoteEdit" component={QuoteEdit} />
    </Stack.Navigator>
  );
}

export function MomentumStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Momentum" component={Momentum} />
      <Stack.Screen name="Settings" component={Settings} />
    </TabStack>
  );
}

export function ProgramsStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="ProgramList" component={ProgramList} />
      <Stack.Screen name="ProgramDetail" component={ProgramDetail} />
      <Stack.Screen name="ProgramEdit" component={ProgramEdit} />
    </TabStack>
  );
}

export function QuotesStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="QuoteList" component={QuoteList} />
    </TabStack>
  );
}

export function ForecastStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="ForecastHistory" component={ForecastHistory} />
      <Stack.Screen name="Forecaster" component={Forecaster} />
      <Stack.Screen name="ForecastDetail" component={ForecastDetail} />
      <Stack.Screen name="CheckIn" component={CheckIn} />
      <Stack.Screen name="ReportGoals" component={ReportGoals} />
    </TabStack>
  );
}

export function CompanyStack(): ReactElement {
  return (
    <TabStack>
      <Stack.Screen name="Company" component={Company} />
      <Stack.Screen name="Inquiries" component={Inquiries} />
      <Stack.Screen name="InquiryDetail" component={InquiryDetail} />
      <Stack.Screen name="InquiryForm" component={InquiryForm} />
    </TabStack>
  );
}
