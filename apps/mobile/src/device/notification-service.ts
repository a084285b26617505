import {
  notificationTargetSchema,
  type NotificationTarget,
} from '@care/domain/notifications/notification-content';
import { validateInput } from '@care/domain/validation/validate-input';
import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { PushTokenCache } from './push-token-cache.ts';
import type {
  LocalNotification,
  NotificationPermissions,
  NotificationService,
} from '../services/notification-service.ts';

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('doses', {
    name: 'Dose reminders and alerts',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync('updates', {
    name: 'Care circle updates',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** An Android user can turn one channel off while the permission stays granted. */
async function isDoseChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync('doses');
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getNotificationStatus(): Promise<NotificationPermissions['notificationStatus']> {
  const { granted, canAskAgain, status } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'requestable' : 'denied';
  // On Android, `granted` stays true when the app's notifications are turned off by other means.
  if (status !== PermissionStatus.GRANTED) return 'denied';
  return (await isDoseChannelBlocked()) ? 'denied' : 'granted';
}

function buildRequest(notification: LocalNotification): Notifications.NotificationRequestInput {
  const { id, title, body, channel, target, triggerAt } = notification;
  return {
    identifier: id,
    content: {
      title,
      body,
      data: { ...target },
      sound: true,
      interruptionLevel: channel === 'doses' ? 'timeSensitive' : 'active',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: channel,
      // Some Android vendors delay every other kind of alarm to save battery.
      delivery: 'alarmClock',
    },
  };
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const result = validateInput(notificationTargetSchema, notification.request.content.data);
    if (result.isValid) listener(result.value);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const channelCreation = createChannels();
  const pushTokenCache = new PushTokenCache();
  // Kept in memory, so that each launch schedules everything again: a force-stop on Android
  // cancels the alarms but leaves them in the library's list.
  const scheduledJsonById = new Map<string, string>();

  return {
    async getPermissions() {
      await channelCreation;
      return {
        notificationStatus: await getNotificationStatus(),
        canScheduleExactAlarms: (await Notifications.getExactAlarmPermissionsAsync()).granted,
      };
    },
    async requestNotificationPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    getPushRegistration: () => pushTokenCache.getRegistration(),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification(notification) {
      const json = JSON.stringify(notification);
      if (scheduledJsonById.get(notification.id) === json) return;
      await Notifications.scheduleNotificationAsync(buildRequest(notification));
      scheduledJsonById.set(notification.id, json);
    },
    async cancelNotification(notificationId) {
      scheduledJsonById.delete(notificationId);
      await Notifications.cancelScheduledNotificationAsync(notificationId);
    },
    dismissNotification: (notificationId) => Notifications.dismissNotificationAsync(notificationId),
    async resetNotifications() {
      scheduledJsonById.clear();
      await Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
        pushTokenCache.deleteToken(),
      ]);
    },
    subscribeToTaps,
  };
}
