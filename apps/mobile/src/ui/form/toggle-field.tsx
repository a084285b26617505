import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ToggleRow, type ToggleRowProps } from '../toggle-row.tsx';
import { FieldFrame } from './field-frame.tsx';
import type { FieldProps } from './use-schema-form.ts';

export function ToggleField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  role,
}: FieldProps<Values, boolean | null> & Pick<ToggleRowProps, 'role'>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame errorMessage={fieldState.error?.message}>
      <ToggleRow
        label={label}
        description={hint}
        role={role}
        value={Boolean(field.value)}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
