import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DateTimeInput, type DateTimeInputProps } from '../date-time-input.tsx';
import { FieldFrame } from './field-frame.tsx';
import type { FieldProps } from './use-schema-form.ts';

type Props<Values extends FieldValues> = FieldProps<Values, string | null> &
  Omit<DateTimeInputProps, 'value' | 'onChange' | 'onClear'> & { isOptional?: boolean };

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <DateTimeInput
        label={label}
        value={field.value || null}
        onChange={field.onChange}
        onClear={isOptional ? () => field.onChange(null) : undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}
