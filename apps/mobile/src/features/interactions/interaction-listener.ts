import { endpoints } from '@care/domain/api/endpoints';
import { isCheckCurrent } from '@care/domain/interactions/check-result';
import { canAccess } from '@care/domain/memberships/rights';
import { getLocalDate } from '@care/domain/time/time-zones';

import { loadInteractionRecords } from './queries.ts';
import type { SessionListener } from '../../session/session.ts';
import { listChildren } from '../../sync/manifest.ts';

/**
 * Retries a check that could not run, and repeats each check daily, because the server's table can
 * change. The result arrives by sync.
 */
export const interactionListener: SessionListener = {
  async reconcile({ database, api, clock, syncEngine }) {
    // Until a sync succeeds, the server and the device can hold different medications.
    const { isSyncing, hasFailed } = syncEngine.status.getState();
    if (isSyncing || hasFailed) return;

    for (const child of await listChildren(database)) {
      if (!canAccess(child, 'meds', 'edit')) continue;

      const today = getLocalDate(clock.getTime(), child.timeZone);
      const records = await loadInteractionRecords(database, child.id, today);
      const { medications, check } = records;
      const isCheckedToday = check && getLocalDate(check.checkedAt, child.timeZone) >= today;
      if (medications.length === 0 || (isCheckedToday && isCheckCurrent(records))) continue;

      await api.sendRequest(endpoints.checkChildInteractions, { params: { childId: child.id } });
    }
  },
};
