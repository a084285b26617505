import { findSyncCalendarId } from './event-copies.ts';
import { listFollowingEvents, type LocalEvent } from './queries.ts';
import type { Database } from '../../database/database.ts';
import { findRecord } from '../../database/records.ts';

export interface EventDetails {
  event: LocalEvent;
  followingEvents: LocalEvent[];
  /** The device calendar that the event is copied to, or null. */
  calendarId: string | null;
}

/** Returns null for an unknown or deleted event. */
export async function loadEventDetails(
  database: Database,
  childId: string,
  eventId: string,
): Promise<EventDetails | null> {
  const event = await findRecord(database, 'events', childId, eventId);
  if (!event) return null;
  return {
    event,
    followingEvents: await listFollowingEvents(database, event),
    calendarId: await findSyncCalendarId(database, childId, eventId),
  };
}
