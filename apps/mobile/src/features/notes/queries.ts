import type { NoteCategory } from '@care/domain/notes/care-note';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import { listRecords, type LocalRecord } from '../../database/records.ts';
import { matchSearchText } from '../../database/text-search.ts';

export interface NoteFilter {
  category?: NoteCategory | null;
  startDate?: string | null;
  endDate?: string | null;
  searchText?: string;
}

/** Newest first and, at one instant, last stored first. Without `limit`, lists every match. */
export function listNotes(
  database: Database,
  childId: string,
  { category, startDate, endDate, searchText }: NoteFilter,
  limit?: number,
): Promise<LocalRecord<'notes'>[]> {
  return listRecords(database, 'notes', childId, (allNotes) => {
    let query = allNotes
      .orderBy('occurredDate', 'desc')
      .orderBy('occurredAt', 'desc')
      .orderBy(sql`rowid`, 'desc');
    if (category) query = query.where('category', '=', category);
    if (startDate) query = query.where('occurredDate', '>=', startDate);
    if (endDate) query = query.where('occurredDate', '<=', endDate);
    if (searchText) query = query.where(matchSearchText('searchText', searchText));
    return limit === undefined ? query : query.limit(limit);
  });
}
