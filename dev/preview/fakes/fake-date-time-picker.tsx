import { dateField, timeField } from '@care/domain/validation/fields';
import type { DateTimePickerProps } from '@care/mobile/src/services/date-time-picker.ts';
import { Button } from '@care/mobile/src/ui/button.tsx';
import { FieldFrame } from '@care/mobile/src/ui/form/field-frame.tsx';
import { Sheet } from '@care/mobile/src/ui/sheet.tsx';
import { TextInput } from '@care/mobile/src/ui/text-input.tsx';
import { useState, type ReactElement } from 'react';

export function FakeDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const field = mode === 'date' ? dateField : timeField;
  const isValid =
    field.isValidSync(text) && text >= (minimumDate ?? text) && text <= (maximumDate ?? text);

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <FieldFrame
        hint={`A phone shows its own picker. Here, type ${mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}.`}
      >
        <TextInput label="Picker value" value={text} onChangeText={setText} />
      </FieldFrame>
      <Button variant="filled" label="Set" isDisabled={!isValid} onPress={() => onConfirm(text)} />
    </Sheet>
  );
}
