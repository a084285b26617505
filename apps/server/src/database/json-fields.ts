// For statements in which PostgreSQL reads or writes a row as the API's JSON.
import { sql, type RawBuilder } from 'kysely';

import type { Database, Tables } from './database.ts';

interface Column {
  columnName: string;
  fieldName: string;
  typeName: string;
}

export async function listColumns(database: Database, tableName: keyof Tables): Promise<Column[]> {
  const { rows } = await sql<Omit<Column, 'fieldName'>>`
    select attname as column_name, format_type(atttypid, atttypmod) as type_name
    from pg_attribute
    where attrelid = ${sql.table(tableName).compile(database).sql}::regclass
      and attnum > 0 and not attisdropped
    order by attnum
  `.execute(database);

  return rows.map((row) => ({
    ...row,
    fieldName: row.columnName.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
  }));
}

// sql.id would convert fieldName to snake_case.
export function quoteFieldName({ fieldName }: Column): RawBuilder<unknown> {
  return sql.raw(`"${fieldName}"`);
}

/** Formats an instant as `Date.prototype.toISOString` does. */
export function selectIsoInstant(columnName: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(columnName)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Returns a select list that gives each column the name and the format that Kysely's rows have. */
export function selectFields(columns: Column[]): RawBuilder<unknown> {
  const fields = columns.map((column) => {
    const isInstant = column.typeName === 'timestamp with time zone';
    const value = isInstant ? selectIsoInstant(column.columnName) : sql.ref(column.columnName);
    return sql`${value} as ${quoteFieldName(column)}`;
  });
  return sql.join(fields);
}
