import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from './session-context.ts';
import type { Database, TableName } from '../database/database.ts';

interface LocalQuery<Result> {
  /** A unique name, followed by every value that `runQuery` depends on. */
  key: unknown[];
  /** The query runs again whenever one of these tables changes. */
  tables: TableName[];
  runQuery: (database: Database) => Promise<Result>;
  /** Shows the previous result while a changed `key` loads, as a filtered or paged list needs. */
  keepsPreviousData?: boolean;
}

/** Reads the device's database. */
export function useLocalQuery<Result>({
  key,
  tables,
  runQuery,
  keepsPreviousData,
}: LocalQuery<Result>): UseQueryResult<Result> {
  const { database } = useSession();
  return useQuery({
    queryKey: key,
    queryFn: () => runQuery(database),
    meta: { tables },
    staleTime: Infinity,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
