import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';

import { useSyncStatus } from '../../session/session-context.ts';
import { useNow } from '../../session/use-now.ts';

/** An open app syncs every minute, so an older sync means that it has just been opened. */
const STALE_SYNC_THRESHOLD_MS = 2 * MINUTE_MS;

/** False after a failed sync, because SyncNotices then shows the time of the last one. */
export function useIsRefreshingStaleData(): boolean {
  const now = useNow();
  const isSyncing = useSyncStatus('isSyncing');
  const hasFailed = useSyncStatus('hasFailed');
  const lastSyncedAt = useSyncStatus('lastSyncedAt');
  const isStale = !lastSyncedAt || addMilliseconds(lastSyncedAt, STALE_SYNC_THRESHOLD_MS) < now;
  return isSyncing && !hasFailed && isStale;
}
