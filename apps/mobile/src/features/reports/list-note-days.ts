import { BEHAVIOUR_NOTE_FIELDS, type NoteDay } from '@care/domain/insights/note-day';
import { NOTE_CATEGORIES } from '@care/domain/notes/care-note';
import type { DateRange } from '@care/domain/time/dates';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';

/** Every column that this reads is in the index of notes by date. */
export async function listNoteDays(
  database: Database,
  childId: string,
  { startDate, endDate }: DateRange,
): Promise<NoteDay[]> {
  const categoryCounts = NOTE_CATEGORIES.map(
    (category) =>
      sql`${sql.lit(category)}, count(*) filter (where category = ${sql.lit(category)})`,
  );
  const { rows } = await sql<{ day: string }>`
    select json_object(
      'date', occurredDate,
      'categoryCounts', json_object(${sql.join(categoryCounts)}),
      'sleepNotes', json_group_array(
        json_object('sleepHours', sleepHours, 'isNap', iif(isNap, json('true'), json('false')))
      ) filter (where category = 'sleep'),
      'moodScores', json_group_array(moodScore) filter (where moodScore is not null),
      'behaviourNotes', json_group_array(${buildJsonObject(BEHAVIOUR_NOTE_FIELDS)})
        filter (where category = 'behaviour')
    ) as day
    from notes
    where childId = ${childId} and deletedAt is null
      and occurredDate between ${startDate} and ${endDate}
    group by occurredDate order by occurredDate
  `.execute(database);
  return rows.map(({ day }) => JSON.parse(day) as NoteDay);
}
