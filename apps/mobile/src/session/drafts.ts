import type { Database } from '../database/database.ts';

/**
 * Unsaved input, which survives the app being killed. A draft is deleted with its child. One whose
 * `key` starts with "<collection name>:" is also deleted when the user loses that collection.
 */
export interface DraftKey {
  childId: string;
  key: string;
}

export async function loadDraft<Value>(
  database: Database,
  { childId, key }: DraftKey,
): Promise<Value | null> {
  const row = await database
    .selectFrom('drafts')
    .select('value')
    .where((where) => where.and({ childId, key }))
    .executeTakeFirst();
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function saveDraft(
  database: Database,
  draftKey: DraftKey,
  value: unknown,
): Promise<void> {
  await database
    .replaceInto('drafts')
    .values({ ...draftKey, value: JSON.stringify(value) })
    .execute();
}

export async function deleteDraft(database: Database, { childId, key }: DraftKey): Promise<void> {
  await database
    .deleteFrom('drafts')
    .where((where) => where.and({ childId, key }))
    .execute();
}
