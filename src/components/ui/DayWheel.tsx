import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { dayOf, noonOf } from '../../rules/days';
import type { DayProps } from './dayProps';

/** Inline, and mounted only while its sheet is open: two pickers at once break each other on Android. */
export default function DayWheel({
  label,
  value,
  earliest,
  onChange,
}: DayProps): ReactElement {
  return (
    <DatePicker
      aria-label={label}
      mode="date"
      theme="light"
      date={noonOf(value)}
      minimumDate={new Date(noonOf(earliest).setHours(0))}
      onDateChange={date => onChange(dayOf(date))}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
