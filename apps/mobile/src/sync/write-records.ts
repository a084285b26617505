import {
  WRITABLE_COLLECTION_NAMES,
  writableCollections,
  type PushedRecord,
  type WritableCollection,
  type WritableCollectionName,
} from '@care/domain/sync/collections';
import { hasSameContent } from '@care/domain/sync/merge-edits';
import type { BaseRecord } from '@care/domain/sync/record';
import { validateInput } from '@care/domain/validation/validate-input';
import { sql } from 'kysely';

import { addUnsavedWrite, type OutboxKey } from './outbox.ts';
import { resolveEdits } from './resolve-edits.ts';
import { findStoredRecord, storeRecords, type StoredRecord } from './stored-records.ts';
import type { SyncContext } from './sync-context.ts';
import type { Database } from '../database/database.ts';

/** A whole record to create or replace. Setting `deletedAt` deletes it, and null restores it. */
export type RecordInput<Name extends WritableCollectionName> = Omit<
  PushedRecord<Name>,
  'updatedAt' | 'deletedAt'
> & {
  deletedAt?: string | null;
  /** The version that an editor opened. With it, a change that has synced since is not lost. */
  baseRecord?: BaseRecord | null;
};

export type RecordInputs = { [Name in WritableCollectionName]?: RecordInput<Name>[] };

interface QueuedWrite {
  record: BaseRecord;
  /** The row that `record` replaces. */
  storedRecord: BaseRecord | null;
  /** The version that `record` edits. Null for a new record, or if that version is unknown. */
  baseRecord: BaseRecord | null;
  isDiverged: boolean;
  lastServerTime: string;
}

async function queueRecord(
  transaction: Database,
  { childId, collection }: OutboxKey,
  { record, storedRecord, baseRecord, isDiverged, lastServerTime }: QueuedWrite,
): Promise<void> {
  await storeRecords(transaction, { childId, collection }, [record]);

  // A pending version can have reached the server, and other devices, without an acknowledgement.
  const extendedBaseRecords = sql<string>`json_insert(baseRecords, '$[#]', json(${JSON.stringify(storedRecord)}))`;
  await transaction
    .insertInto('outbox')
    .values({
      childId,
      collection,
      recordId: record.id,
      // Without an entry, the stored row is the server's copy.
      serverRecord: storedRecord && JSON.stringify(storedRecord),
      baseRecords: JSON.stringify(baseRecord ? [baseRecord] : []),
      isDiverged: Number(isDiverged),
      lastServerTime,
    })
    .onConflict((conflict) =>
      conflict.doUpdateSet({ lastServerTime, baseRecords: extendedBaseRecords }),
    )
    .execute();
}

async function writeRecord(
  { userId, clock }: SyncContext,
  transaction: Database,
  key: OutboxKey,
  { baseRecord, ...input }: { id: string; baseRecord?: BaseRecord | null },
): Promise<void> {
  const { schema, authorField }: WritableCollection = writableCollections[key.collection];
  const storedRecord = await findStoredRecord(transaction, key, input.id);

  // An edit must win over the row that it edits, even if another device's clock ran ahead.
  const earliestMs = storedRecord ? Date.parse(storedRecord.updatedAt) + 1 : 0;
  // The device's clock can have been set back since the last sync.
  const nowMs = Math.max(clock.getTime().getTime(), Date.parse(clock.lastServerTime));
  const updatedAt = new Date(Math.max(nowMs, earliestMs)).toISOString();

  const result = validateInput(schema, { ...input, updatedAt });
  if (!result.isValid)
    throw new Error(`Invalid ${key.collection} record id=${input.id}: ${result.description}`);
  const record = {
    [authorField]: userId,
    ...storedRecord,
    ...result.value,
    childId: key.childId,
    updatedBy: userId,
  };
  const resolvedRecord =
    baseRecord && storedRecord
      ? await resolveEdits(transaction, key, {
          baseRecords: [baseRecord],
          earlierRecord: storedRecord,
          laterRecord: record,
        })
      : record;
  await queueRecord(transaction, key, {
    record: resolvedRecord,
    storedRecord,
    baseRecord: storedRecord ?? baseRecord ?? null,
    isDiverged: false,
    lastServerTime: clock.lastServerTime,
  });
}

/** Writes the rows and their outbox entries in one transaction. It never waits for the network. */
export async function writeRecords(
  context: SyncContext,
  childId: string,
  inputs: RecordInputs,
): Promise<void> {
  const collectionNames = WRITABLE_COLLECTION_NAMES.filter((name) => name in inputs);

  await context.database.transaction().execute(async (transaction) => {
    for (const collection of collectionNames) {
      for (const input of inputs[collection] ?? []) {
        await writeRecord(context, transaction, { childId, collection }, input);
      }
    }
  });
  await context.invalidateTables([...collectionNames, 'outbox']);
}

/** Moves a "Not saved" write back to the outbox. It keeps its `updatedAt`, so a later edit wins. */
export async function requeueUnsavedWrite(
  { database, clock, invalidateTables }: SyncContext,
  write: OutboxKey & { id: number; record: StoredRecord },
): Promise<void> {
  const { collection, record } = write;

  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('unsavedWrites').where('id', '=', write.id).execute();
    const storedRecord = await findStoredRecord(transaction, write, record.id);
    if (!storedRecord || storedRecord.updatedAt < record.updatedAt) {
      const isDiverged = storedRecord?.version !== record.version;
      await queueRecord(transaction, write, {
        record,
        storedRecord,
        baseRecord: isDiverged ? null : storedRecord,
        isDiverged,
        lastServerTime: clock.lastServerTime,
      });
    } else if (!hasSameContent(collection, record, storedRecord)) {
      await addUnsavedWrite(transaction, write, record, 'SUPERSEDED');
    }
  });
  await invalidateTables([collection, 'outbox', 'unsavedWrites']);
}
