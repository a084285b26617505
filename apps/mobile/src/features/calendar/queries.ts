import type { CalendarEvent } from '@care/domain/calendar/event';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../database/database.ts';
import { listRecords, type LocalRecord } from '../../database/records.ts';

export type LocalEvent = LocalRecord<'events'>;

/** Includes `startAt` and excludes `endAt`. */
export interface TimeRange {
  startAt: Date;
  endAt: Date;
}

const eventEndAt = sql<string>`coalesce(endAt, startAt)`;
const isNotDone = sql<boolean>`done = 0`;
const isTask = sql<boolean>`type = 'task'`;

/** The bound on `startAt` changes no result, but lets its index skip the years of past events. */
function endsAtOrAfter(childId: string, instant: Date): RawBuilder<boolean> {
  const isoInstant = instant.toISOString();
  return sql`${eventEndAt} >= ${isoInstant} and startAt >= (
    select coalesce(min(min(startAt), ${isoInstant}), ${isoInstant}) from events
    where childId = ${childId} and deletedAt is null and endAt >= ${isoInstant}
  )`;
}

/** Lists the events that start or continue in `range`, earliest first. */
export function listEvents(
  database: Database,
  childId: string,
  range: TimeRange,
): Promise<LocalEvent[]> {
  const rangeStartAt = range.startAt.toISOString();
  return listRecords(database, 'events', childId, (query) =>
    query
      .where(endsAtOrAfter(childId, range.startAt))
      .where('startAt', '<', range.endAt.toISOString())
      .where((where) => where('startAt', '>=', rangeStartAt).or(eventEndAt, '>', rangeStartAt))
      .orderBy('startAt')
      .orderBy('id'),
  );
}

/** Lists the first `limit` events that have not ended before `startAt`, earliest first. */
export function listEventsFrom(
  database: Database,
  childId: string,
  { startAt, limit }: { startAt: Date; limit: number },
): Promise<LocalEvent[]> {
  return listRecords(database, 'events', childId, (query) =>
    query.where(endsAtOrAfter(childId, startAt)).orderBy('startAt').orderBy('id').limit(limit),
  );
}

/**
 * Lists the first `limit` events that are not done and have not ended, earliest first. A task is
 * due on its date, so it stays listed for all of that date.
 */
export function listUpcomingEvents(
  database: Database,
  childId: string,
  { now, startOfToday, limit }: { now: Date; startOfToday: Date; limit: number },
): Promise<LocalEvent[]> {
  return listRecords(database, 'events', childId, (query) =>
    query
      .where(isNotDone)
      .where(endsAtOrAfter(childId, startOfToday))
      .where((where) => where(eventEndAt, '>=', now.toISOString()).or(isTask))
      .orderBy('startAt')
      .orderBy('id')
      .limit(limit),
  );
}

/** Lists the tasks that ended before `instant` and are not done, earliest first. */
export function listOverdueTasks(
  database: Database,
  childId: string,
  instant: Date,
): Promise<LocalEvent[]> {
  return listRecords(database, 'events', childId, (query) =>
    query
      .where(isTask)
      .where(isNotDone)
      .where(eventEndAt, '<', instant.toISOString())
      .orderBy('startAt')
      .orderBy('id'),
  );
}

/** Lists the other events of the series that do not start before `event`, earliest first. */
export async function listFollowingEvents(
  database: Database,
  { id, childId, seriesId, startAt }: CalendarEvent,
): Promise<LocalEvent[]> {
  if (seriesId === null) return [];
  return listRecords(database, 'events', childId, (query) =>
    query
      .where('seriesId', '=', seriesId)
      .where('startAt', '>=', startAt)
      .where('id', '!=', id)
      .orderBy('startAt'),
  );
}
