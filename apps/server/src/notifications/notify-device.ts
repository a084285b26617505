import type { NotificationContent } from '@care/domain/notifications/notification-content';

import type { DeliveryResult, PushSender } from './push-sender.ts';
import type { Database } from '../database/database.ts';

export interface NotificationContext {
  database: Database;
  pushSender: PushSender;
}

export interface DeviceNotification {
  deviceId: string;
  content: NotificationContent;
}

export async function deletePushTokens(database: Database, pushTokens: string[]): Promise<void> {
  if (pushTokens.length === 0) return;
  await database
    .updateTable('devices')
    .set({ pushToken: null })
    .where('pushToken', 'in', pushTokens)
    .execute();
}

/** Bypasses the job queue. A device that has signed out or has no token gives `invalidToken` too. */
export async function notifyDevice(
  { database, pushSender }: NotificationContext,
  { deviceId, content }: DeviceNotification,
): Promise<DeliveryResult> {
  const device = await database
    .selectFrom('devices')
    .select(['pushToken', 'pushPlatform'])
    .where('id', '=', deviceId)
    .executeTakeFirst();
  if (!device?.pushToken || !device.pushPlatform) return 'invalidToken';

  const { pushToken, pushPlatform: platform } = device;
  const result = await pushSender.sendNotification({ ...content, pushToken, platform });
  if (result === 'invalidToken') await deletePushTokens(database, [pushToken]);
  return result;
}
