import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from './session-context.ts';

/** Refetches a server query after each sync, which follows a change message or a reconnection. */
export function useRefetchAfterSync({ refetch }: Pick<UseQueryResult, 'refetch'>): void {
  const { syncEngine } = useSession();
  useEffect(
    () =>
      syncEngine.status.subscribe((status, previousStatus) => {
        if (status.lastSyncedAt !== previousStatus.lastSyncedAt) void refetch();
      }),
    [syncEngine, refetch],
  );
}
