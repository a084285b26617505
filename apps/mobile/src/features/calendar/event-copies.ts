// The queries on `eventCopies`. A screen records the user's choice; calendarListener acts on it.
import type { CalendarEvent } from '@care/domain/calendar/event';
import { sql, type Updateable } from 'kysely';

import type { Database, Tables } from '../../database/database.ts';
import type { EventCopyReference } from '../../services/calendar-service.ts';

export const NO_COPY = { deviceEventId: null, candidateStarts: '[]', copiedFields: null };

/** `updatedAt` cannot replace these: it stays when sync merges another edit into a pending one. */
const eventFieldsJson = sql<string>`json_extract(
  events.record, '$.title', '$.done', '$.location', '$.startAt', '$.endAt'
)`;

export interface StaleCopy extends EventCopyReference {
  childId: string;
  /** What the copy must show. Null if it must be deleted. */
  source: { event: CalendarEvent; timeZone: string; fieldsJson: string } | null;
}

/** Returns the device calendar that the event is copied to, or null. */
export async function findSyncCalendarId(
  database: Database,
  childId: string,
  eventId: string,
): Promise<string | null> {
  const row = await database
    .selectFrom('eventCopies')
    .select('calendarId')
    .where((where) => where.and({ childId, eventId, syncEnabled: 1 }))
    .executeTakeFirst();
  return row?.calendarId ?? null;
}

/** Chooses the device calendar that the events are copied to. A null `calendarId` means none. */
export function setSyncCalendarId(
  database: Database,
  childId: string,
  events: { id: string }[],
  calendarId: string | null,
): Promise<void> {
  const eventIds = events.map(({ id }) => id);
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('eventCopies')
      .set({ syncEnabled: 0 })
      .where('childId', '=', childId)
      .where('eventId', 'in', eventIds)
      .execute();
    if (calendarId === null) return;

    await transaction
      .insertInto('eventCopies')
      .values(
        eventIds.map((eventId) => ({ childId, eventId, calendarId, syncEnabled: 1 as const })),
      )
      .onConflict((conflict) => conflict.doUpdateSet({ syncEnabled: 1 }))
      .execute();
  });
}

/** Lists the copies that are missing, outdated or to be deleted. */
export async function listStaleCopies(database: Database): Promise<StaleCopy[]> {
  const rows = await database
    .selectFrom('eventCopies')
    .leftJoin('children', 'children.id', 'eventCopies.childId')
    .leftJoin('events', (join) =>
      join
        .onRef('events.childId', '=', 'eventCopies.childId')
        .onRef('events.id', '=', 'eventId')
        .on('deletedAt', 'is', null)
        .on('syncEnabled', '=', 1),
    )
    .select(['eventCopies.childId', 'eventId', 'calendarId', 'deviceEventId', 'candidateStarts'])
    .select(['events.record', sql<string>`children.record ->> 'timeZone'`.as('timeZone')])
    .select(eventFieldsJson.as('fieldsJson'))
    .where(
      sql<boolean>`case
        when events.record is null then candidateStarts != ${NO_COPY.candidateStarts}
        else copiedFields is not ${eventFieldsJson}
      end`,
    )
    .orderBy('startAt')
    .execute();

  return rows.map(({ record, timeZone, fieldsJson, candidateStarts, ...row }) => ({
    ...row,
    candidateStarts: JSON.parse(candidateStarts) as string[],
    source: record ? { event: JSON.parse(record) as CalendarEvent, timeZone, fieldsJson } : null,
  }));
}

export async function updateCopyRow(
  database: Database,
  { childId, eventId, calendarId }: StaleCopy,
  changes: Updateable<Tables['eventCopies']>,
): Promise<void> {
  await database
    .updateTable('eventCopies')
    .set(changes)
    .where((where) => where.and({ childId, eventId, calendarId }))
    .execute();
}

/** Keeps the row of a deleted event, so that Undo also restores its copy. */
export async function deleteUnusedCopyRows(database: Database): Promise<void> {
  await database
    .deleteFrom('eventCopies')
    .where('candidateStarts', '=', NO_COPY.candidateStarts)
    .where((where) =>
      where('syncEnabled', '=', 0).or(
        'childId',
        'not in',
        where.selectFrom('children').select('id'),
      ),
    )
    .execute();
}

export async function disableAllCopies(database: Database): Promise<void> {
  await database.updateTable('eventCopies').set({ syncEnabled: 0 }).execute();
}
