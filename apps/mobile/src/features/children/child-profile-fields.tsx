import { displayNameField } from '@care/domain/account/account';
import { childProfileSchema } from '@care/domain/children/child';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { InferType } from 'yup';

import { useToday } from '../../session/use-now.ts';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { TagsField } from '../../ui/form/tags-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';

/** `displayName` is the user's own, asked for with their first child. */
export const childFormSchema = childProfileSchema.shape({
  displayName: displayNameField.nullable(),
});

export type ChildFormValues = InferType<typeof childFormSchema>;

export function ChildProfileFields({
  control,
}: {
  control: Control<ChildFormValues>;
}): ReactElement {
  const today = useToday(useWatch({ control, name: 'timeZone' }));

  return (
    <>
      <TextField control={control} name="name" label="Child's name" autoCapitalize="words" />
      <DateTimeField
        control={control}
        name="birthDate"
        label="Date of birth"
        mode="date"
        maximumDate={today}
        isOptional
      />
      <TagsField
        control={control}
        name="diagnoses"
        label="Diagnoses"
        suggestions={['Autism', 'ADHD', 'Anxiety']}
      />
      <TextField control={control} name="school" label="School" autoCapitalize="words" isOptional />
      <TextField control={control} name="notes" label="Good to know" multiline isOptional />
    </>
  );
}
