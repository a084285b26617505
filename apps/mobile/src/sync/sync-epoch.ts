import { WRITABLE_COLLECTION_NAMES } from '@care/domain/sync/collections';
import { sql } from 'kysely';

import { deleteSyncedRecords } from './stored-records.ts';
import type { SyncContext } from './sync-context.ts';
import type { Database } from '../database/database.ts';
import { getSetting, setSetting, type Setting } from '../database/settings.ts';

export const syncEpochSetting: Setting<string | null> = { key: 'syncEpoch', defaultValue: null };

/**
 * A new `syncEpoch` means that the server was restored from a backup. The device then queues the
 * rows that its user last wrote, drops the rest and pulls from 0. Returns whether the epoch is new.
 */
export async function applySyncEpoch(
  { userId, clock }: SyncContext,
  transaction: Database,
  syncEpoch: string,
): Promise<boolean> {
  if ((await getSetting(transaction, syncEpochSetting)) === syncEpoch) return false;

  await transaction.updateTable('outbox').set({ serverRecord: null, baseRecord: null }).execute();
  for (const collection of WRITABLE_COLLECTION_NAMES) {
    await sql`
      insert or ignore into outbox (childId, collection, recordId, lastServerTime)
      select childId, ${collection}, id, ${clock.lastServerTime}
      from ${sql.table(collection)} where record ->> 'updatedBy' = ${userId}
    `.execute(transaction);
  }
  await deleteSyncedRecords(transaction);
  await setSetting(transaction, syncEpochSetting, syncEpoch);
  return true;
}
