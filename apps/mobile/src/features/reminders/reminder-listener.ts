import { endpoints } from '@care/domain/api/endpoints';
import { selectLocalReminders, type ChildReminder } from '@care/domain/reminders/local-reminders';
import {
  buildReminderId,
  countDueDoses,
  isReminderId,
  type Reminder,
} from '@care/domain/reminders/reminder';
import { buildReminderContent } from '@care/domain/reminders/reminder-content';
import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';

import { listUserReminders } from './queries.ts';
import { getSetting, setSetting, type Setting } from '../../database/settings.ts';
import {
  hasAllPermissions,
  type LocalNotification,
  type NotificationService,
} from '../../services/notification-service.ts';
import type { Session, SessionListener } from '../../session/session.ts';
import { reportDeviceState } from '../notifications/report-device-state.ts';

const localReminderIdsSetting: Setting<string[]> = { key: 'localReminderIds', defaultValue: [] };

/** In whole minutes, so that the latency of each sync does not move every trigger. */
function getClockOffsetMs({ clock, services }: Session): number {
  const offsetMs = clock.getTime().getTime() - services.deviceClock.getTime().getTime();
  return Math.round(offsetMs / MINUTE_MS) * MINUTE_MS;
}

/** An Android device without Google Play services is online, but never gets a token. */
async function canReceivePush({ syncEngine, services }: Session): Promise<boolean> {
  if (!syncEngine.status.getState().isOnline) return false;
  return (await services.notifications.getPushRegistration()) !== null;
}

function buildNotification(reminder: ChildReminder, clockOffsetMs: number): LocalNotification {
  return {
    id: reminder.id,
    triggerAt: addMilliseconds(reminder.remindAt, -clockOffsetMs),
    ...buildReminderContent({
      ...reminder,
      childName: reminder.child.name,
      dueDoseCount: countDueDoses(reminder),
    }),
  };
}

async function cancelOtherReminders(
  notifications: NotificationService,
  keptIds: string[],
): Promise<void> {
  for (const id of await notifications.listScheduledIds()) {
    if (isReminderId(id) && !keptIds.includes(id)) await notifications.cancelNotification(id);
  }
}

/** A reminder that stays on the lock screen after its doses were given invites a second dose. */
async function dismissRecordedReminders(
  notifications: NotificationService,
  reminders: Reminder[],
  now: Date,
): Promise<void> {
  for (const reminder of reminders) {
    if (reminder.remindAt > now || countDueDoses(reminder) > 0) continue;
    await notifications.dismissNotification(reminder.id);
    if (reminder.kind === 'followUp') {
      await notifications.dismissNotification(
        buildReminderId(reminder.childId, 'initial', reminder.scheduledAt),
      );
    }
  }
}

/** Schedules local notifications, and then reports them so that the server pushes only the rest. */
export const reminderListener: SessionListener = {
  async reconcile(session) {
    const { database, userId } = session;
    const { notifications, deviceClock } = session.services;
    const canSchedule = hasAllPermissions(await notifications.getPermissions());
    // Precedes `now`, because a token request can take seconds.
    const isReachable = await canReceivePush(session);
    const clockOffsetMs = getClockOffsetMs(session);
    const now = addMilliseconds(deviceClock.getTime(), clockOffsetMs);

    const reminders = await listUserReminders(database, now);
    const { upcoming, elapsed } = selectLocalReminders(canSchedule ? reminders : [], {
      userId,
      now,
      canReceivePush: isReachable,
      previousIds: await getSetting(database, localReminderIdsSetting),
    });
    const reminderIds = [...elapsed, ...upcoming].map(({ id }) => id);

    await cancelOtherReminders(notifications, reminderIds);
    for (const reminder of upcoming) {
      await notifications.scheduleNotification(buildNotification(reminder, clockOffsetMs));
    }
    await setSetting(database, localReminderIdsSetting, reminderIds);
    await dismissRecordedReminders(notifications, reminders, now);

    await reportDeviceState(session, endpoints.reportLocalReminders, { body: { reminderIds } });
  },
};
