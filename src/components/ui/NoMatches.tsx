import type { ReactElement } from 'react';
import EmptyState from './EmptyState';

type Props = { plural: string; onShowAll: () => void };

/** For a list that a search or filter has emptied. */
export default function NoMatches({ plural, onShowAll }: Props): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      title={`No matching ${plural}`}
      hint="Try other words or another filter."
      action={{ label: 'Show all', onPress: onShowAll }}
    />
  );
}
