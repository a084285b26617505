import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip } from '../chip.tsx';
import type { IconName } from '../icon.tsx';
import { Row } from '../layout.tsx';
import { FieldFrame } from './field-frame.tsx';
import type { FieldProps } from './use-schema-form.ts';

interface Choice<Value = string | number> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: string;
}

type Props<Values extends FieldValues> = FieldProps<Values, string | number | null> & {
  choices: Choice[];
  /** A tap on the selected choice clears it. */
  isOptional?: boolean;
};

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
  isOptional,
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <Row isWrapping>
        {choices.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            isSelected={value === field.value}
            onPress={() => field.onChange(isOptional && value === field.value ? null : value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
