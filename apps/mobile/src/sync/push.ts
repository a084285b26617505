import { WRITABLE_COLLECTION_NAMES, writableCollections } from '@care/domain/sync/collections';
import { getPushEndpoint, type PushResult } from '@care/domain/sync/endpoints';
import type { BaseRecord } from '@care/domain/sync/record';
import { copyDeclaredKeys } from '@care/domain/validation/validate-input';
import isDeepEqual from 'fast-deep-equal';

import {
  deleteOutboxEntry,
  listOutboxEntries,
  listOutboxKeys,
  moveToUnsavedWrites,
  setServerRecord,
  type OutboxEntry,
  type OutboxKey,
} from './outbox.ts';
import { deleteStoredRecord, findStoredRecord, storeRecords } from './stored-records.ts';
import type { SyncContext } from './sync-context.ts';
import { hasErrorCode } from '../api/request-error.ts';
import type { Database } from '../database/database.ts';

const BATCH_SIZE = 100;

function hasSameContent({ collection, record }: OutboxEntry, serverRecord: BaseRecord): boolean {
  if (record.deletedAt !== null && serverRecord.deletedAt !== null) return true;
  const { schema } = writableCollections[collection];
  return isDeepEqual(
    copyDeclaredKeys(schema, record),
    copyDeclaredKeys(schema, { ...serverRecord, updatedAt: record.updatedAt }),
  );
}

/**
 * Returns the earliest time at which the edit can have been made. The current time would let it
 * overwrite a later edit from another device.
 */
function getEarliestUpdatedAt({ serverRecord, lastServerTime }: OutboxEntry): string {
  const serverUpdatedMs = serverRecord ? Date.parse(serverRecord.updatedAt) : 0;
  return new Date(Math.max(serverUpdatedMs, Date.parse(lastServerTime)) + 1).toISOString();
}

async function applyRejection(
  transaction: Database,
  entry: OutboxEntry,
  { errorCode }: Extract<PushResult, { status: 'rejected' }>,
): Promise<void> {
  const earliestUpdatedAt = getEarliestUpdatedAt(entry);
  if (errorCode === 'CLOCK_SKEW' && earliestUpdatedAt < entry.record.updatedAt) {
    await storeRecords(transaction, entry, [{ ...entry.record, updatedAt: earliestUpdatedAt }]);
    return;
  }

  await moveToUnsavedWrites(transaction, entry, errorCode);
  if (entry.serverRecord) await storeRecords(transaction, entry, [entry.serverRecord]);
  else await deleteStoredRecord(transaction, entry, entry.record.id);
}

async function applyResult(
  transaction: Database,
  entry: OutboxEntry,
  result: PushResult,
): Promise<void> {
  const currentRecord = await findStoredRecord(transaction, entry, entry.record.id);
  const wasEditedSinceSent = currentRecord?.updatedAt !== entry.record.updatedAt;

  if (result.status === 'rejected') {
    if (!wasEditedSinceSent) await applyRejection(transaction, entry, result);
  } else if (wasEditedSinceSent) {
    await setServerRecord(transaction, entry, result.record);
  } else {
    const isOverwritten = result.status === 'superseded' && !hasSameContent(entry, result.record);
    if (isOverwritten) await moveToUnsavedWrites(transaction, entry, 'SUPERSEDED');
    else await deleteOutboxEntry(transaction, entry);
    await storeRecords(transaction, entry, [result.record]);
  }
}

/** Returns one result for each entry. A 403 for rights rejects them all; any other failure throws. */
async function sendEntries(
  { api }: SyncContext,
  { childId, collection }: OutboxKey,
  entries: OutboxEntry[],
): Promise<PushResult[]> {
  const records = entries.map(({ record }) => record);
  try {
    const { results } = await api.sendRequest(getPushEndpoint(collection), {
      params: { childId },
      body: { records },
    });
    return results;
  } catch (error) {
    if (!hasErrorCode(error, 'FORBIDDEN', 'CHILD_ARCHIVED')) throw error;
    const errorCode = error.errorCode === 'FORBIDDEN' ? 'FORBIDDEN' : 'CHILD_ARCHIVED';
    return records.map(({ id }) => ({ id, status: 'rejected', errorCode, message: error.message }));
  }
}

async function pushCollection(
  context: SyncContext,
  key: OutboxKey & { lastSequence: number },
): Promise<void> {
  const { database, invalidateTables } = context;

  let entries = await listOutboxEntries(database, key, BATCH_SIZE);
  while (entries.length > 0) {
    const results = await sendEntries(context, key, entries);
    await database.transaction().execute(async (transaction) => {
      for (const [index, entry] of entries.entries()) {
        const result = results[index];
        if (!result) throw new Error(`The push response has no result at index=${index}`);
        await applyResult(transaction, entry, result);
      }
    });
    void invalidateTables([key.collection, 'outbox', 'unsavedWrites']);
    entries = await listOutboxEntries(database, key, BATCH_SIZE);
  }
}

/**
 * Pushes the entries that exist now. A later entry waits for the next sync, because it can
 * reference a new record of a collection that this call has already pushed.
 */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const keys = await listOutboxKeys(context.database);
  for (const collectionName of WRITABLE_COLLECTION_NAMES) {
    for (const key of keys.filter(({ collection }) => collection === collectionName)) {
      await pushCollection(context, key);
    }
  }
}
