import type { CareNote } from '@care/domain/notes/care-note';
import type { DateRange } from '@care/domain/time/dates';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { ExcerptScope } from './excerpt-scope.ts';
import type { Tables } from '../../../database/database.ts';
import type { Transaction } from '../../../database/transaction.ts';

/** More than any section can hold, so that reaching it marks the section as cut. */
const MAXIMUM_NOTE_COUNT = 400;
const MAXIMUM_SEARCH_TERM_COUNT = 16;

function matchAnyRange(ranges: DateRange[]): RawBuilder<boolean> {
  const conditions = ranges.map(
    ({ startDate, endDate }) => sql`occurred_date between ${startDate} and ${endDate}`,
  );
  return sql`(${sql.join([sql`false`, ...conditions], sql` or `)})`;
}

function selectNotes(
  transaction: Transaction,
  childId: string,
  ranges: DateRange[],
): SelectQueryBuilder<Tables, 'notes', object> {
  return transaction
    .selectFrom('notes')
    .where('childId', '=', childId)
    .where('deletedAt', 'is', null)
    .where(matchAnyRange(ranges));
}

export function listRecentNotes(
  transaction: Transaction,
  { child, range }: ExcerptScope,
): Promise<CareNote[]> {
  return selectNotes(transaction, child.id, [range])
    .selectAll()
    .orderBy('occurredDate', 'desc')
    .orderBy('occurredAt', 'desc')
    .limit(MAXIMUM_NOTE_COUNT)
    .execute();
}

/** Milestones come first, then texts that are not repeated, spread over the dates. */
export function listPeriodNotes(
  transaction: Transaction,
  { child, periods }: ExcerptScope,
): Promise<CareNote[]> {
  return selectNotes(transaction, child.id, periods)
    .selectAll()
    .orderBy('isMilestone', 'desc')
    .orderBy(sql`count(*) over (partition by text) > 1`)
    .orderBy(sql`row_number() over (partition by occurred_date order by length(text) desc)`)
    .orderBy('occurredAt', 'desc')
    .limit(MAXIMUM_NOTE_COUNT)
    .execute();
}

/**
 * Ranks notes by the inverse document frequency of the question's word stems, so that one rare word
 * outweighs several common ones. Equal scores alternate between the oldest and the newest note, which
 * answers both "first" and "last". A stored tsvector would slow every push, so this scans the text.
 */
export async function listMatchingNotes(
  transaction: Transaction,
  { child, range, periods, question }: ExcerptScope,
): Promise<CareNote[]> {
  const { rows } = await sql<CareNote>`
    with terms as materialized (
      -- The stemmer turns a final "y" into "i": "happy" and "happiness" both give "happi".
      select rtrim(lexeme, 'i') as prefix, '\\m' || regexp_replace(lexeme, 'i$', '[iy]') as pattern
      from unnest(to_tsvector('english', ${question}))
      where length(lexeme) >= 2 and lexeme !~ '[[:punct:][:digit:][:space:]]'
      order by positions[1] desc limit ${MAXIMUM_SEARCH_TERM_COUNT}
    ), candidates as materialized (
      select id, occurred_at, occurred_date, is_milestone,
        lower(concat_ws(' ', text, antecedent, caregiver_response, tags)) as searched_text
      from notes where child_id = ${child.id} and deleted_at is null and ${matchAnyRange([range])}
    ), matches as materialized (
      select id, occurred_at, occurred_date, is_milestone, prefix
      from candidates join terms
        on case when strpos(searched_text, prefix) > 0 then searched_text ~ pattern end
    ), weights as (
      select prefix, round(100 * ln(1 + (select count(*) from candidates)::float / count(*))) as weight
      from matches group by prefix
    ), scores as (
      select id, occurred_at, occurred_date, is_milestone, sum(weight) as score
      from matches join weights using (prefix) group by 1, 2, 3, 4
    ), best_matches as (
      select id from scores
      window ties as (partition by score)
      order by score * (1 + ${matchAnyRange(periods)}::int) desc, is_milestone desc, least(
        row_number() over (ties order by occurred_at), row_number() over (ties order by occurred_at desc)
      )
      limit ${MAXIMUM_NOTE_COUNT}
    )
    select notes.* from unnest(array(table best_matches)) with ordinality as ranks (id, rank)
    join notes using (id) where child_id = ${child.id} order by rank
  `.execute(transaction);
  return rows;
}
