import {
  WRITABLE_COLLECTION_NAMES,
  type WritableCollectionName,
} from '@care/domain/sync/collections';
import { hasSameContent } from '@care/domain/sync/merge-edits';
import type { BaseRecord } from '@care/domain/sync/record';
import { sql } from 'kysely';

import { deleteSyncedRecords } from './stored-records.ts';
import type { CollectionKey, SyncContext } from './sync-context.ts';
import type { Database } from '../database/database.ts';
import { getSetting, setSetting, type Setting } from '../database/settings.ts';

export const syncEpochSetting: Setting<string | null> = { key: 'syncEpoch', defaultValue: null };
export const restoreDetectedAtSetting: Setting<string | null> = {
  key: 'restoreDetectedAt',
  defaultValue: null,
};

/**
 * A new `syncEpoch` means that the server was restored from a backup. The device then queues the
 * rows that its user last wrote, drops the rest and pulls from 0. Returns whether the epoch is new.
 */
export async function applySyncEpoch(
  { userId, clock }: SyncContext,
  transaction: Database,
  syncEpoch: string,
): Promise<boolean> {
  const previousEpoch = await getSetting(transaction, syncEpochSetting);
  if (previousEpoch === syncEpoch) return false;
  if (previousEpoch) await setSetting(transaction, restoreDetectedAtSetting, clock.lastServerTime);

  await transaction.updateTable('outbox').set({ serverRecord: null, isDiverged: 1 }).execute();
  for (const collection of WRITABLE_COLLECTION_NAMES) {
    await sql`
      insert or ignore into outbox
        (childId, collection, recordId, baseRecords, isDiverged, lastServerTime)
      select childId, ${collection}, id, json_array(json(record)), 1, ${clock.lastServerTime}
      from ${sql.table(collection)} where record ->> 'updatedBy' = ${userId}
    `.execute(transaction);
  }
  await deleteSyncedRecords(transaction);
  await setSetting(transaction, syncEpochSetting, syncEpoch);
  return true;
}

interface QueuedRow {
  sequence: number;
  collection: WritableCollectionName;
  record: string;
  pulledRecord: string;
}

/** Two devices can give different edits the same `updatedAt`: 1 ms after that of the edited row. */
function isOnServer(row: QueuedRow): boolean {
  const record = JSON.parse(row.record) as BaseRecord;
  const pulledRecord = JSON.parse(row.pulledRecord) as BaseRecord;
  return (
    record.updatedAt === pulledRecord.updatedAt &&
    hasSameContent(row.collection, record, pulledRecord)
  );
}

/** Removes the entries that `applySyncEpoch` queued for writes that the backup turns out to hold. */
export async function dequeueRestoredWrites(
  transaction: Database,
  { childId, collection }: CollectionKey,
  pulledRecords: BaseRecord[],
): Promise<void> {
  const { rows } = await sql<QueuedRow>`
    select sequence, collection, record, pulled.value as pulledRecord
    from json_each(${JSON.stringify(pulledRecords)}) as pulled
    cross join outbox on outbox.childId = ${childId} and collection = ${collection}
      and recordId = pulled.value ->> 'id' and isDiverged
    cross join ${sql.table(collection)} as pending
      on pending.childId = ${childId} and pending.id = recordId
  `.execute(transaction);
  const sequences = rows.filter(isOnServer).map(({ sequence }) => sequence);
  await transaction.deleteFrom('outbox').where('sequence', 'in', sequences).execute();
}
