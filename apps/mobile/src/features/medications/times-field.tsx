import { formatAmount } from '@care/domain/medications/labels';
import { MAXIMUM_TIME_COUNT } from '@care/domain/medications/medication-schedule';
import { formatTime } from '@care/domain/time/format';
import { useState, type ReactElement } from 'react';
import { useController, useFieldArray, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { createOverrideValues, type MedicationFormValues } from './medication-form.ts';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/button.tsx';
import { DateTimeInput } from '../../ui/date-time-input.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { NumberField } from '../../ui/form/number-field.tsx';
import { Column } from '../../ui/layout.tsx';
import { ToggleRow } from '../../ui/toggle-row.tsx';
import { useTimeZoneHint } from '../children/use-time-zone-hint.ts';

interface Props {
  control: Control<MedicationFormValues>;
}

/** Names the amount that an empty override stands for, because the Dose field is off the screen. */
function useOverrideHint(control: Props['control']): string {
  const [dose, unit] = useWatch({ control, name: ['dose', 'unit'] });
  return `Leave it empty for ${dose > 0 ? formatAmount({ dose, unit }) : 'the amount under “Dose”'}`;
}

/** Edits `times`, and the `doseOverrides` that follow them. */
export function TimesField({ control }: Props): ReactElement {
  const timeZoneHint = useTimeZoneHint();
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'times' });
  const [isAddingTime, setIsAddingTime] = useState(false);
  const times = field.value;
  const overrideArray = useFieldArray({ control, name: 'doseOverrides' });
  const overrides = useWatch({ control, name: 'doseOverrides' });
  const overrideHint = useOverrideHint(control);
  const showsOverrides = overrideArray.fields.length > 0;

  function setTimes(newTimes: string[], newOverrides = overrides): void {
    const sortedTimes = [...new Set(newTimes)].sort();
    field.onChange(sortedTimes);
    if (showsOverrides) overrideArray.replace(createOverrideValues(sortedTimes, newOverrides));
  }

  function moveTime(oldTime: string, newTime: string): void {
    const mapTime = (time: string): string => (time === oldTime ? newTime : time);
    setTimes(
      times.map(mapTime),
      overrides.map(({ time, dose }) => ({ time: mapTime(time), dose })),
    );
  }

  return (
    <>
      <FieldFrame
        label={timeZoneHint ? `Times (${timeZoneHint})` : 'Times'}
        errorMessage={fieldState.error?.message}
      >
        <Column>
          {times.map((time, index) => (
            <DateTimeInput
              key={time}
              label={`Time ${index + 1}`}
              mode="time"
              value={time}
              onChange={(newTime) => moveTime(time, newTime)}
              onClear={
                times.length > 1
                  ? () => setTimes(times.filter((other) => other !== time))
                  : undefined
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
      {(times.length > 1 || showsOverrides) && (
        <ToggleRow
          label="The amount varies by time"
          value={showsOverrides}
          onChange={(isOn) => overrideArray.replace(isOn ? createOverrideValues(times, null) : [])}
        />
      )}
      {overrideArray.fields.map(({ id, time }, index) => (
        <NumberField
          key={id}
          control={control}
          name={`doseOverrides.${index}.dose`}
          label={`Dose at ${formatTime(time)}`}
          hint={overrideHint}
        />
      ))}
    </>
  );
}
