import type { CalendarEvent } from '@care/domain/calendar/event';
import type { Child } from '@care/domain/children/child';
import { addMonths } from '@care/domain/time/dates';
import { getStartOfDay } from '@care/domain/time/time-zones';

import type { Database } from '../../database/database.ts';
import { findRecord } from '../../database/records.ts';
import { listEvents } from '../calendar/queries.ts';

/**
 * Lists the appointment `eventId`, whatever its date, and then those of the next 12 months, earliest
 * first. A series appears once.
 */
export async function listAppointments(
  database: Database,
  { id: childId, timeZone }: Child,
  { today, eventId }: { today: string; eventId?: string },
): Promise<CalendarEvent[]> {
  const linkedEvent = eventId ? await findRecord(database, 'events', childId, eventId) : null;
  const upcomingEvents = await listEvents(database, childId, {
    startAt: getStartOfDay(today, timeZone),
    endAt: getStartOfDay(addMonths(today, 12), timeZone),
  });

  const appointmentsBySeries = new Map<string, CalendarEvent>();
  for (const event of linkedEvent ? [linkedEvent, ...upcomingEvents] : upcomingEvents) {
    const seriesKey = event.seriesId ?? event.id;
    if (event.type === 'appointment' && !appointmentsBySeries.has(seriesKey))
      appointmentsBySeries.set(seriesKey, event);
  }
  return [...appointmentsBySeries.values()];
}
