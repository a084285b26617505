import type { CollectionName } from '@care/domain/sync/collections';
import { sql, type RawBuilder } from 'kysely';

import type { Transaction } from '../database/transaction.ts';

export interface RecordColumn {
  columnName: string;
  fieldName: string;
  typeName: string;
}

export async function listRecordColumns(
  transaction: Transaction,
  collectionName: CollectionName,
): Promise<RecordColumn[]> {
  const tableName = sql.table(collectionName).compile(transaction).sql;
  const { rows } = await sql<Omit<RecordColumn, 'fieldName'>>`
    select attname as column_name, format_type(atttypid, atttypmod) as type_name
    from pg_attribute
    where attrelid = ${tableName}::regclass and attnum > 0 and not attisdropped
    order by attnum
  `.execute(transaction);

  return rows.map((row) => ({
    ...row,
    fieldName: row.columnName.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
  }));
}

// sql.id would convert fieldName to snake_case.
export function quoteFieldName({ fieldName }: RecordColumn): RawBuilder<unknown> {
  return sql.raw(`"${fieldName}"`);
}

/** A select list that gives `columns` the names and formats that a query through Kysely gives. */
export function selectFields(columns: RecordColumn[]): RawBuilder<unknown> {
  const fields = columns.map((column) => {
    const reference = sql.ref(column.columnName);
    const value =
      column.typeName === 'timestamp with time zone'
        ? sql`to_char(${reference} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
        : reference;
    return sql`${value} as ${quoteFieldName(column)}`;
  });
  return sql.join(fields);
}
