import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import type { DraftKey } from '../../session/drafts.ts';

const KEY_PREFIX = 'notes:';

/** The draft of a deleted note has no editor left, so the editor of a new note takes it over. */
export async function findNoteDraftKey(
  database: Database,
  childId: string,
  noteId: string | undefined,
): Promise<DraftKey> {
  if (noteId) return { childId, key: KEY_PREFIX + noteId };

  const orphanedDraft = await database
    .selectFrom('drafts')
    .innerJoin('notes', 'notes.childId', 'drafts.childId')
    .select('key')
    .where('drafts.childId', '=', childId)
    .where('notes.id', '=', sql<string>`replace(key, ${KEY_PREFIX}, '')`)
    .where('notes.deletedAt', 'is not', null)
    .executeTakeFirst();
  return { childId, key: orphanedDraft?.key ?? `${KEY_PREFIX}new` };
}
