import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { getMovedEnd, type EventFormValues, type StartValues } from './event-form.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { DateTimeInput } from '../../ui/date-time-input.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { useTimeZoneHint } from '../children/use-time-zone-hint.ts';

export function TimeFields({ control }: { control: Control<EventFormValues> }): ReactElement {
  const { timeZone } = useSelectedChild();
  const timeZoneHint = useTimeZoneHint();
  const { field: startDateField, fieldState: startDateState } = useController({
    control,
    name: 'startDate',
  });
  const { field: startTimeField } = useController({ control, name: 'startTime' });
  const { field: endDateField } = useController({ control, name: 'endDate' });
  const { field: endTimeField } = useController({ control, name: 'endTime' });
  const start = { startDate: startDateField.value, startTime: startTimeField.value };
  const end = { endDate: endDateField.value, endTime: endTimeField.value };

  function changeStart(newStart: StartValues): void {
    const newEnd = getMovedEnd({ ...start, ...end }, newStart, timeZone);
    startDateField.onChange(newStart.startDate);
    startTimeField.onChange(newStart.startTime);
    endDateField.onChange(newEnd.endDate);
    endTimeField.onChange(newEnd.endTime);
  }

  return (
    <>
      <FieldRow>
        <FieldFrame label="Date" errorMessage={startDateState.error?.message}>
          <DateTimeInput
            label="Date"
            mode="date"
            value={start.startDate}
            onChange={(startDate) => changeStart({ ...start, startDate })}
          />
        </FieldFrame>
        <FieldFrame label="Start time" hint={timeZoneHint}>
          <DateTimeInput
            label="Start time"
            mode="time"
            value={start.startTime}
            onChange={(startTime) => changeStart({ ...start, startTime })}
          />
        </FieldFrame>
      </FieldRow>
      <DateTimeField
        control={control}
        name="endTime"
        label="End time"
        mode="time"
        initialValue={start.startTime}
        isOptional
      />
      {end.endTime !== null && (
        <DateTimeField
          control={control}
          name="endDate"
          label="End date"
          hint="Only if it ends on a later day"
          mode="date"
          initialValue={start.startDate}
          minimumDate={start.startDate}
          isOptional
        />
      )}
    </>
  );
}
