import { NOTE_CATEGORIES } from '@care/domain/notes/care-note';
import { categoryLabels, getMoodLabel, MOOD_SCORES } from '@care/domain/notes/labels';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { NoteFormValues } from './note-form.ts';
import { categoryIcons, getMoodIcon } from './note-icons.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useToday } from '../../session/use-now.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { NumberField } from '../../ui/form/number-field.tsx';
import { TagsField } from '../../ui/form/tags-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { ToggleField } from '../../ui/form/toggle-field.tsx';
import { useAppTheme } from '../../ui/theme.ts';

const MOOD_CHOICES = MOOD_SCORES.map((value) => ({
  value,
  label: getMoodLabel(value),
  icon: getMoodIcon(value),
}));

export function NoteFields({ control }: { control: Control<NoteFormValues> }): ReactElement {
  const { categoryColors } = useAppTheme();
  const today = useToday(useSelectedChild().timeZone);
  const category = useWatch({ control, name: 'category' });
  const categoryChoices = NOTE_CATEGORIES.map((value) => ({
    value,
    label: categoryLabels[value],
    icon: categoryIcons[value],
    iconColor: categoryColors[value],
  }));

  return (
    <>
      <ChoiceField control={control} name="category" label="Category" choices={categoryChoices} />
      <TextField control={control} name="text" label="What happened?" multiline />
      {category === 'mood' && (
        <ChoiceField
          control={control}
          name="moodScore"
          label="Mood, from 1 to 5"
          choices={MOOD_CHOICES}
          isOptional
        />
      )}
      {category === 'sleep' && (
        <>
          <NumberField control={control} name="sleepHours" label="Hours of sleep" isOptional />
          <ToggleField control={control} name="isNap" label="This was a nap" />
        </>
      )}
      {category === 'behaviour' && (
        <>
          <TextField control={control} name="antecedent" label="What set it off" isOptional />
          <TextField control={control} name="caregiverResponse" label="What helped" isOptional />
          <NumberField
            control={control}
            name="durationMinutes"
            label="Minutes it lasted"
            isOptional
          />
        </>
      )}
      <FieldRow>
        <DateTimeField
          control={control}
          name="occurredDate"
          label="Date"
          mode="date"
          maximumDate={today}
        />
        <DateTimeField
          control={control}
          name="occurredTime"
          label={category === 'sleep' ? 'Woke up at' : 'Time'}
          mode="time"
        />
      </FieldRow>
      <ToggleField
        control={control}
        name="isMilestone"
        label="Milestone"
        hint="Shows on the timeline"
      />
      <TagsField control={control} name="tags" label="Tags" />
    </>
  );
}
