import { EVENT_TYPES } from '@care/domain/calendar/event';
import { eventTypeLabels } from '@care/domain/calendar/labels';
import { getMaximumRepeatEndDate, listRepeatDates } from '@care/domain/calendar/series';
import { formatCount } from '@care/domain/text/format-count';
import { addMonths } from '@care/domain/time/dates';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { CalendarSyncToggle } from './calendar-sync-toggle.tsx';
import { getRecurrence, type EventFormValues } from './event-form.ts';
import { eventTypeIcons } from './event-icons.ts';
import { TimeFields } from './time-fields.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';

const SUGGESTED_REPEAT_MONTH_COUNT = 3;

const TYPE_CHOICES = EVENT_TYPES.map((value) => ({
  value,
  label: eventTypeLabels[value],
  icon: eventTypeIcons[value],
}));

const REPEAT_CHOICES = [
  { value: 0, label: 'Never' },
  { value: 1, label: 'Weekly' },
  { value: 2, label: 'Every 2 weeks' },
];

interface Props {
  control: Control<EventFormValues>;
}

function RepeatFields({ control }: Props): ReactElement {
  const [startDate, repeatIntervalWeeks, repeatEndDate] = useWatch({
    control,
    name: ['startDate', 'repeatIntervalWeeks', 'repeatEndDate'],
  });
  const recurrence = getRecurrence({ repeatIntervalWeeks, repeatEndDate });
  const countHint = recurrence
    ? `${formatCount(listRepeatDates(startDate, recurrence).length + 1, 'time')} in all`
    : undefined;

  return (
    <>
      <ChoiceField
        control={control}
        name="repeatIntervalWeeks"
        label="Repeat"
        choices={REPEAT_CHOICES}
      />
      {repeatIntervalWeeks > 0 && (
        <DateTimeField
          control={control}
          name="repeatEndDate"
          label="Repeat until"
          hint={countHint}
          mode="date"
          initialValue={addMonths(startDate, SUGGESTED_REPEAT_MONTH_COUNT)}
          minimumDate={startDate}
          maximumDate={getMaximumRepeatEndDate(startDate)}
        />
      )}
    </>
  );
}

export function EventFields({ control, canRepeat }: Props & { canRepeat: boolean }): ReactElement {
  const { field: calendarField } = useController({ control, name: 'calendarId' });

  return (
    <>
      <ChoiceField control={control} name="type" label="Type" choices={TYPE_CHOICES} />
      <TextField control={control} name="title" label="Title" />
      <TimeFields control={control} />
      {canRepeat && <RepeatFields control={control} />}
      <TextField control={control} name="location" label="Location" isOptional />
      <CalendarSyncToggle calendarId={calendarField.value} onChange={calendarField.onChange} />
      <TextField control={control} name="notes" label="Notes" multiline isOptional />
    </>
  );
}
