import { frequencyLabels } from '@care/domain/medications/labels';
import { getShortWeekdayName, getWeekdayName } from '@care/domain/time/format';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';

import type { MedicationFormValues } from './medication-form.ts';
import { TimesField } from './times-field.tsx';
import { Chip } from '../../ui/chip.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { NumberField } from '../../ui/form/number-field.tsx';
import { ToggleField } from '../../ui/form/toggle-field.tsx';
import { Row } from '../../ui/layout.tsx';

const DAYS_OF_WEEK = [1, 2, 3, 4, 5, 6, 7];
const frequencyChoices = Object.entries(frequencyLabels).map(([value, label]) => ({
  value,
  label,
}));

interface Props {
  control: Control<MedicationFormValues>;
}

function DaysOfWeekField({ control }: Props): ReactElement {
  const { field, fieldState } = useController({ control, name: 'daysOfWeek' });
  const selectedDays = field.value;

  function toggleDay(day: number): void {
    field.onChange(
      selectedDays.includes(day)
        ? selectedDays.filter((other) => other !== day)
        : [...selectedDays, day],
    );
  }

  return (
    <FieldFrame label="Days" errorMessage={fieldState.error?.message}>
      <Row isWrapping>
        {DAYS_OF_WEEK.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={getShortWeekdayName(day)}
            accessibilityLabel={getWeekdayName(day)}
            isSelected={selectedDays.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function TimingFields({ control }: Props): ReactElement {
  const frequency = useWatch({ control, name: 'frequency' });
  const { errors } = useFormState({ control });
  // An invalid limit blocks Save, so it stays visible after the frequency changes.
  const showsLimits =
    frequency === 'asNeeded' || errors.minimumIntervalHours || errors.maximumDosesPer24Hours;

  return (
    <>
      <ChoiceField
        control={control}
        name="frequency"
        label="How often"
        choices={frequencyChoices}
        hint={
          frequency === 'schoolDays'
            ? 'Monday to Friday, except the breaks and holidays that you add in Meds'
            : undefined
        }
      />
      {frequency === 'selectedDays' && <DaysOfWeekField control={control} />}
      {frequency !== 'asNeeded' && (
        <>
          <TimesField control={control} />
          <ToggleField
            control={control}
            name="reminders"
            label="Reminders"
            hint="At each time, and again after 30 minutes if nobody has recorded it"
          />
        </>
      )}
      {showsLimits && (
        <>
          <NumberField
            control={control}
            name="minimumIntervalHours"
            label="Hours between doses"
            hint="Copy it from the label"
            isOptional
          />
          <NumberField
            control={control}
            name="maximumDosesPer24Hours"
            label="Most doses in 24 hours"
            hint="Copy it from the label"
            isOptional
          />
        </>
      )}
    </>
  );
}
