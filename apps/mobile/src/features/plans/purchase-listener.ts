import { MINUTE_MS } from '@care/domain/time/durations';

import { submitPurchase } from './submit-purchase.ts';
import { getSetting, setSetting, type Setting } from '../../database/settings.ts';
import type { SessionListener } from '../../session/session.ts';

const CHECK_INTERVAL_MS = 5 * MINUTE_MS;

const checkedAtSetting: Setting<number> = { key: 'purchasesCheckedAtMs', defaultValue: 0 };

/** Submits a purchase that completed while the app was closed, or whose verification failed. */
export const purchaseListener: SessionListener = {
  async reconcile(session) {
    const { database, services, syncEngine } = session;
    const nowMs = services.deviceClock.getTime().getTime();
    const elapsedMs = Math.abs(nowMs - (await getSetting(database, checkedAtSetting)));
    if (elapsedMs < CHECK_INTERVAL_MS || !syncEngine.status.getState().isOnline) return;

    await setSetting(database, checkedAtSetting, nowMs);
    for (const purchase of await services.purchases.listUnfinishedPurchases()) {
      await submitPurchase(session, purchase);
    }
  },
};
