import { writableCollections, type WritableCollectionName } from '@care/domain/sync/collections';
import type { BaseRecord } from '@care/domain/sync/record';
import { CompiledQuery, sql } from 'kysely';

import type { CollectionKey } from './versions.ts';
import type { Database } from '../database/database.ts';
import type { Transaction } from '../database/transaction.ts';

/**
 * Reserves one version for each of `records`, in order. Writes each that is new or has a greater
 * `updatedAt`, and returns the written rows.
 */
export type UpsertRecords = (
  transaction: Transaction,
  childId: string,
  records: BaseRecord[],
) => Promise<BaseRecord[]>;

export async function listRecordsById(
  transaction: Transaction,
  { childId, collectionName }: CollectionKey,
  ids: string[],
): Promise<BaseRecord[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<BaseRecord>`
    select * from ${sql.table(collectionName)} where child_id = ${childId} and id = any(${ids})
  `.execute(transaction);
  return rows;
}

function getColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]|\d+/g, (match) => `_${match.toLowerCase()}`);
}

function serializeRows(records: BaseRecord[]): string {
  const rows = records.map((record) =>
    Object.fromEntries(Object.entries(record).map(([name, value]) => [getColumnName(name), value])),
  );
  return JSON.stringify(rows);
}

/** Compiles the collection's statement once, for all of its pushes. */
export function createUpsertRecords(
  database: Database,
  collectionName: WritableCollectionName,
): UpsertRecords {
  const { schema, authorField } = writableCollections[collectionName];
  const fieldNames = Object.keys(schema.fields).filter((name) => name !== 'id');
  const table = sql.table(collectionName);
  const columns = sql.join(fieldNames.map((name) => sql.ref(name)));
  const pushedColumns = sql.join(fieldNames.map((name) => sql.ref(`excluded.${name}`)));

  const statement = sql`
    with reservation as (select advance_collection_version($1, $2, $3) - $3 as previous_version)
    insert into ${table} as stored
      (child_id, id, version, ${sql.ref(authorField)}, updated_by, ${columns})
    select $1, id, previous_version + ordinality, get_user_id(), get_user_id(), ${columns}
    from reservation, jsonb_populate_recordset(null::${table}, $4) with ordinality
    on conflict (child_id, id) do update
      set (version, updated_by, ${columns}) = (excluded.version, get_user_id(), ${pushedColumns})
      where excluded.updated_at > stored.updated_at
    returning *
  `.compile(database).sql;

  return async (transaction, childId, records) => {
    const parameters = [childId, collectionName, records.length, serializeRows(records)];
    const { rows } = await transaction.executeQuery<BaseRecord>(
      CompiledQuery.raw(statement, parameters),
    );
    return rows;
  };
}
