import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CountTile from '../../components/Momentum/CountTile';
import VelocityCard from '../../components/Momentum/VelocityCard';
import UnfinishedQuoteOffer from '../../components/Quotes/UnfinishedQuoteOffer';
import Button from '../../components/ui/Button';
import Columns from '../../components/ui/Columns';
import IconButton from '../../components/ui/IconButton';
import ScrollScreen from '../../components/ui/ScrollScreen';
import { useMomentumCounts } from '../../hooks/momentum';
import {
  clearFilter,
  useForecastFilter,
  useProgramFilter,
  useQuoteFilter,
} from '../../hooks/viewChoices';
import { theme } from '../../theme';
import type { ScreenProps, TabName } from '../../types/navigation';

export default function Momentum({
  navigation,
}: ScreenProps<'Momentum'>): ReactElement {
  const counts = useMomentumCounts();

  function openList(tab: TabName): void {
    const stack = navigation
      .getParent()
      ?.getState()
      .routes.find(({ name }) => name === tab)?.state;
    navigation.navigate(tab);
    // An action, because naming the screen would close an open form without asking.
    if (stack?.index) {
      navigation.dispatch({ ...StackActions.popToTop(), target: stack.key });
    }
  }

  function openForecasts(): void {
    clearFilter(useForecastFilter);
    openList('ForecastTab');
  }

  function openPrograms(): void {
    clearFilter(useProgramFilter);
    openList('ProgramsTab');
  }

  function openApprovedQuotes(): void {
    useQuoteFilter.setState({ search: '', view: 'approved' });
    openList('QuotesTab');
  }

  return (
    <ScrollScreen
      title="Momentum"
      isDashboard
      action={
        <IconButton
          icon="cog-outline"
          name="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <UnfinishedQuoteOffer />
      <View style={styles.tiles}>
        <Columns>
          <CountTile
            label="Saved forecasts"
            icon="flag-checkered"
            count={counts?.forecasts}
            onPress={openForecasts}
          />
          <CountTile
            label="Completed milestones"
            icon="check-circle-outline"
            count={counts?.completedMilestones}
            onPress={openForecasts}
          />
        </Columns>
        <Columns>
          <CountTile
            label="Programs"
            icon="book-open-variant"
            count={counts?.programs}
            onPress={openPrograms}
          />
          <CountTile
            label="Approved quotes"
            icon="file-check-outline"
            count={counts?.approvedQuotes}
            onPress={openApprovedQuotes}
          />
        </Columns>
      </View>
      <VelocityCard />
      <Columns minWidth={136}>
        <Button
          label="Recent forecasts"
          look="outline"
          onPress={openForecasts}
        />
        <Button
          label="New forecast"
          onPress={() =>
            navigation.navigate('ForecastTab', {
              screen: 'Forecaster',
              initial: false,
            })
          }
        />
      </Columns>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ tiles: { gap: theme.space.md } });
