import type { CollectionName, CollectionRecords } from '@care/domain/sync/collections';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from './database.ts';

/** `isPending` is true until the server has acknowledged the record's last write. */
export type LocalRecord<Name extends CollectionName> = CollectionRecords[Name] & {
  isPending: boolean;
};

export type RecordQuery<Name extends CollectionName> = SelectQueryBuilder<
  Tables,
  Name,
  { record: string; isPending: number }
>;

/** Lists the child's records that are not deleted. `refineQuery` adds filters, order and a limit. */
export async function listRecords<Name extends CollectionName>(
  database: Database,
  collectionName: Name,
  childId: string,
  refineQuery: (query: RecordQuery<Name>) => RecordQuery<Name> = (query) => query,
): Promise<LocalRecord<Name>[]> {
  const isPending = sql<number>`id in (
    select recordId from outbox where childId = ${childId} and collection = ${collectionName}
  )`;
  const tableName: CollectionName = collectionName;
  const query = database
    .selectFrom(tableName)
    .select(['record', isPending.as('isPending')])
    .where('childId', '=', childId)
    .where('deletedAt', 'is', null);

  const rows = await refineQuery(query).execute();
  return rows.map((row) => {
    const record = JSON.parse(row.record) as LocalRecord<Name>;
    record.isPending = row.isPending === 1;
    return record;
  });
}

/** Returns null for an unknown or deleted record. */
export async function findRecord<Name extends CollectionName>(
  database: Database,
  collectionName: Name,
  childId: string,
  id: string,
): Promise<LocalRecord<Name> | null> {
  const [record] = await listRecords(database, collectionName, childId, (query) =>
    query.where(sql<boolean>`id = ${id}`),
  );
  return record ?? null;
}
