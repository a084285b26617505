import { formatCount } from '@care/domain/text/format-count';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Database } from '../../database/database.ts';
import { useLocalQuery } from '../../session/use-local-query.ts';
import { listEditedBriefKeys } from '../briefs/queries.ts';

const UNSYNCED_TABLES = [
  { tableName: 'outbox', noun: 'change', state: 'waiting to sync' },
  { tableName: 'unsavedWrites', noun: 'change', state: 'not saved' },
  { tableName: 'documentUploads', noun: 'document', state: 'not uploaded' },
] as const;

async function describeUnsyncedData(database: Database): Promise<string[]> {
  const descriptions: string[] = [];
  for (const { tableName, noun, state } of UNSYNCED_TABLES) {
    const { rowCount } = await database
      .selectFrom(tableName)
      .select(database.fn.countAll<number>().as('rowCount'))
      .executeTakeFirstOrThrow();
    if (rowCount > 0) descriptions.push(`${formatCount(rowCount, noun)} ${state}`);
  }

  const editedBriefs = await listEditedBriefKeys(database);
  if (editedBriefs.length > 0) {
    descriptions.push(`${formatCount(editedBriefs.length, 'edited brief')} waiting to sync`);
  }
  return descriptions;
}

/** Describes what exists only on this device, such as "2 changes waiting to sync". */
export function useUnsyncedData(): UseQueryResult<string[]> {
  return useLocalQuery({
    key: ['unsyncedData'],
    tables: [...UNSYNCED_TABLES.map(({ tableName }) => tableName), 'briefs'],
    runQuery: describeUnsyncedData,
  });
}
