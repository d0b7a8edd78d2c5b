import { useState, type ReactElement } from 'react';
import { useSheetRef } from 'react-native-actions-sheet';
import Button from './Button';
import Columns from './Columns';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Sheet from './Sheet';
import TextField from './TextField';
import Typography from './Typography';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel?: string;
  cancelLabel?: string;
  icon?: IconName;
  /** A word to type first, in any letter case. */
  wordToType?: string;
};

export default function ConfirmSheet({
  payload,
}: {
  payload: Confirmation;
}): ReactElement {
  const {
    title,
    message,
    confirmLabel = 'Delete',
    cancelLabel = 'Cancel',
    icon = 'trash-can-outline',
    wordToType,
  } = payload;
  const sheet = useSheetRef<'confirm'>();
  const [typed, setTyped] = useState('');
  const isLocked =
    wordToType !== undefined && typed.trim().toUpperCase() !== wordToType;
  return (
    <Sheet
      title={title}
      emblem={<IconDisc icon={icon} tone="bad" />}
      footer={
        <Columns>
          <Button
            label={cancelLabel}
            look="cancel"
            onPress={() => sheet.current.hide()}
          />
          <Button
            label={confirmLabel}
            look="danger"
            isDisabled={isLocked}
            onPress={() => sheet.current.hide(true)}
          />
        </Columns>
      }
    >
      <Typography>{message}</Typography>
      {wordToType !== undefined && (
        <TextField
          label={`Type ${wordToType} to confirm`}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
    </Sheet>
  );
}
