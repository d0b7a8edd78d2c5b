import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceMarks } from '../../device/locale';
import { useCheckInUndoing } from '../../hooks/forecasts';
import { useGradualCount } from '../../hooks/gradually';
import { formatDay } from '../../rules/days';
import { changesOf } from '../../rules/forecasts/progress';
import {
  formatMilestones,
  formatUnits,
  verdictOf,
} from '../../rules/forecasts/wording';
import { theme } from '../../theme';
import type { Goal } from '../../types/forecasts';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Typography from '../ui/Typography';

const ENTRIES_AT_ONCE = 8;

/** Every forecast that the goal has had, newest first. */
export default function GoalLog({ goal }: { goal: Goal }): ReactElement | null {
  const undo = useCheckInUndoing();
  const entries = [...goal.log, goal].reverse();
  const shown = useGradualCount(entries.length, ENTRIES_AT_ONCE);
  const previous = goal.log.at(-1);
  if (!previous) {
    return null;
  }
  return (
    <Card title="Log">
      <View role="list" style={styles.list}>
        {entries.slice(0, shown).map((entry, index) => {
          const before = entries[index + 1];
          return (
            <View
              key={entry.id}
              accessible
              role="listitem"
              style={styles.entry}
            >
              <Typography variant="rowTitle">
                {formatDay(entry.calculatedOn)}
              </Typography>
              <Typography>{`${formatUnits(entry.remainingUnits, deviceMarks)} left · ${formatMilestones(entry, deviceMarks)}`}</Typography>
              <Typography>{verdictOf(entry, deviceMarks)}</Typography>
              <Typography variant="secondary">
                {before
                  ? changesOf(before, entry, deviceMarks)
                  : 'First forecast'}
              </Typography>
            </View>
          );
        })}
      </View>
      <Button
        label="Undo last check-in"
        look="outline"
        icon="undo"
        onPress={() => undo(goal, previous)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: theme.space.md },
  entry: {
    paddingLeft: theme.space.md,
    borderLeftWidth: 2,
    borderLeftColor: theme.colors.divider,
  },
});
