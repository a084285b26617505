import {
  WRITABLE_COLLECTION_NAMES,
  writableCollections,
  type PushedRecord,
  type WritableCollection,
  type WritableCollectionName,
} from '@care/domain/sync/collections';
import { validateInput } from '@care/domain/validation/validate-input';

import type { OutboxKey } from './outbox.ts';
import { findStoredRecord, storeRecords } from './stored-records.ts';
import type { SyncContext } from './sync-context.ts';
import type { Database } from '../database/database.ts';

/** A whole record to create or replace. Setting `deletedAt` deletes it, and null restores it. */
export type RecordInput<Name extends WritableCollectionName> = Omit<
  PushedRecord<Name>,
  'updatedAt' | 'deletedAt'
> & { deletedAt?: string | null };

export type RecordInputs = { [Name in WritableCollectionName]?: RecordInput<Name>[] };

async function writeRecord(
  { userId, clock }: SyncContext,
  transaction: Database,
  key: OutboxKey,
  input: { id: string },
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
  await storeRecords(transaction, key, [record]);

  // Without an entry, the stored row is the server's copy. An existing entry already holds it.
  const { lastServerTime } = clock;
  await transaction
    .insertInto('outbox')
    .values({
      ...key,
      recordId: input.id,
      serverRecord: storedRecord && JSON.stringify(storedRecord),
      lastServerTime,
    })
    .onConflict((conflict) => conflict.doUpdateSet({ lastServerTime }))
    .execute();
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
