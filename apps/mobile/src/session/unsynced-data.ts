import type { Database } from '../database/database.ts';
import { setSetting } from '../database/settings.ts';
import { accountSetting } from '../sync/manifest.ts';
import { deleteSyncedRecords } from '../sync/stored-records.ts';

export type UnsyncedRowCounts = Record<
  'outbox' | 'unsavedWrites' | 'documentUploads' | 'briefs',
  number
>;

/** Counts the rows, by table, that are the only copy of something that the user saved. */
export function countUnsyncedRows(database: Database): Promise<UnsyncedRowCounts> {
  const rowCount = database.fn.countAll<number>().as('rowCount');
  return database
    .selectNoFrom((builder) => [
      builder.selectFrom('outbox').select(rowCount).as('outbox'),
      builder.selectFrom('unsavedWrites').select(rowCount).as('unsavedWrites'),
      builder.selectFrom('documentUploads').select(rowCount).as('documentUploads'),
      builder
        .selectFrom('briefs')
        .select(rowCount)
        .where('editedContent', 'is not', null)
        .as('briefs'),
    ])
    .$castTo<UnsyncedRowCounts>()
    .executeTakeFirstOrThrow();
}

/** Deletes what the server can send again. */
export function eraseSyncedData(database: Database): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await deleteSyncedRecords(transaction);
    await transaction.deleteFrom('chats').execute();
    await transaction.deleteFrom('cachedImages').execute();
    await transaction.deleteFrom('narratives').execute();
    await transaction.deleteFrom('briefs').where('editedContent', 'is', null).execute();
    // The next session then shows no child until a manifest confirms the user's access.
    await setSetting(transaction, accountSetting, null);
  });
}
