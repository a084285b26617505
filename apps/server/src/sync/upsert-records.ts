import { writableCollections, type WritableCollectionName } from '@care/domain/sync/collections';
import type { BaseRecord, VersionedRecord } from '@care/domain/sync/record';
import { CompiledQuery, sql } from 'kysely';

import { listColumns, quoteFieldName, selectFields } from '../database/json-fields.ts';
import type { Transaction } from '../database/transaction.ts';

/**
 * Reserves one version for each of `records`, in order. Writes each that is new or has a greater
 * `updatedAt`, and returns the written rows.
 */
export type UpsertRecords = (
  transaction: Transaction,
  childId: string,
  records: BaseRecord[],
) => Promise<VersionedRecord[]>;

/** The statement's parameters are childId, collectionName, the record count and the records. */
async function buildUpsertStatement(
  transaction: Transaction,
  collectionName: WritableCollectionName,
): Promise<string> {
  const { schema, authorField } = writableCollections[collectionName];
  const allColumns = await listColumns(transaction, collectionName);
  const contentColumns = allColumns.filter(
    ({ fieldName }) => fieldName in schema.fields && fieldName !== 'id',
  );

  const columnNames = sql.join(contentColumns.map(({ columnName }) => sql.ref(columnName)));
  const fieldNames = sql.join(contentColumns.map(quoteFieldName));
  const fieldDefinitions = sql.join(
    contentColumns.map((column) => sql`${quoteFieldName(column)} ${sql.raw(column.typeName)}`),
  );
  const excludedValues = sql.join(
    contentColumns.map(({ columnName }) => sql.ref(`excluded.${columnName}`)),
  );

  return sql`
    with reservation as (select advance_collection_version($1, $2, $3) - $3 as previous_version)
    insert into ${sql.table(collectionName)} as stored
      (child_id, id, version, ${sql.ref(authorField)}, updated_by, ${columnNames})
    select $1, id, previous_version + ordinality, get_user_id(), get_user_id(), ${fieldNames}
    from reservation, rows from (json_to_recordset($4) as (id uuid, ${fieldDefinitions})) with ordinality
    on conflict (child_id, id) do update
      set (version, updated_by, ${columnNames}) = (excluded.version, get_user_id(), ${excludedValues})
      where excluded.updated_at > stored.updated_at
    returning (select to_json(record) from (select ${selectFields(allColumns)}) as record) as record
  `.compile(transaction).sql;
}

/** Records travel as JSON in both directions. The first call reads the collection's columns. */
export function createUpsertRecords(collectionName: WritableCollectionName): UpsertRecords {
  let statement: string | undefined;

  return async (transaction, childId, records) => {
    statement ??= await buildUpsertStatement(transaction, collectionName);
    const parameters = [childId, collectionName, records.length, JSON.stringify(records)];
    const { rows } = await transaction.executeQuery<{ record: VersionedRecord }>(
      CompiledQuery.raw(statement, parameters),
    );
    return rows.map(({ record }) => record);
  };
}
