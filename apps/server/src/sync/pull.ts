import type { CollectionName } from '@care/domain/sync/collections';
import { CompiledQuery, sql, type RawBuilder } from 'kysely';

import type { Transaction } from '../database/transaction.ts';

interface Column {
  columnName: string;
  isInstant: boolean;
}

interface PageRow {
  recordsJson: string;
  cursor: number;
  hasMore: boolean;
}

/** Returns a PullResponse as JSON text. */
type PullPage = (
  transaction: Transaction,
  page: { childId: string; cursor: number; limit: number },
) => Promise<string>;

/** Gives a column the name and the format that a query through Kysely gives it. */
function selectField({ columnName, isInstant }: Column): RawBuilder<unknown> {
  const fieldName = columnName.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
  const value = isInstant
    ? sql`to_char(${sql.ref(columnName)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql.ref(columnName);
  // sql.id would convert fieldName back to snake_case.
  return sql`${value} as "${sql.raw(fieldName)}"`;
}

/** The statement's parameters are childId, cursor and limit. */
async function buildPullStatement(
  transaction: Transaction,
  collectionName: CollectionName,
): Promise<string> {
  const table = sql.table(collectionName);
  const { rows: columns } = await sql<Column>`
    select attname as column_name, atttypid = 'timestamptz'::regtype as is_instant
    from pg_attribute
    where attrelid = ${table.compile(transaction).sql}::regclass and attnum > 0 and not attisdropped
    order by attnum
  `.execute(transaction);

  return sql`
    select records_json, cursor,
      cursor < (select coalesce(max(version), 0) from ${table} where child_id = $1) as has_more
    from (
      select coalesce(json_agg(record)::text, '[]') as records_json,
        coalesce(max(version), $2) as cursor
      from (
        select ${sql.join(columns.map(selectField))} from ${table}
        where child_id = $1 and version > $2 order by version limit $3
      ) as record
    ) as page
  `.compile(transaction).sql;
}

/**
 * PostgreSQL serializes the page, because parsing each row here only to serialize it again would
 * take most of the request's time. The first call reads the collection's columns.
 */
export function createPullPage(collectionName: CollectionName): PullPage {
  let statement: string | undefined;

  return async (transaction, { childId, cursor, limit }) => {
    statement ??= await buildPullStatement(transaction, collectionName);
    const { rows } = await transaction.executeQuery<PageRow>(
      CompiledQuery.raw(statement, [childId, cursor, limit]),
    );
    const [row] = rows;
    if (!row) throw new Error(`The pull of collectionName=${collectionName} returned no row`);
    return `{"records":${row.recordsJson},"cursor":${row.cursor},"hasMore":${row.hasMore}}`;
  };
}
