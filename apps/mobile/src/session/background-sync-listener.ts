import type { SessionListener } from './session.ts';
import { countOutboxEntries } from '../sync/outbox.ts';

/** Schedules the background task while the outbox is not empty. */
export const backgroundSyncListener: SessionListener = {
  async reconcile({ database, services }) {
    await services.backgroundTask.setScheduled((await countOutboxEntries(database)) > 0);
  },
};
