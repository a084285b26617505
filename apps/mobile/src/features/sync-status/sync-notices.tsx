import { formatCount } from '@care/domain/text/format-count';
import { formatInstant } from '@care/domain/time/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RestoreNotice } from './restore-notice.tsx';
import { useUnsavedWrites } from './use-unsaved-writes.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useSyncStatus } from '../../session/session-context.ts';
import { useNow } from '../../session/use-now.ts';
import type { PullProgress } from '../../sync/pull.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';

/** A smaller pull ends before a progress bar could be read. */
const MINIMUM_VISIBLE_PULL_COUNT = 200;

function PullProgressCard({ progress }: { progress: PullProgress }): ReactElement {
  return (
    <Card>
      <ProgressBar
        label="Bringing your records to this phone"
        fraction={progress.completedCount / progress.totalCount}
      />
    </Card>
  );
}

function ConnectionNotice(): ReactElement | null {
  const { timeZone } = useSelectedChild();
  const now = useNow();
  const isOnline = useSyncStatus('isOnline');
  const hasFailed = useSyncStatus('hasFailed');
  const lastSyncedAt = useSyncStatus('lastSyncedAt');
  const isAbroad = useSyncStatus('regionBlockReason') === 'country';
  if (isOnline && !hasFailed) return null;

  const connectionTitle = isOnline ? "Can't sync right now" : "You're offline";
  const lastSyncText = lastSyncedAt
    ? ` Last synced: ${formatInstant(lastSyncedAt, timeZone, now)}`
    : '';
  return (
    <Notice
      icon="cloud-off-outline"
      title={isAbroad ? "Syncing isn't available outside Canada" : connectionTitle}
      message={`What you add is kept on this phone.${lastSyncText}`}
    />
  );
}

export function UnsavedWritesNotice(): ReactElement | null {
  const writeCount = useUnsavedWrites().data?.length ?? 0;
  if (writeCount === 0) return null;

  return (
    <Notice
      tone="caution"
      icon="alert-circle-outline"
      title={`${formatCount(writeCount, 'change')} not saved`}
    >
      <Button label="Review" onPress={() => router.navigate('/unsaved-writes')} />
    </Notice>
  );
}

export function SyncNotices(): ReactElement {
  const progress = useSyncStatus('pullProgress');
  const isLargePull = progress !== null && progress.totalCount >= MINIMUM_VISIBLE_PULL_COUNT;

  return (
    <>
      {/* During a pull, the connection status is still that of the previous sync. */}
      {isLargePull ? <PullProgressCard progress={progress} /> : <ConnectionNotice />}
      <RestoreNotice />
      <UnsavedWritesNotice />
    </>
  );
}
