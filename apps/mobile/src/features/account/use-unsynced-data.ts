import { formatCount } from '@care/domain/text/format-count';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Database } from '../../database/database.ts';
import { countUnsyncedRows } from '../../session/unsynced-data.ts';
import { useLocalQuery } from '../../session/use-local-query.ts';

const UNSYNCED_TABLES = [
  { tableName: 'outbox', noun: 'change', state: 'waiting to sync' },
  { tableName: 'unsavedWrites', noun: 'change', state: 'not saved' },
  { tableName: 'documentUploads', noun: 'document', state: 'not uploaded' },
  { tableName: 'briefs', noun: 'edited brief', state: 'waiting to sync' },
] as const;

async function describeUnsyncedData(database: Database): Promise<string[]> {
  const rowCounts = await countUnsyncedRows(database);
  return UNSYNCED_TABLES.filter(({ tableName }) => rowCounts[tableName] > 0).map(
    ({ tableName, noun, state }) => `${formatCount(rowCounts[tableName], noun)} ${state}`,
  );
}

/** Describes what exists only on this device, such as "2 changes waiting to sync". */
export function useUnsyncedData(): UseQueryResult<string[]> {
  return useLocalQuery({
    key: ['unsyncedData'],
    tables: UNSYNCED_TABLES.map(({ tableName }) => tableName),
    runQuery: describeUnsyncedData,
  });
}
