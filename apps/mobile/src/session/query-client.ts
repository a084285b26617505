import { QueryClient } from '@tanstack/react-query';

import type { TableName } from '../database/database.ts';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: TableName[] };
  }
}

export function createQueryClient(): QueryClient {
  // Without a cache, a screen never opens on an outdated row; SQLite is the cache.
  const defaults = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...defaults, refetchOnWindowFocus: false }, mutations: defaults },
  });
}

export async function invalidateTableQueries(
  queryClient: QueryClient,
  tableNames: TableName[],
): Promise<void> {
  const filters: Parameters<QueryClient['invalidateQueries']>[0] = {
    predicate: ({ meta }) => meta?.tables?.some((name) => tableNames.includes(name)) ?? false,
  };
  // invalidateQueries alone reuses a first load in progress, which can have read the old rows.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
