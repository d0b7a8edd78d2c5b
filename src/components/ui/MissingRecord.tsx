import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import SlowRead from '../skeletons/SlowRead';
import EmptyState from './EmptyState';
import Screen from './Screen';

type Props = {
  title: string;
  noun: string;
  /** `undefined` while it loads; `null` once it has been deleted. */
  record: null | undefined;
};

/** Stands in for a screen whose record is not there. */
export default function MissingRecord({
  title,
  noun,
  record,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      {record === undefined ? (
        <SlowRead />
      ) : (
        <EmptyState
          icon="delete-empty-outline"
          title={`This ${noun} was deleted`}
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
