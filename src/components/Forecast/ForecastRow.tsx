import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { deviceMarks } from '../../device/locale';
import { useToday } from '../../hooks/today';
import { needsCheckIn } from '../../rules/forecasts/checkIns';
import { formatMilestones, listingOf } from '../../rules/forecasts/wording';
import { theme } from '../../theme';
import type { Forecast } from '../../types/forecasts';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import IconText from '../ui/IconText';
import Inline from '../ui/Inline';
import RecordRow from '../ui/RecordRow';
import Typography from '../ui/Typography';

type Props = {
  forecast: Forecast;
  onOpen: (goalId: string) => void;
  onDelete: (forecast: Forecast) => void;
};

function deleteSign(): ReactElement {
  return (
    <View style={styles.sign}>
      <Icon name="trash-can-outline" size={24} color={theme.colors.onAccent} />
    </View>
  );
}

/** A swipe asks to delete and springs back, so that a recycled row is never left open. */
function ForecastRow({ forecast, onOpen, onDelete }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a drag with a click, which can come after the row has closed.
  const isSwiped = useRef(false);
  const today = useToday();
  const { badge, tone, landing } = listingOf(forecast, today, deviceMarks);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={deleteSign}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete(forecast);
      }}
      onSwipeableClose={() => {
        setTimeout(() => {
          isSwiped.current = false;
        });
      }}
      containerStyle={styles.row}
    >
      <RecordRow
        onPress={() => isSwiped.current || onOpen(forecast.goalId)}
        action={
          <IconButton
            icon="trash-can-outline"
            name={`Delete ${forecast.title}`}
            onPress={() => onDelete(forecast)}
          />
        }
      >
        <Typography variant="rowTitle" numberOfLines={2}>
          {forecast.title}
        </Typography>
        <Typography variant="meta">
          {formatMilestones(forecast, deviceMarks)}
        </Typography>
        <Inline>
          <Badge label={badge} tone={tone} />
          <IconText icon="flag-checkered" text={landing} />
        </Inline>
        {needsCheckIn(forecast, today) && (
          <IconText
            icon="clock-alert-outline"
            tone="caution"
            text="Needs a check-in"
          />
        )}
      </RecordRow>
    </ReanimatedSwipeable>
  );
}

export default memo(ForecastRow);

const styles = StyleSheet.create({
  row: { borderRadius: theme.radius.row },
  sign: {
    width: 80,
    // Clear of the row's rounded corners, through which it would show at rest.
    margin: theme.space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.destructive,
  },
});
