import type { WritableCollectionName } from '@care/domain/sync/collections';
import type { BaseRecord, VersionedRecord } from '@care/domain/sync/record';
import { sql } from 'kysely';

import type { CollectionKey } from './sync-context.ts';
import type { Database } from '../database/database.ts';
import type { UnsavedReason } from '../database/tables/sync.ts';

export type OutboxKey = CollectionKey<WritableCollectionName>;

export interface OutboxEntry extends OutboxKey {
  sequence: number;
  /** The pending row, as it was when the entry was read. */
  record: BaseRecord;
  serverRecord: VersionedRecord | null;
  baseRecord: BaseRecord | null;
  lastServerTime: string;
}

export async function countOutboxEntries(database: Database): Promise<number> {
  const { entryCount } = await database
    .selectFrom('outbox')
    .select(sql<number>`count(*)`.as('entryCount'))
    .executeTakeFirstOrThrow();
  return entryCount;
}

/** Lists the collections that have entries, each with the sequence of its last entry. */
export function listOutboxKeys(
  database: Database,
): Promise<(OutboxKey & { lastSequence: number })[]> {
  return database
    .selectFrom('outbox')
    .select(['childId', 'collection', sql<number>`max(sequence)`.as('lastSequence')])
    .groupBy(['childId', 'collection'])
    .execute();
}

/** Lists a collection's entries, oldest first. SQLite treats a `limit` of -1 as none. */
export async function listOutboxEntries(
  database: Database,
  { childId, collection, lastSequence }: OutboxKey & { lastSequence: number },
  limit = -1,
): Promise<OutboxEntry[]> {
  const { rows } = await sql<{
    sequence: number;
    record: string;
    serverRecord: string | null;
    baseRecord: string | null;
    lastServerTime: string;
  }>`
    select sequence, record, serverRecord, baseRecord, lastServerTime
    from outbox cross join ${sql.table(collection)} as pending
      on pending.childId = outbox.childId and pending.id = outbox.recordId
    where outbox.childId = ${childId} and collection = ${collection} and sequence <= ${lastSequence}
    order by sequence limit ${limit}
  `.execute(database);

  return rows.map((row) => ({
    ...row,
    childId,
    collection,
    record: JSON.parse(row.record) as BaseRecord,
    serverRecord: JSON.parse(row.serverRecord ?? 'null') as VersionedRecord | null,
    baseRecord: JSON.parse(row.baseRecord ?? 'null') as BaseRecord | null,
  }));
}

/** Lists the collections in which a pending row edits a record that the server can have. */
export function listEditedKeys(database: Database): Promise<OutboxKey[]> {
  return database
    .selectFrom('outbox')
    .select(['childId', 'collection'])
    .distinct()
    .where('baseRecord', 'is not', null)
    .execute();
}

/** A `serverRecord` that this device pushed is also the base of any later edit. */
export async function setServerRecord(
  database: Database,
  { childId, collection }: CollectionKey,
  serverRecord: BaseRecord,
): Promise<void> {
  const recordJson = JSON.stringify(serverRecord);
  await sql`
    update outbox set
      serverRecord = ${recordJson},
      baseRecord = iif(sentUpdatedAt = ${serverRecord.updatedAt}, ${recordJson}, baseRecord)
    where childId = ${childId} and collection = ${collection} and recordId = ${serverRecord.id}
  `.execute(database);
}

export async function updateOutboxEntry(
  database: Database,
  { sequence }: OutboxEntry,
  changes: { baseRecord: string } | { sentUpdatedAt: string },
): Promise<void> {
  await database.updateTable('outbox').set(changes).where('sequence', '=', sequence).execute();
}

export async function deleteOutboxEntry(
  database: Database,
  { sequence }: OutboxEntry,
): Promise<void> {
  await database.deleteFrom('outbox').where('sequence', '=', sequence).execute();
}

/** Keeps `record` in the "Not saved" list, until the user discards it. */
export async function addUnsavedWrite(
  database: Database,
  { childId, collection }: OutboxKey,
  record: BaseRecord,
  reason: UnsavedReason,
): Promise<void> {
  await database
    .insertInto('unsavedWrites')
    .values({ childId, collection, record: JSON.stringify(record), reason })
    .execute();
}

export async function moveToUnsavedWrites(
  database: Database,
  entry: OutboxEntry,
  reason: UnsavedReason,
): Promise<void> {
  await addUnsavedWrite(database, entry, entry.record, reason);
  await deleteOutboxEntry(database, entry);
}
