import { useState, type ReactElement } from 'react';
import { useSheetRef } from 'react-native-actions-sheet';
import { dayProblem } from '../../rules/fieldSchemas';
import type { Day } from '../../types/time';
import Button from './Button';
import DayShortcuts from './DayShortcuts';
import DayWheel from './DayWheel';
import Sheet from './Sheet';
import Typography from './Typography';

export type DayQuestion = {
  title: string;
  label: string;
  day: Day;
  earliest: Day;
  confirmLabel: string;
  message?: string;
  /** In days from `earliest`. */
  shortcuts?: number[];
};

export default function DaySheet({
  payload,
}: {
  payload: DayQuestion;
}): ReactElement {
  const { title, label, earliest, confirmLabel, message, shortcuts } = payload;
  const sheet = useSheetRef<'pick-day'>();
  const [day, setDay] = useState(
    payload.day < earliest ? earliest : payload.day,
  );
  const error = dayProblem(day, label, earliest);
  return (
    <Sheet
      title={title}
      footer={
        <Button
          label={confirmLabel}
          isDisabled={Boolean(error)}
          onPress={() => sheet.current.hide(day)}
        />
      }
    >
      {message !== undefined && <Typography>{message}</Typography>}
      <DayWheel
        label={label}
        value={day}
        earliest={earliest}
        error={error}
        onChange={setDay}
      />
      {shortcuts && (
        <DayShortcuts
          dayCounts={shortcuts}
          from={earliest}
          value={day}
          onChange={setDay}
        />
      )}
    </Sheet>
  );
}
