import type { WritableCollectionName } from '@care/domain/sync/collections';
import type { BaseRecord, VersionedRecord } from '@care/domain/sync/record';
import { sql, type Selectable } from 'kysely';

import type { StoredRecord } from './stored-records.ts';
import type { CollectionKey } from './sync-context.ts';
import type { Database, Tables } from '../database/database.ts';
import type { UnsavedReason } from '../database/tables/sync.ts';

export type OutboxKey = CollectionKey<WritableCollectionName>;

export interface OutboxEntry extends OutboxKey {
  sequence: number;
  /** The pending row, as it was when the entry was read. */
  record: BaseRecord;
  serverRecord: VersionedRecord | null;
  baseRecords: StoredRecord[];
  isDiverged: boolean;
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
  { childId, collection }: OutboxKey,
  { firstSequence = 0, lastSequence = Number.MAX_SAFE_INTEGER, limit = -1 } = {},
): Promise<OutboxEntry[]> {
  const { rows } = await sql<Selectable<Tables['outbox']> & { record: string }>`
    select outbox.*, record
    from outbox cross join ${sql.table(collection)} as pending
      on pending.childId = outbox.childId and pending.id = outbox.recordId
    where outbox.childId = ${childId} and collection = ${collection}
      and sequence between ${firstSequence} and ${lastSequence}
    order by sequence limit ${limit}
  `.execute(database);

  return rows.map((row) => ({
    ...row,
    record: JSON.parse(row.record) as BaseRecord,
    serverRecord: JSON.parse(row.serverRecord ?? 'null') as VersionedRecord | null,
    baseRecords: JSON.parse(row.baseRecords) as StoredRecord[],
    isDiverged: row.isDiverged === 1,
  }));
}

/** Reads `entry` again, with the edits that the user has made since. */
export async function reloadOutboxEntry(
  database: Database,
  entry: OutboxEntry,
): Promise<OutboxEntry> {
  const range = { firstSequence: entry.sequence, lastSequence: entry.sequence };
  const [currentEntry] = await listOutboxEntries(database, entry, range);
  if (!currentEntry) throw new Error(`The outbox has no entry with sequence=${entry.sequence}`);
  return currentEntry;
}

export function listDivergedKeys(database: Database): Promise<OutboxKey[]> {
  return database
    .selectFrom('outbox')
    .select(['childId', 'collection'])
    .distinct()
    .where('isDiverged', '=', 1)
    .execute();
}

export async function setServerRecord(
  database: Database,
  { childId, collection }: CollectionKey,
  serverRecord: VersionedRecord,
): Promise<void> {
  await sql`
    update outbox set serverRecord = ${JSON.stringify(serverRecord)}
    where childId = ${childId} and collection = ${collection} and recordId = ${serverRecord.id}
  `.execute(database);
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
