import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { TextInput, type TextInputProps } from '../text-input.tsx';
import { FieldFrame } from './field-frame.tsx';
import type { FieldProps } from './use-schema-form.ts';

type Props<Values extends FieldValues> = FieldProps<Values, string | null> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur' | 'error'> & {
    /** Stores null in place of empty text. */
    isOptional?: boolean;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: Props<Values>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <TextInput
        ref={ref}
        label={label}
        value={field.value ?? ''}
        onChangeText={(text) => field.onChange(isOptional && text === '' ? null : text)}
        onBlur={field.onBlur}
        error={fieldState.invalid}
        {...inputProps}
      />
    </FieldFrame>
  );
}
