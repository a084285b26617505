import type {
  NotificationContent,
  NotificationTarget,
} from '@care/domain/notifications/notification-content';
import type { PushRegistration } from '@care/domain/notifications/push-registration';

export interface NotificationPermissions {
  /** The system prompt can grant `requestable`. Only the system settings can grant `denied`. */
  notificationStatus: 'granted' | 'requestable' | 'denied';
  /** Always true on iOS. */
  canScheduleExactAlarms: boolean;
}

export function hasAllPermissions(permissions: NotificationPermissions): boolean {
  return permissions.notificationStatus === 'granted' && permissions.canScheduleExactAlarms;
}

export interface LocalNotification extends NotificationContent {
  id: string;
  /** A future time, on the device's own clock. */
  triggerAt: Date;
}

export interface NotificationService {
  getPermissions(): Promise<NotificationPermissions>;
  requestNotificationPermission(): Promise<void>;
  /** Opens Android's "Alarms & reminders" setting, and resolves when the user returns. */
  requestExactAlarmPermission(): Promise<void>;
  /** Returns null if the platform has issued no token, for example without a network. */
  getPushRegistration(): Promise<PushRegistration | null>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. Repeating an identical call is cheap. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
  /** Removes a displayed notification, local or pushed. */
  dismissNotification(notificationId: string): Promise<void>;
  /** Cancels and dismisses every notification, and gives up the push token. */
  resetNotifications(): Promise<void>;
  /**
   * Calls `listener` once for each tap, including the last one before this call, such as the tap
   * that started the app. Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
