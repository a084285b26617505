import { listAdministrations } from '@care/domain/medications/dose-log';
import type { Dose } from '@care/domain/medications/doses';
import { doseStatusLabels } from '@care/domain/medications/labels';
import type { ReactElement } from 'react';

import { useIsRefreshingStaleData } from './use-is-refreshing-stale-data.ts';
import { useNow } from '../../session/use-now.ts';
import { Badge } from '../../ui/badge.tsx';

export const CHECKING_LABEL = 'Checking if it was given…';

const tonesByStatus = {
  due: 'caution',
  taken: 'positive',
  skipped: 'neutral',
  missed: 'neutral',
} as const;

export function DoseStatusBadge({ dose }: { dose: Dose }): ReactElement {
  const now = useNow();
  const isRefreshing = useIsRefreshingStaleData();

  if (listAdministrations(dose.doseLogs).length > 1) {
    return <Badge tone="serious" label="Recorded twice" />;
  }
  if (dose.status === 'due' && dose.scheduledAt > now) return <Badge label="Later" />;
  // Another user's log may be about to arrive, and "Due" would invite a second dose.
  if (dose.status !== 'taken' && isRefreshing) return <Badge label={CHECKING_LABEL} />;
  return <Badge tone={tonesByStatus[dose.status]} label={doseStatusLabels[dose.status]} />;
}
