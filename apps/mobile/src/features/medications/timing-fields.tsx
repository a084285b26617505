import { frequencyLabels } from '@care/domain/medications/labels';
import { MAXIMUM_TIME_COUNT } from '@care/domain/medications/medication-schedule';
import { getTimeZoneLabel, getWeekdayName } from '@care/domain/time/format';
import { useState, type ReactElement } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { MedicationFormValues } from './medication-form.ts';
import { useServices } from '../../services/services.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { DateTimeInput } from '../../ui/date-time-input.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { NumberField } from '../../ui/form/number-field.tsx';
import { ToggleField } from '../../ui/form/toggle-field.tsx';
import { Column, Row } from '../../ui/layout.tsx';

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
            label={getWeekdayName(day).slice(0, 3)}
            accessibilityLabel={getWeekdayName(day)}
            isSelected={selectedDays.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

function TimesField({ control }: Props): ReactElement {
  const { timeZone } = useSelectedChild();
  const { DateTimePicker, getDeviceTimeZone } = useServices();
  const { field, fieldState } = useController({ control, name: 'times' });
  const [isAddingTime, setIsAddingTime] = useState(false);
  const times = field.value;

  function setTimes(newTimes: string[]): void {
    field.onChange([...new Set(newTimes)].sort());
  }

  return (
    <FieldFrame
      label={getDeviceTimeZone() === timeZone ? 'Times' : `Times (${getTimeZoneLabel(timeZone)})`}
      errorMessage={fieldState.error?.message}
    >
      <Column>
        {times.map((time, index) => (
          <DateTimeInput
            key={time}
            label={`Time ${index + 1}`}
            mode="time"
            value={time}
            onChange={(newTime) =>
              setTimes(times.map((other) => (other === time ? newTime : other)))
            }
            onClear={
              times.length > 1 ? () => setTimes(times.filter((other) => other !== time)) : undefined
            }
          />
        ))}
        {times.length < MAXIMUM_TIME_COUNT && (
          <Button
            variant="text"
            icon="plus"
            label="Add a time"
            onPress={() => {
              Keyboard.dismiss();
              setIsAddingTime(true);
            }}
          />
        )}
      </Column>
      {isAddingTime && (
        <DateTimePicker
          title="Add a time"
          mode="time"
          value="12:00"
          onDismiss={() => setIsAddingTime(false)}
          onConfirm={(time) => {
            setIsAddingTime(false);
            setTimes([...times, time]);
          }}
        />
      )}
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
