import { WRITABLE_COLLECTION_NAMES } from '@care/domain/sync/collections';
import {
  getPushEndpoint,
  type ExpectedVersion,
  type PushResult,
} from '@care/domain/sync/endpoints';
import { hasSameContent } from '@care/domain/sync/merge-edits';

import {
  deleteOutboxEntry,
  listOutboxEntries,
  listOutboxKeys,
  moveToUnsavedWrites,
  reloadOutboxEntry,
  setServerRecord,
  type OutboxEntry,
  type OutboxKey,
} from './outbox.ts';
import { rebaseEntry } from './rebase-entry.ts';
import { reduceSizeAfterTimeout } from './request-size.ts';
import { deleteStoredRecord, storeRecords } from './stored-records.ts';
import type { CollectionKey, SyncContext } from './sync-context.ts';
import { hasErrorCode } from '../api/request-error.ts';
import type { Database } from '../database/database.ts';

const BATCH_SIZE = 100;

/**
 * Returns the earliest time at which the edit can have been made. The current time would let it
 * overwrite a later edit from another device.
 */
function getEarliestUpdatedAt({ baseRecords: [firstBase], lastServerTime }: OutboxEntry): string {
  // Without a version, firstBase is unacknowledged, and can have the same clock skew.
  const baseUpdatedMs = firstBase?.version ? Date.parse(firstBase.updatedAt) : 0;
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

/** An entry that stays in the outbox is sent again with the next batch. */
async function applyResult(
  transaction: Database,
  sentEntry: OutboxEntry,
  result: PushResult,
): Promise<void> {
  const entry = await reloadOutboxEntry(transaction, sentEntry);
  const wasEditedSinceSent = entry.record.updatedAt !== sentEntry.record.updatedAt;

  if (result.status === 'rejected') {
    if (!wasEditedSinceSent) await applyRejection(transaction, entry, result);
  } else if (wasEditedSinceSent && result.status === 'superseded') {
    await setServerRecord(transaction, entry, result.record);
  } else if (wasEditedSinceSent || result.status === 'conflict') {
    await rebaseEntry(transaction, entry, result);
  } else {
    const isLost =
      result.status === 'superseded' &&
      !hasSameContent(entry.collection, entry.record, result.record);
    if (isLost) await moveToUnsavedWrites(transaction, entry, 'SUPERSEDED');
    else await deleteOutboxEntry(transaction, entry);
    await storeRecords(transaction, entry, [result.record]);
  }
}

/** Omits new records, which have no row to check. No row has version 0, so any row conflicts. */
function listExpectedVersions(entries: OutboxEntry[]): ExpectedVersion[] {
  return entries
    .filter(({ baseRecords, isDiverged }) => baseRecords.length > 0 || isDiverged)
    .map(({ record, baseRecords: [firstBase], isDiverged }) => ({
      id: record.id,
      version: isDiverged ? 0 : (firstBase?.version ?? 0),
    }));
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
      body: { records, expectedVersions: listExpectedVersions(entries) },
    });
    return results;
  } catch (error) {
    if (!hasErrorCode(error, 'FORBIDDEN', 'CHILD_ARCHIVED')) throw error;
    const errorCode = error.errorCode === 'FORBIDDEN' ? 'FORBIDDEN' : 'CHILD_ARCHIVED';
    return records.map(({ id }) => ({ id, status: 'rejected', errorCode, message: error.message }));
  }
}

async function pushBatch(
  context: SyncContext,
  key: OutboxKey,
  entries: OutboxEntry[],
): Promise<void> {
  const results = await sendEntries(context, key, entries);
  await context.database.transaction().execute(async (transaction) => {
    for (const [index, entry] of entries.entries()) {
      const result = results[index];
      if (!result) throw new Error(`The push response has no result at index=${index}`);
      await applyResult(transaction, entry, result);
    }
  });
  void context.invalidateTables([key.collection, 'outbox', 'unsavedWrites']);
}

async function pushCollection(
  context: SyncContext,
  { lastSequence, ...key }: OutboxKey & { lastSequence: number },
): Promise<void> {
  let limit = BATCH_SIZE;
  for (;;) {
    const entries = await listOutboxEntries(context.database, key, { lastSequence, limit });
    if (entries.length === 0) return;
    try {
      await pushBatch(context, key, entries);
    } catch (error) {
      limit = reduceSizeAfterTimeout(error, entries.length);
    }
  }
}

/**
 * Pushes the entries that exist now, and stops at `deferredKey`. A later entry waits for the
 * next sync, because it can reference a new record of a collection that is already pushed.
 */
export async function pushOutbox(
  context: SyncContext,
  deferredKey: CollectionKey | null,
): Promise<void> {
  const keys = await listOutboxKeys(context.database);
  for (const collectionName of WRITABLE_COLLECTION_NAMES) {
    if (collectionName === deferredKey?.collection) return;
    for (const key of keys.filter(({ collection }) => collection === collectionName)) {
      await pushCollection(context, key);
    }
  }
}
