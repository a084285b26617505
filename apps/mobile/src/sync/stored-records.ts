// Row access for the sync code. Unlike listRecords, it includes deleted records.
import { COLLECTION_NAMES } from '@care/domain/sync/collections';
import type { BaseRecord } from '@care/domain/sync/record';
import { sql } from 'kysely';

import type { CollectionKey } from './sync-context.ts';
import type { Database } from '../database/database.ts';

/** A pending record keeps the `version` of the server's copy that it edits. A new one has none. */
export interface StoredRecord extends BaseRecord {
  version?: number;
}

export async function findStoredRecord(
  database: Database,
  { childId, collection }: CollectionKey,
  id: string,
): Promise<StoredRecord | null> {
  const row = await database
    .selectFrom(collection)
    .select('record')
    .where('childId', '=', childId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? (JSON.parse(row.record) as StoredRecord) : null;
}

export async function storeRecords(
  database: Database,
  { childId, collection }: CollectionKey,
  records: StoredRecord[],
): Promise<void> {
  await sql`
    replace into ${sql.table(collection)} (childId, id, record)
    select ${childId}, value ->> 'id', value from json_each(${JSON.stringify(records)})
  `.execute(database);
}

export async function deleteStoredRecord(
  database: Database,
  { childId, collection }: CollectionKey,
  id: string,
): Promise<void> {
  await database
    .deleteFrom(collection)
    .where('childId', '=', childId)
    .where('id', '=', id)
    .execute();
}

/** Deletes every record that is not pending, so that the next sync pulls from the start. */
export async function deleteSyncedRecords(transaction: Database): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    await sql`
      delete from ${sql.table(collection)} where (childId, id) not in (
        select childId, recordId from outbox where collection = ${collection}
      )
    `.execute(transaction);
  }
  await transaction.deleteFrom('syncCursors').execute();
}
