import type { Narrative } from '@care/domain/briefs/narrative';
import type { Child } from '@care/domain/children/child';
import type { DateRange } from '@care/domain/time/dates';

import type { Database } from '../../database/database.ts';

export async function findNarrative(
  database: Database,
  childId: string,
  { startDate, endDate }: DateRange,
): Promise<Narrative | null> {
  const narrative = await database
    .selectFrom('narratives')
    .select(['text', 'createdAt'])
    .where((where) => where.and({ childId, startDate, endDate }))
    .executeTakeFirst();
  return narrative ?? null;
}

/** Also deletes the narratives of earlier days: every range of Insights ends today. */
export async function storeNarrative(
  database: Database,
  { id: childId, rights }: Child,
  { startDate, endDate }: DateRange,
  { text, createdAt }: Narrative,
): Promise<void> {
  await database
    .replaceInto('narratives')
    .values({ childId, startDate, endDate, text, createdAt, rights: JSON.stringify(rights) })
    .execute();
  await database
    .deleteFrom('narratives')
    .where('childId', '=', childId)
    .where('endDate', '<', endDate)
    .execute();
}
