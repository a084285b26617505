import type { Database } from '../database/database.ts';

export async function getSyncEpoch(database: Database): Promise<string> {
  const { syncEpoch } = await database
    .selectFrom('syncState')
    .select('syncEpoch')
    .executeTakeFirstOrThrow();
  return syncEpoch;
}
