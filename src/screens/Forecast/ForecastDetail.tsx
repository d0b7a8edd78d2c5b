import { useDeferredValue, type ReactElement } from 'react';
import GoalLog from '../../components/Forecast/GoalLog';
import GoalSummary from '../../components/Forecast/GoalSummary';
import Outlook from '../../components/Forecast/Outlook';
import ProgressCard from '../../components/Forecast/ProgressCard';
import ResultCard from '../../components/Forecast/ResultCard';
import SavedInputs from '../../components/Forecast/SavedInputs';
import Button from '../../components/ui/Button';
import Columns from '../../components/ui/Columns';
import MissingRecord from '../../components/ui/MissingRecord';
import ScrollScreen from '../../components/ui/ScrollScreen';
import {
  previewReport,
  useForecastDeletion,
  useGoal,
} from '../../hooks/forecasts';
import { useToday } from '../../hooks/today';
import type { ForecastInput } from '../../types/forecasts';
import type { ScreenProps } from '../../types/navigation';

export default function ForecastDetail({
  navigation,
  route: {
    params: { goalId },
  },
}: ScreenProps<'ForecastDetail'>): ReactElement {
  const goal = useGoal(goalId);
  const today = useToday();
  const askToDelete = useForecastDeletion();
  // What lies below the first screenful follows it, so that the screen opens at once.
  const isFilledIn = useDeferredValue(Boolean(goal), false);
  if (!goal) {
    return <MissingRecord title="Forecast" noun="forecast" record={goal} />;
  }

  const checkIn = (change?: Partial<ForecastInput>): void =>
    navigation.navigate('CheckIn', { goalId, change });

  return (
    <ScrollScreen
      title="Forecast"
      isDashboard
      footer={
        <Columns>
          <Button
            label="Share report"
            look="outline"
            onPress={() => previewReport([goalId])}
          />
          <Button label="Check in" onPress={checkIn} />
        </Columns>
      }
    >
      <GoalSummary goal={goal} />
      <ResultCard calculation={goal} />
      {isFilledIn && (
        <>
          <ProgressCard goal={goal} />
          <Outlook
            calculation={goal}
            onApply={goal.calculatedOn >= today ? checkIn : undefined}
          />
          <SavedInputs calculation={goal} />
          <GoalLog goal={goal} />
          <Button
            label="Delete"
            look="dangerOutline"
            icon="trash-can-outline"
            onPress={() => askToDelete(goal, navigation.goBack)}
          />
        </>
      )}
    </ScrollScreen>
  );
}
