import { writableCollections, type WritableCollectionName } from '@care/domain/sync/collections';
import type { PullResponse } from '@care/domain/sync/endpoints';
import type { BaseRecord } from '@care/domain/sync/record';
import { sql } from 'kysely';

import type { CollectionKey } from './versions.ts';
import type { Transaction } from '../database/transaction.ts';

export interface VersionedRecord extends BaseRecord {
  version: number;
}

export async function pullRecords(
  transaction: Transaction,
  { childId, collectionName }: CollectionKey,
  { cursor, limit }: { cursor: number; limit: number },
): Promise<PullResponse> {
  const { rows } = await sql<VersionedRecord>`
    select * from ${sql.table(collectionName)}
    where child_id = ${childId} and version > ${cursor}
    order by version limit ${limit + 1}
  `.execute(transaction);

  const records = rows.slice(0, limit);
  return { records, cursor: records.at(-1)?.version ?? cursor, hasMore: rows.length > limit };
}

export async function listRecordsById(
  transaction: Transaction,
  { childId, collectionName }: CollectionKey,
  ids: string[],
): Promise<VersionedRecord[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<VersionedRecord>`
    select * from ${sql.table(collectionName)} where child_id = ${childId} and id = any(${ids})
  `.execute(transaction);
  return rows;
}

function getColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]|\d+/g, (match) => `_${match.toLowerCase()}`);
}

function serializeRows(records: VersionedRecord[]): string {
  const rows = records.map((record) =>
    Object.fromEntries(Object.entries(record).map(([name, value]) => [getColumnName(name), value])),
  );
  return JSON.stringify(rows);
}

/** Writes each record that is new or has a greater `updatedAt`, and returns the written rows. */
export async function upsertRecords(
  transaction: Transaction,
  { childId, collectionName }: CollectionKey<WritableCollectionName>,
  records: VersionedRecord[],
): Promise<VersionedRecord[]> {
  const { schema, authorField } = writableCollections[collectionName];
  const fieldNames = [...Object.keys(schema.fields).filter((name) => name !== 'id'), 'version'];
  const table = sql.table(collectionName);
  const columns = sql.join(fieldNames.map((name) => sql.ref(name)));
  const pushedColumns = sql.join(fieldNames.map((name) => sql.ref(`excluded.${name}`)));

  const { rows } = await sql<VersionedRecord>`
    insert into ${table} as stored (child_id, id, ${sql.ref(authorField)}, updated_by, ${columns})
    select ${childId}, id, get_user_id(), get_user_id(), ${columns}
    from jsonb_populate_recordset(null::${table}, ${serializeRows(records)})
    on conflict (child_id, id) do update
      set (updated_by, ${columns}) = (get_user_id(), ${pushedColumns})
      where excluded.updated_at > stored.updated_at
    returning *
  `.execute(transaction);
  return rows;
}
