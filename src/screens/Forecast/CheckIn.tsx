import type { ReactElement } from 'react';
import CheckInForm from '../../components/Forecast/CheckInForm';
import MissingRecord from '../../components/ui/MissingRecord';
import { useGoal } from '../../hooks/forecasts';
import type { ScreenProps } from '../../types/navigation';

export default function CheckIn({
  navigation,
  route: { params },
}: ScreenProps<'CheckIn'>): ReactElement {
  const goal = useGoal(params.goalId);
  return goal ? (
    <CheckInForm
      goal={goal}
      change={params.change}
      onSaved={navigation.goBack}
    />
  ) : (
    <MissingRecord title="Check in" noun="forecast" record={goal} />
  );
}
