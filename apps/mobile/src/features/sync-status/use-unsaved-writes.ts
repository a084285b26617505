import type { CollectionRecords, WritableCollectionName } from '@care/domain/sync/collections';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Database } from '../../database/database.ts';
import type { UnsavedReason } from '../../database/tables/sync.ts';
import { useLocalQuery } from '../../session/use-local-query.ts';

export type UnsavedWrite = {
  [Name in WritableCollectionName]: {
    id: number;
    childId: string;
    collection: Name;
    record: CollectionRecords[Name];
    reason: UnsavedReason;
  };
}[WritableCollectionName];

export async function listUnsavedWrites(database: Database): Promise<UnsavedWrite[]> {
  const rows = await database
    .selectFrom('unsavedWrites')
    .selectAll()
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, record: JSON.parse(row.record) as unknown }) as UnsavedWrite);
}

export function useUnsavedWrites(): UseQueryResult<UnsavedWrite[]> {
  return useLocalQuery({
    key: ['unsavedWrites'],
    tables: ['unsavedWrites'],
    runQuery: listUnsavedWrites,
  });
}
