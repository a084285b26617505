import { hasClockSkew } from '@care/domain/sync/clock-skew';
import { WRITABLE_COLLECTION_NAMES } from '@care/domain/sync/collections';
import { getPushEndpoint, type PushResult } from '@care/domain/sync/endpoints';
import { hasSameContent } from '@care/domain/sync/merge-edits';

import {
  deleteOutboxEntry,
  listOutboxEntries,
  listOutboxKeys,
  moveToUnsavedWrites,
  setServerRecord,
  updateOutboxEntry,
  type OutboxEntry,
  type OutboxKey,
} from './outbox.ts';
import { resolveEdits } from './resolve-edits.ts';
import { deleteStoredRecord, findStoredRecord, storeRecords } from './stored-records.ts';
import type { SyncContext } from './sync-context.ts';
import { hasErrorCode } from '../api/request-error.ts';
import type { Database } from '../database/database.ts';

const BATCH_SIZE = 100;

/**
 * Returns the earliest time at which the edit can have been made. The current time would let it
 * overwrite a later edit from another device.
 */
function getEarliestUpdatedAt({ baseRecord, serverRecord, lastServerTime }: OutboxEntry): string {
  // Without a serverRecord, baseRecord is unacknowledged, and can have the same clock skew.
  const baseUpdatedMs = baseRecord && serverRecord ? Date.parse(baseRecord.updatedAt) : 0;
  return new Date(Math.max(baseUpdatedMs, Date.parse(lastServerTime)) + 1).toISOString();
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
  } else if (wasEditedSinceSent || result.status === 'conflict') {
    // The entry stays, so the next batch rebases it and sends it again.
    await setServerRecord(transaction, entry, result.record);
  } else {
    const isLost =
      result.status === 'superseded' &&
      !hasSameContent(entry.collection, entry.record, result.record);
    if (isLost) await moveToUnsavedWrites(transaction, entry, 'SUPERSEDED');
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
  const expectedVersions = entries
    .filter(({ baseRecord }) => baseRecord !== null)
    .map(({ record, serverRecord }) => ({ id: record.id, version: serverRecord?.version ?? 0 }));
  try {
    const { results } = await api.sendRequest(getPushEndpoint(collection), {
      params: { childId },
      body: { records, expectedVersions },
    });
    return results;
  } catch (error) {
    if (!hasErrorCode(error, 'FORBIDDEN', 'CHILD_ARCHIVED')) throw error;
    const errorCode = error.errorCode === 'FORBIDDEN' ? 'FORBIDDEN' : 'CHILD_ARCHIVED';
    return records.map(({ id }) => ({ id, status: 'rejected', errorCode, message: error.message }));
  }
}

/** Brings another device's earlier edit into the pending row, which is about to replace it. */
async function rebaseEntry(transaction: Database, entry: OutboxEntry, now: Date): Promise<void> {
  const { baseRecord, serverRecord, record } = entry;
  if (!baseRecord || !serverRecord || serverRecord.updatedAt <= baseRecord.updatedAt) return;
  if (record.updatedAt <= serverRecord.updatedAt || hasClockSkew(record.updatedAt, now)) return;

  const edits = { baseRecord, earlierRecord: serverRecord, laterRecord: record };
  await storeRecords(transaction, entry, [await resolveEdits(transaction, entry, edits)]);
  await updateOutboxEntry(transaction, entry, { baseRecord: JSON.stringify(serverRecord) });
}

function prepareBatch(
  { database, clock }: SyncContext,
  key: OutboxKey & { lastSequence: number },
): Promise<OutboxEntry[]> {
  return database.transaction().execute(async (transaction) => {
    for (const entry of await listOutboxEntries(transaction, key, BATCH_SIZE)) {
      await rebaseEntry(transaction, entry, clock.getTime());
      await updateOutboxEntry(transaction, entry, { sentUpdatedAt: entry.record.updatedAt });
    }
    return listOutboxEntries(transaction, key, BATCH_SIZE);
  });
}

async function pushCollection(
  context: SyncContext,
  key: OutboxKey & { lastSequence: number },
): Promise<void> {
  const { database, invalidateTables } = context;

  let entries = await prepareBatch(context, key);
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
    entries = await prepareBatch(context, key);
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
