import type { ReactElement } from 'react';
import { useSheetRef } from 'react-native-actions-sheet';
import ActionRow, { type ActionRowProps } from './ActionRow';
import Sheet from './Sheet';
import Typography from './Typography';

export type Choice = {
  title: string;
  message?: string;
  options: (Omit<ActionRowProps, 'onPress'> & { value: string })[];
};

export default function ChoiceSheet({
  payload: { title, message, options },
}: {
  payload: Choice;
}): ReactElement {
  const sheet = useSheetRef<'choose'>();
  return (
    <Sheet title={title}>
      {message !== undefined && <Typography>{message}</Typography>}
      {options.map(({ value, ...option }) => (
        <ActionRow
          key={value}
          {...option}
          onPress={() => sheet.current.hide(value)}
        />
      ))}
    </Sheet>
  );
}
