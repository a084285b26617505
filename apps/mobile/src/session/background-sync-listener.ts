import type { SessionListener } from './session.ts';
import { countOutboxEntries } from '../sync/outbox.ts';

/**
 * Schedules the background task while the device has writes to push, or local notifications that a
 * change on the server would make wrong.
 */
export const backgroundSyncListener: SessionListener = {
  async reconcile({ database, services }) {
    const entryCount = await countOutboxEntries(database);
    const notificationIds = await services.notifications.listScheduledIds();
    await services.backgroundTask.setScheduled(entryCount > 0 || notificationIds.length > 0);
  },
  cleanUp: ({ services }) => services.backgroundTask.setScheduled(false),
};
