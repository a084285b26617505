import { addMilliseconds, DAY_MS } from '@care/domain/time/durations';
import {
  EntityTypes,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';

import type { CalendarService, EventCopyReference } from '../services/calendar-service.ts';

const SEARCH_MARGIN_MS = 7 * DAY_MS;

/** The notes are the only text field that every calendar provider keeps, so they hold `eventId`. */
function buildCopyNotes(eventId: string): string {
  return `Added by Child Care Companion. Make changes in that app.\nReference: ${eventId}`;
}

async function findWritableCalendar(calendarId: string): Promise<ExpoCalendar | undefined> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.find(({ id, allowsModifications }) => id === calendarId && allowsModifications);
}

/**
 * A full sync of the calendar's account can change an id or assign it to another event, so only
 * `eventId` in the notes identifies a copy.
 */
async function findCopy(
  calendar: ExpoCalendar,
  { eventId, deviceEventId, candidateStarts }: EventCopyReference,
): Promise<ExpoCalendarEvent | undefined> {
  const isCopy = ({ notes }: ExpoCalendarEvent): boolean => notes?.includes(eventId) ?? false;

  if (deviceEventId !== null) {
    // `get` rejects for an event that the user deleted.
    const deviceEvent = await ExpoCalendarEvent.get(deviceEventId).catch(() => null);
    if (deviceEvent && isCopy(deviceEvent)) return deviceEvent;
  }
  for (const startAt of candidateStarts) {
    const deviceEvents = await calendar.listEvents(
      addMilliseconds(startAt, -SEARCH_MARGIN_MS),
      addMilliseconds(startAt, SEARCH_MARGIN_MS),
    );
    const copy = deviceEvents.find(isCopy);
    if (copy) return copy;
  }
  return undefined;
}

/** Asks for full access: with iOS's write-only access, a copy could not be updated or deleted. */
export function createCalendarService(): CalendarService {
  return {
    hasPermission: async () => (await getCalendarPermissions()).granted,
    requestPermission: async () => (await requestCalendarPermissions()).granted,

    async listWritableCalendars() {
      const calendars = await getCalendars(EntityTypes.EVENT);
      // Only Android sets `isVisible` and `isPrimary`. It lists no events of a hidden calendar.
      return calendars
        .filter(({ allowsModifications, isVisible = true }) => allowsModifications && isVisible)
        .sort(
          (first, second) => Number(second.isPrimary ?? false) - Number(first.isPrimary ?? false),
        )
        .map(({ id, title, source }) => ({ id, title, accountName: source.name }));
    },

    async saveEvent(reference, { startAt, endAt, ...details }) {
      const calendar = await findWritableCalendar(reference.calendarId);
      if (!calendar) return null;

      const properties = { ...details, startDate: new Date(startAt), endDate: new Date(endAt) };
      const copy = await findCopy(calendar, reference);
      if (copy) {
        await copy.update(properties);
        return copy.id;
      }
      const notes = buildCopyNotes(reference.eventId);
      return (await calendar.createEvent({ ...properties, notes })).id;
    },

    async deleteEvent(reference) {
      const calendar = await findWritableCalendar(reference.calendarId);
      const copy = calendar && (await findCopy(calendar, reference));
      await copy?.delete();
    },
  };
}
