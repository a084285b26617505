import type { Generated } from 'kysely';

export interface CalendarTables {
  /**
   * An event's copy in one device calendar. It has no foreign key, because the row must outlive its
   * event and its child until the copy is deleted.
   */
  eventCopies: {
    childId: string;
    eventId: string;
    calendarId: string;
    syncEnabled: 0 | 1;
    deviceEventId: string | null;
    /** A JSON array of each start that the copy can have. It is empty when there is no copy. */
    candidateStarts: Generated<string>;
    /** A JSON array of the event's values that the copy shows. Null until a write completes. */
    copiedFields: string | null;
  };
}

export const calendarTableStatements = [
  `create table eventCopies (
    childId text not null, eventId text not null, calendarId text not null,
    syncEnabled integer not null, deviceEventId text,
    candidateStarts text not null default '[]', copiedFields text,
    primary key (childId, eventId, calendarId)
  )`,
];
