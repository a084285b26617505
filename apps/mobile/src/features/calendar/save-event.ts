import type { EventContent } from '@care/domain/calendar/event';
import { applyEdit, applyEditToFollowingEvent, createSeries } from '@care/domain/calendar/series';
import type { Child } from '@care/domain/children/child';

import { findSyncCalendarId, setSyncCalendarId } from './event-copies.ts';
import { convertFormValuesToEvent, getRecurrence, type EventFormValues } from './event-form.ts';
import { listFollowingEvents } from './queries.ts';
import { findRecord } from '../../database/records.ts';
import type { Session } from '../../session/session.ts';

export type SeriesScope = 'thisEvent' | 'thisAndFollowing';

interface Submission {
  /** The event as the editor opened it. */
  initialEvent: EventContent;
  values: EventFormValues;
  scope: SeriesScope;
}

export async function saveEvent(
  { database, services, writeRecords }: Session,
  { id: childId, timeZone }: Child,
  { initialEvent, values, scope }: Submission,
): Promise<void> {
  const edit = {
    before: initialEvent,
    after: convertFormValuesToEvent(values, initialEvent, timeZone),
  };
  const storedEvent = await findRecord(database, 'events', childId, initialEvent.id);
  const editedEvent = applyEdit(storedEvent ?? initialEvent, edit);
  const followingEvents =
    storedEvent && scope === 'thisAndFollowing'
      ? await listFollowingEvents(database, storedEvent)
      : [];

  const recurrence = getRecurrence(values);
  const events = recurrence
    ? createSeries(editedEvent, recurrence, { timeZone, generateId: services.generateId })
    : [
        editedEvent,
        ...followingEvents.map((event) => applyEditToFollowingEvent(event, edit, timeZone)),
      ];

  // Unless the user changed the calendar, each following event keeps its own.
  const storedCalendarId = await findSyncCalendarId(database, childId, initialEvent.id);
  if (recurrence || values.calendarId !== storedCalendarId)
    await setSyncCalendarId(database, childId, events, values.calendarId);
  await writeRecords(childId, { events });
}
