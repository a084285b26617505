import type { CollectionName } from '@care/domain/sync/collections';
import { CompiledQuery, sql } from 'kysely';

import { listColumns, selectFields } from '../database/json-fields.ts';
import type { Transaction } from '../database/transaction.ts';

interface PageRow {
  /** JSON objects, separated by commas. */
  recordsJson: string;
  cursor: number;
  hasMore: boolean;
}

/** Returns a PullResponse as JSON text. */
type PullPage = (
  transaction: Transaction,
  page: { childId: string; cursor: number; limit: number },
) => Promise<string>;

/** The statement's parameters are childId, cursor and limit. */
async function buildPullStatement(
  transaction: Transaction,
  collectionName: CollectionName,
): Promise<string> {
  const table = sql.table(collectionName);
  const columns = await listColumns(transaction, collectionName);

  return sql`
    select records_json, cursor,
      cursor < (select coalesce(max(version), 0) from ${table} where child_id = $1) as has_more
    from (
      select coalesce(string_agg(row_to_json(record)::text, ','), '') as records_json,
        coalesce(max(version), $2) as cursor
      from (
        select ${selectFields(columns)}
        from ${table}
        where child_id = $1 and version > $2
        order by version
        limit $3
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
    return `{"records":[${row.recordsJson}],"cursor":${row.cursor},"hasMore":${row.hasMore}}`;
  };
}
