// Row access for the sync code. Unlike listRecords, it includes deleted records.
import type { BaseRecord } from '@care/domain/sync/record';
import { sql } from 'kysely';

import type { CollectionKey } from './sync-context.ts';
import type { Database } from '../database/database.ts';

export async function findStoredRecord(
  database: Database,
  { childId, collection }: CollectionKey,
  id: string,
): Promise<BaseRecord | null> {
  const row = await database
    .selectFrom(collection)
    .select('record')
    .where('childId', '=', childId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? (JSON.parse(row.record) as BaseRecord) : null;
}

export async function storeRecords(
  database: Database,
  { childId, collection }: CollectionKey,
  records: BaseRecord[],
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
