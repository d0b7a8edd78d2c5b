import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { useToday } from '../../hooks/today';
import {
  daysBetween,
  formatDay,
  formatDayAndMonth,
  yearOf,
} from '../../rules/days';
import { formatDays, isLate, toneOf } from '../../rules/forecasts/wording';
import { theme } from '../../theme';
import type { Calculation } from '../../types/forecasts';
import type { Day } from '../../types/time';
import Inline from '../ui/Inline';
import Typography from '../ui/Typography';

/** Slides its child from the left edge to the right, so that it never overhangs either. */
function Along({
  share,
  children,
}: {
  share: number;
  children: ReactElement;
}): ReactElement {
  return (
    <View style={styles.along}>
      <View style={{ flexGrow: share }} />
      {children}
      <View style={{ flexGrow: 1 - share }} />
    </View>
  );
}

/** From the day of the forecast, through the work and the buffer, against the target. */
export default function Timeline({
  calculation,
}: {
  calculation: Calculation;
}): ReactElement {
  const { calculatedOn, forecastDate, targetDate, bufferDays, varianceDays } =
    calculation;
  const start = useToday() === calculatedOn ? 'Today' : 'From';
  const toForecast = daysBetween(calculatedOn, forecastDate);
  const toTarget = daysBetween(calculatedOn, targetDate);
  const span = Math.max(toForecast, toTarget);
  const shareOf = (days: number) => (span > 0 ? days / span : 1);
  const isOverrun = isLate(calculation);
  const tone = toneOf(calculation);
  const dated = (name: string, day: Day) =>
    `${name} ${yearOf(day) === yearOf(calculatedOn) ? formatDayAndMonth(day) : formatDay(day)}`;

  const parts = [
    { name: 'Work', days: toForecast - bufferDays, color: theme.colors.accent },
    { name: 'Buffer', days: bufferDays, color: theme.colors.fieldEdge },
    { name: 'Slack', days: -varianceDays, color: theme.tones.good.fill },
  ]
    .filter(({ days }) => days > 0)
    .map(part => ({
      ...part,
      label: `${part.name} ${formatDays(part.days, deviceMarks)}`,
    }));
  const [from, target, forecast] = [
    dated(start, calculatedOn),
    dated('Target', targetDate),
    dated('Forecast', forecastDate),
  ];

  // The later date sits at the far end, which leaves its row room for the start.
  const labelRow = (days: number, isLater: boolean, label: ReactElement) =>
    isLater ? (
      <Inline spread>
        <Typography variant="badge">{from}</Typography>
        {label}
      </Inline>
    ) : (
      <Along share={shareOf(days)}>{label}</Along>
    );

  return (
    <View
      accessible
      role="img"
      aria-label={[
        'Timeline',
        from,
        ...parts.map(({ label }) => label),
        forecast,
        target,
      ].join('. ')}
      style={styles.timeline}
    >
      <View>
        {labelRow(
          toTarget,
          !isOverrun,
          <Typography variant="badge">{target}</Typography>,
        )}
        <Along share={shareOf(toTarget)}>
          <View style={styles.tick} />
        </Along>
        <View style={styles.bar}>
          {parts.map(({ name, days, color }) => (
            <View
              key={name}
              style={{ flexGrow: days, backgroundColor: color }}
            />
          ))}
        </View>
        <View style={styles.along}>
          {isOverrun && (
            <View
              style={[styles.overrun, { left: `${shareOf(toTarget) * 100}%` }]}
            />
          )}
          <Along share={shareOf(toForecast)}>
            <View
              style={[styles.tick, { backgroundColor: theme.tones[tone].text }]}
            />
          </Along>
        </View>
        {labelRow(
          toForecast,
          isOverrun,
          <Typography variant="badge" tone={tone}>
            {forecast}
          </Typography>,
        )}
      </View>
      <Inline>
        {parts.map(({ label, color }) => (
          <View key={label} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Typography variant="meta">{label}</Typography>
          </View>
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: theme.space.sm },
  along: { flexDirection: 'row', width: '100%' },
  tick: {
    width: 2,
    height: theme.space.sm,
    backgroundColor: theme.colors.label,
  },
  bar: {
    flexDirection: 'row',
    height: theme.space.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.fieldEdge,
    backgroundColor: theme.colors.track,
  },
  overrun: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: theme.space.xs,
    backgroundColor: theme.tones.bad.text,
  },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: theme.space.xs,
  },
  swatch: {
    width: 10,
    height: 10,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.fieldEdge,
    borderRadius: 2,
  },
});
