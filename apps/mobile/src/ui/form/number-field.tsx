import { parseDecimal } from '@care/domain/validation/parse-decimal';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { TextInput } from '../text-input.tsx';
import { FieldFrame } from './field-frame.tsx';
import type { FieldProps } from './use-schema-form.ts';

/** Text that is not one clear number stays a string, which the number schema then rejects. */
function convertText(text: string): number | string | null {
  if (text.trim() === '') return null;
  const result = parseDecimal(text);
  return result.isValid ? result.value : text;
}

export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
}: FieldProps<Values, number | null> & { isOptional?: boolean }): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  // The typed text, such as "2,", is kept until the form sets another value.
  const text = convertText(typedText) === field.value ? typedText : String(field.value ?? '');

  const result = parseDecimal(text);
  const isUnreadable = text.trim() !== '' && !result.isValid;
  const errorMessage =
    fieldState.error && isUnreadable ? result.message : fieldState.error?.message;

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <TextInput
        ref={ref}
        label={label}
        inputMode="decimal"
        value={text}
        onChangeText={(newText) => {
          setTypedText(newText);
          field.onChange(convertText(newText));
        }}
        onBlur={field.onBlur}
        error={fieldState.invalid}
      />
    </FieldFrame>
  );
}
