import type { NoteDay } from '@care/domain/insights/note-day';
import { NOTE_CATEGORIES } from '@care/domain/notes/care-note';
import type { DateRange } from '@care/domain/time/dates';
import { sql } from 'kysely';

import { selectIsoInstant } from '../../../database/json-fields.ts';
import type { Transaction } from '../../../database/transaction.ts';

export async function listNoteDays(
  transaction: Transaction,
  childId: string,
  { startDate, endDate }: DateRange,
): Promise<NoteDay[]> {
  const categoryCounts = NOTE_CATEGORIES.map(
    (category) =>
      sql`${sql.lit(category)}, count(*) filter (where category = ${sql.lit(category)})`,
  );
  const { rows } = await sql<NoteDay>`
    select occurred_date as date,
      json_build_object(${sql.join(categoryCounts)}) as category_counts,
      coalesce(
        json_agg(json_build_object('sleepHours', sleep_hours, 'isNap', is_nap is true))
          filter (where category = 'sleep'),
        '[]'
      ) as sleep_notes,
      coalesce(json_agg(mood_score) filter (where mood_score is not null), '[]') as mood_scores,
      coalesce(
        json_agg(json_build_object(
          'id', id, 'occurredAt', ${selectIsoInstant('occurredAt')}, 'occurredDate', occurred_date,
          'antecedent', antecedent, 'durationMinutes', duration_minutes
        )) filter (where category = 'behaviour'),
        '[]'
      ) as behaviour_notes
    from notes
    where child_id = ${childId} and deleted_at is null
      and occurred_date between ${startDate} and ${endDate}
    group by occurred_date order by occurred_date
  `.execute(transaction);
  return rows;
}
