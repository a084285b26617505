import type { NotificationContent } from '@care/domain/notifications/notification-content';

import type { PushSender } from './push-sender.ts';
import type { Database } from '../database/database.ts';
import { enqueueJob, type Job } from '../jobs/job.ts';

const notifyUserJob: Job<
  { database: Database; pushSender: PushSender },
  { userId: string; content: NotificationContent }
> = {
  name: 'notifyUser',
  async run({ database, pushSender }, { userId, content }) {
    const devices = await database
      .selectFrom('devices')
      .select(['pushToken', 'pushPlatform'])
      .where('userId', '=', userId)
      .execute();
    for (const { pushToken, pushPlatform } of devices) {
      if (!pushToken || !pushPlatform) continue;
      const result = await pushSender.sendNotification({
        ...content,
        pushToken,
        platform: pushPlatform,
      });
      if (result === 'invalidToken') {
        await database
          .updateTable('devices')
          .set({ pushToken: null })
          .where('pushToken', '=', pushToken)
          .execute();
      }
    }
  },
};

export const notificationJobs = [notifyUserJob];

/** Queues a push notification to every device of each user. It is sent after commit. */
export async function notifyUsers(
  database: Database,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  for (const userId of userIds) await enqueueJob(database, notifyUserJob, { userId, content });
}
