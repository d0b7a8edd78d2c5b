import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Button from './Button';
import Columns from './Columns';

type Props = { onSave: () => void; isBusy: boolean };

export default function SaveOrCancel({ onSave, isBusy }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Columns minWidth={64}>
      <Button label="Cancel" look="cancel" onPress={navigation.goBack} />
      <Button label="Save" isBusy={isBusy} onPress={onSave} />
    </Columns>
  );
}
