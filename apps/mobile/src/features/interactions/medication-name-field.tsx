import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useNameSuggestions } from './use-name-suggestions.ts';
import { ChipBar } from '../../ui/chip-bar.tsx';
import { Chip } from '../../ui/chip.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import type { FieldProps } from '../../ui/form/use-schema-form.ts';
import { Column } from '../../ui/layout.tsx';
import { TextInput, type TextInputProps } from '../../ui/text-input.tsx';

type Props<Values extends FieldValues> = Omit<FieldProps<Values, string>, 'label'> &
  Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'returnKeyType'>;

/** A text field that offers known names. Only a tap on one changes the typed text. */
export function MedicationNameField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...inputProps
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value;
  const suggestions = useNameSuggestions(text.trim());
  const { correction } = suggestions;
  const completions = fieldState.isDirty ? suggestions.completions : [];

  return (
    <Column>
      <FieldFrame label="Name" hint={hint} errorMessage={fieldState.error?.message}>
        <TextInput
          label="Name"
          value={text}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.invalid}
          // The keyboard's dictionary would replace a medication's name with another word.
          autoCorrect={false}
          autoComplete="off"
          {...inputProps}
        />
      </FieldFrame>
      {(correction !== null || completions.length > 0) && (
        <ChipBar>
          {correction !== null && (
            <Chip
              role="button"
              icon="spellcheck"
              label={`Did you mean ${correction}?`}
              onPress={() => field.onChange(correction)}
            />
          )}
          {completions.map((completion) => (
            <Chip
              key={completion}
              role="button"
              label={completion}
              accessibilityLabel={`Use the name ${completion}`}
              onPress={() => field.onChange(completion)}
            />
          ))}
        </ChipBar>
      )}
    </Column>
  );
}
