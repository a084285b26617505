import type { CollectionRecords, WritableCollectionName } from '@care/domain/sync/collections';
import type { UseQueryResult } from '@tanstack/react-query';
import { sql } from 'kysely';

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
    /** The name of the medication that `record` references, if the device has it. */
    medicationName: string | null;
  };
}[WritableCollectionName];

export async function listUnsavedWrites(database: Database): Promise<UnsavedWrite[]> {
  const medicationName = sql<string | null>`(
    select medications.record ->> 'name' from medications
    where medications.childId = unsavedWrites.childId
      and medications.id = unsavedWrites.record ->> 'medicationId'
  )`;
  const rows = await database
    .selectFrom('unsavedWrites')
    .selectAll()
    .select(medicationName.as('medicationName'))
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, record: JSON.parse(row.record) as unknown }) as UnsavedWrite);
}

export function useUnsavedWrites(): UseQueryResult<UnsavedWrite[]> {
  return useLocalQuery({
    key: ['unsavedWrites'],
    tables: ['unsavedWrites', 'medications'],
    runQuery: listUnsavedWrites,
  });
}
