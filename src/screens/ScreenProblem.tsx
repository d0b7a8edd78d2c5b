import type { ReactElement } from 'react';
import EmptyState from '../components/ui/EmptyState';
import ScrollScreen from '../components/ui/ScrollScreen';

/** Takes the place of one screen that failed. Back and the tabs still work. */
export default function ScreenProblem({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  return (
    <ScrollScreen title="Something went wrong">
      <EmptyState
        icon="alert-circle-outline"
        title="This screen could not be shown"
        hint="Everything that you saved is safe."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
