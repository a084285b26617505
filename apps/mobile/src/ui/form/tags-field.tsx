import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useController, type FieldError, type FieldValues } from 'react-hook-form';

import { Chip } from '../chip.tsx';
import { Row } from '../layout.tsx';
import { TextInput } from '../text-input.tsx';
import { FieldFrame } from './field-frame.tsx';
import type { FieldProps } from './use-schema-form.ts';

function parseTags(text: string): string[] {
  return [...new Set(text.split(/[,;\n]/).map((tag) => tag.trim()))].filter((tag) => tag !== '');
}

/** Comma-separated text. Each keystroke updates the form, so Save never drops a half-typed tag. */
export function TagsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint = 'Separate with commas',
  suggestions = [],
}: FieldProps<Values, string[]> & { suggestions?: string[] }): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const tags: string[] = field.value;
  const [typedText, setTypedText] = useState('');
  // The error of a list is one error, or an array with an error at each invalid index.
  const firstError = [fieldState.error as FieldError | FieldError[] | undefined]
    .flat()
    .find(Boolean);

  return (
    <FieldFrame label={label} isOptional hint={hint} errorMessage={firstError?.message}>
      {suggestions.length > 0 && (
        <Row isWrapping>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              isSelected={tags.includes(tag)}
              onPress={() =>
                field.onChange(
                  tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag],
                )
              }
            />
          ))}
        </Row>
      )}
      <TextInput
        ref={ref}
        label={label}
        value={isDeepEqual(parseTags(typedText), tags) ? typedText : tags.join(', ')}
        onChangeText={(text) => {
          setTypedText(text);
          field.onChange(parseTags(text));
        }}
        error={fieldState.invalid}
      />
    </FieldFrame>
  );
}
