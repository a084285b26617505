import { getInstant, getLocalDateTime } from '@care/domain/time/time-zones';
import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { getDeviceTimeZone } from './device-time-zone.ts';
import type { DateTimePickerProps } from '../services/date-time-picker.ts';
import { Button } from '../ui/button.tsx';
import { Sheet } from '../ui/sheet.tsx';

/** Completes a date or a time. No daylight saving transition falls on this date or at this time. */
const BASE_DATE_TIME = { date: '2020-01-20', time: '12:00' };

export function DateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const timeZone = getDeviceTimeZone();
  const parseValue = (text: string): Date =>
    getInstant({ ...BASE_DATE_TIME, [mode]: text }, timeZone);
  const confirmInstant = (instant: Date): void =>
    onConfirm(getLocalDateTime(instant, timeZone)[mode]);
  const [selectedInstant, setSelectedInstant] = useState(() => parseValue(value));

  const pickerProps = {
    mode,
    value: selectedInstant,
    // With only maximumDate set, Android's picker starts at 1970.
    minimumDate: mode === 'date' ? parseValue(minimumDate ?? '1900-01-01') : undefined,
    maximumDate: maximumDate ? parseValue(maximumDate) : undefined,
  };

  // Android's picker is a system dialog with its own buttons; iOS's is an inline view.
  if (Platform.OS === 'android') {
    return (
      <NativePicker
        {...pickerProps}
        onValueChange={(_event, instant) => confirmInstant(instant)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <NativePicker
        {...pickerProps}
        display="spinner"
        onValueChange={(_event, instant) => setSelectedInstant(instant)}
      />
      <Button variant="filled" label="Done" onPress={() => confirmInstant(selectedInstant)} />
    </Sheet>
  );
}
