import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVelocityChart } from '../../hooks/momentum';
import { useChartChoice } from '../../hooks/viewChoices';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import LineChart from '../ui/LineChart';
import Segments from '../ui/Segments';

const VIEWS = [
  { value: 'goals', label: 'Goals' },
  { value: 'sessions', label: 'Sessions' },
  { value: 'forecast', label: 'Forecast' },
] as const;

const PERIODS = ([30, 60, 90] as const).map(value => ({
  value,
  label: `${value} days`,
}));

const CHART_HEIGHT = 168;

export default function VelocityCard(): ReactElement {
  const { view, period } = useChartChoice();
  const velocity = useVelocityChart(view, period);
  return (
    <Card
      title="Velocity"
      aside={
        <View style={styles.badge}>
          {velocity?.isSample && <Badge label="Sample data" tone="caution" />}
        </View>
      }
    >
      <Segments
        name="Chart view"
        options={VIEWS}
        value={view}
        onChange={next => useChartChoice.setState({ view: next })}
      />
      <Segments
        name="Period"
        options={PERIODS}
        value={period}
        onChange={next => useChartChoice.setState({ period: next })}
      />
      <View style={styles.chart}>
        {velocity && <LineChart chart={velocity.chart} height={CHART_HEIGHT} />}
      </View>
    </Card>
  );
}

// Both hold their room, so that nothing jumps when the data arrives.
const styles = StyleSheet.create({
  badge: { minHeight: 25 },
  chart: { minHeight: CHART_HEIGHT + 21 },
});
