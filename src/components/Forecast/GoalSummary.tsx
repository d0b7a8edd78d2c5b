import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { useToday } from '../../hooks/today';
import { formatDay } from '../../rules/days';
import { hasTargetPassed, needsCheckIn } from '../../rules/forecasts/checkIns';
import { changeSince, earlierForecastOf } from '../../rules/forecasts/progress';
import { theme } from '../../theme';
import type { Goal } from '../../types/forecasts';
import Badge from '../ui/Badge';
import IconText from '../ui/IconText';
import Inline from '../ui/Inline';
import Typography from '../ui/Typography';

/** The title, how old the figures are, and what the last check-in changed. */
export default function GoalSummary({ goal }: { goal: Goal }): ReactElement {
  const today = useToday();
  const previous = earlierForecastOf(goal) ?? goal.log.at(-1);
  return (
    <View style={styles.summary}>
      <Typography variant="display">{goal.title}</Typography>
      <Inline>
        <IconText
          icon="calendar-blank-outline"
          text={`Worked out on ${formatDay(goal.calculatedOn)}`}
        />
        {needsCheckIn(goal, today) && (
          <Badge label="Needs a check-in" tone="caution" />
        )}
        {hasTargetPassed(goal, today) && (
          <Badge label="Target has passed" tone="bad" />
        )}
      </Inline>
      {previous && (
        <Typography>{changeSince(previous, goal, deviceMarks)}</Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: theme.space.xs } });
