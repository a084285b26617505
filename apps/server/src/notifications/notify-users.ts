import type { NotificationContent } from '@care/domain/notifications/notification-content';
import { sql } from 'kysely';

import {
  notifyDevice,
  type DeviceNotification,
  type NotificationContext,
} from './notify-device.ts';
import type { Database } from '../database/database.ts';
import type { Job } from '../jobs/job.ts';

/** Queued by the SQL function enqueue_push_notifications. */
const notifyDeviceJob: Job<NotificationContext, DeviceNotification> = {
  name: 'notifyDevice',
  workerPool: 'notifications',
  async run(context, notification) {
    await notifyDevice(context, notification);
  },
};

/** Unlike other dead jobs, a notification is not kept for rescheduling: it would be stale. */
const deleteFailedNotificationsJob: Job<NotificationContext> = {
  name: 'deleteFailedNotifications',
  cronSchedule: '43 * * * *',
  async run({ database }) {
    await sql`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where task_identifier = ${notifyDeviceJob.name} and attempts = max_attempts
      ))
    `.execute(database);
  },
};

export const notificationJobs = [notifyDeviceJob, deleteFailedNotificationsJob];

/** Queues a push notification to every device of each user. It is sent after commit. */
export async function notifyUsers(
  database: Database,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  await sql`select enqueue_push_notifications(${userIds}, ${JSON.stringify(content)})`.execute(
    database,
  );
}
