import { formatDate, formatTime } from '@care/domain/time/format';
import { getLocalDateTime } from '@care/domain/time/time-zones';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { IconButton } from './button.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { BORDER_WIDTH, CORNER_RADIUS, spacing, useAppTheme } from './theme.ts';
import { useServices } from '../services/services.ts';

/** Paper's TextInput without its border. */
const TEXT_INPUT_INNER_HEIGHT = 54;

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" or "HH:mm", according to `mode`. */
  value: string | null;
  onChange: (value: string) => void;
  /** Adds a button that clears the value. */
  onClear?: () => void;
  /** Where the picker opens while `value` is null. The default is the current date or time. */
  initialValue?: string;
  minimumDate?: string;
  maximumDate?: string;
}

/** Shows a date or a time, and opens the native picker. */
export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  onClear,
  initialValue,
  ...dateLimits
}: DateTimeInputProps): ReactElement {
  const { colors } = useAppTheme();
  const { DateTimePicker, deviceClock, getDeviceTimeZone } = useServices();
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const valueText = value ? formatValue(value) : `Choose a ${mode}`;

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(
      value ?? initialValue ?? getLocalDateTime(deviceClock.getTime(), getDeviceTimeZone())[mode],
    );
  }

  return (
    <View style={[styles.input, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <TouchableRipple
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={openPicker}
        style={styles.target}
      >
        <Row>
          <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} />
          <Text color={value ? colors.onSurface : colors.onSurfaceVariant}>{valueText}</Text>
        </Row>
      </TouchableRipple>
      {onClear && value !== null && (
        <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
      )}
      {pickerValue !== null && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={pickerValue}
          {...dateLimits}
          onDismiss={() => setPickerValue(null)}
          onConfirm={(confirmedValue) => {
            setPickerValue(null);
            onChange(confirmedValue);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TEXT_INPUT_INNER_HEIGHT,
    paddingHorizontal: spacing.medium,
  },
});
