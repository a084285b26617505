import { buildReminderContent } from '@care/domain/reminders/reminder-content';

import {
  claimReminders,
  completeReminders,
  recordNotifiedDevices,
  type ClaimedReminder,
  type RecipientDevice,
} from './delivery-queries.ts';
import { repeatUntilNextRun } from './repeat-until-next-run.ts';
import type { ServerContext, ServerJob } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { deletePushTokens } from '../../notifications/notify-device.ts';
import type { DeliveryResult, PushSender } from '../../notifications/push-sender.ts';

/** Overlaps the gateway's latency with queries, and leaves most of the pool to requests. */
const BATCH_CONCURRENCY = 3;

interface Delivery {
  reminderId: string;
  deviceId: string;
  pushToken: string;
  result: DeliveryResult | 'failed';
  error?: unknown;
}

async function deliverReminder(
  pushSender: PushSender,
  reminder: ClaimedReminder,
  { deviceId, pushToken, platform }: RecipientDevice,
): Promise<Delivery> {
  try {
    const result = await pushSender.sendNotification({
      pushToken,
      platform,
      notificationId: reminder.id,
      expiresAt: reminder.expiresAt,
      ...buildReminderContent(reminder),
    });
    return { reminderId: reminder.id, deviceId, pushToken, result };
  } catch (error) {
    return { reminderId: reminder.id, deviceId, pushToken, result: 'failed', error };
  }
}

/** Completes each reminder without a failed delivery. The others stay leased, to be retried. */
async function recordDeliveries(
  database: Database,
  reminders: ClaimedReminder[],
  deliveries: Delivery[],
): Promise<void> {
  const {
    sent = [],
    failed = [],
    invalidToken = [],
  } = Object.groupBy(deliveries, ({ result }) => result);
  const failedIds = new Set(failed.map(({ reminderId }) => reminderId));
  const completedIds = reminders.map(({ id }) => id).filter((id) => !failedIds.has(id));
  const partialDeliveries = sent.filter(({ reminderId }) => failedIds.has(reminderId));
  const invalidTokens = invalidToken.map(({ pushToken }) => pushToken);

  await completeReminders(database, completedIds);
  await recordNotifiedDevices(database, partialDeliveries);
  await deletePushTokens(database, invalidTokens);
}

/** Returns false if nothing was left to claim. It holds no connection during the gateway calls. */
async function sendBatch({ database, clock, pushSender, logger }: ServerContext): Promise<boolean> {
  const now = clock.getTime();
  const reminders = await claimReminders(database, now);
  if (reminders.length === 0) return false;

  const deliveries = await Promise.all(
    reminders
      .filter(({ dueDoseCount, expiresAt }) => dueDoseCount > 0 && new Date(expiresAt) > now)
      .flatMap((reminder) =>
        reminder.devices.map((device) => deliverReminder(pushSender, reminder, device)),
      ),
  );
  await recordDeliveries(database, reminders, deliveries);

  const failures = deliveries.filter(({ result }) => result === 'failed');
  if (failures[0]) {
    logger.error({ err: failures[0].error, failureCount: failures.length }, 'Reminder push failed');
  }
  return true;
}

export const sendRemindersJob: ServerJob = {
  name: 'sendReminders',
  cronSchedule: '* * * * *',
  workerPool: 'reminders',
  async run(context) {
    await Promise.all(
      Array.from({ length: BATCH_CONCURRENCY }, () =>
        repeatUntilNextRun(context.clock, () => sendBatch(context)),
      ),
    );
  },
};
