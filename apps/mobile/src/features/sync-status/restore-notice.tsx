import { DAY_MS, getDistanceMs } from '@care/domain/time/durations';
import type { ReactElement } from 'react';

import { useNow } from '../../session/use-now.ts';
import { useSetting } from '../../session/use-setting.ts';
import { restoreDetectedAtSetting } from '../../sync/sync-epoch.ts';
import { Notice } from '../../ui/notice.tsx';

/** After a restore, a dose that another user recorded shows as due until that user's device syncs. */
export function RestoreNotice(): ReactElement | null {
  const detectedAt = useSetting(restoreDetectedAtSetting).data;
  const now = useNow();
  if (!detectedAt || getDistanceMs(detectedAt, now) >= DAY_MS) return null;

  return (
    <Notice
      tone="caution"
      icon="alert-circle-outline"
      title="Recent entries may be missing"
      message="We had a problem on our side. They come back as each person opens the app. Check with each other before giving a dose."
    />
  );
}
