import NativePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './date-time-picker.tsx';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Vancouver' }] }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test.each([
  ['date', '2027-02-08', '2027-02-01'],
  ['time', '08:00', '21:30'],
])("confirms the %s that the device's picker shows", async (mode, value, expected) => {
  const onConfirm = jest.fn();
  await render(
    <DateTimePicker
      title="When"
      mode={mode}
      value={value}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
  );

  await act(() =>
    NativePicker.mock.lastCall[0].onValueChange({}, new Date('2027-02-02T05:30:00Z')),
  );
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});
