import { listAdministrations } from '@care/domain/medications/dose-log';
import type { Dose } from '@care/domain/medications/doses';
import { doseStatusLabels } from '@care/domain/medications/labels';
import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';
import type { ReactElement } from 'react';

import { useSyncStatus } from '../../session/session-context.ts';
import { useNow } from '../../session/use-now.ts';
import { Badge } from '../../ui/badge.tsx';

/** An open app syncs every minute, so an older sync means that it has just been opened. */
const STALE_SYNC_THRESHOLD_MS = 2 * MINUTE_MS;

const tonesByStatus = {
  due: 'caution',
  taken: 'positive',
  skipped: 'neutral',
  missed: 'neutral',
} as const;

/** False after a failed sync, because SyncNotices then shows the time of the last one. */
function useIsRefreshingStaleData(now: Date): boolean {
  const isSyncing = useSyncStatus('isSyncing');
  const hasFailed = useSyncStatus('hasFailed');
  const lastSyncedAt = useSyncStatus('lastSyncedAt');
  const isStale = !lastSyncedAt || addMilliseconds(lastSyncedAt, STALE_SYNC_THRESHOLD_MS) < now;
  return isSyncing && !hasFailed && isStale;
}

export function DoseStatusBadge({ dose }: { dose: Dose }): ReactElement {
  const now = useNow();
  const isRefreshing = useIsRefreshingStaleData(now);

  if (listAdministrations(dose.doseLogs).length > 1) {
    return <Badge tone="serious" label="Recorded twice" />;
  }
  if (dose.status === 'due' && dose.scheduledAt > now) return <Badge label="Later" />;
  // Another user's log may be about to arrive, and "Due" would invite a second dose.
  if (dose.status !== 'taken' && isRefreshing) return <Badge label="Checking if it was given…" />;
  return <Badge tone={tonesByStatus[dose.status]} label={doseStatusLabels[dose.status]} />;
}
