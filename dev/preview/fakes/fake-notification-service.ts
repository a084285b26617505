import type { NotificationTarget } from '@care/domain/notifications/notification-content';
import type { PushRegistration } from '@care/domain/notifications/push-registration';
import type {
  LocalNotification,
  NotificationPermissions,
  NotificationService,
} from '@care/mobile/src/services/notification-service.ts';

/** Displays nothing, and grants each permission that is requested. */
export class FakeNotificationService implements NotificationService {
  readonly permissions: NotificationPermissions = {
    notificationStatus: 'granted',
    canScheduleExactAlarms: true,
  };
  readonly scheduledNotifications = new Map<string, LocalNotification>();
  readonly dismissedIds = new Set<string>();
  pushToken: string = crypto.randomUUID();

  #tapListener: ((target: NotificationTarget) => void) | null = null;
  #unhandledTarget: NotificationTarget | null = null;

  getPermissions(): Promise<NotificationPermissions> {
    return Promise.resolve({ ...this.permissions });
  }

  requestNotificationPermission(): Promise<void> {
    this.permissions.notificationStatus = 'granted';
    return Promise.resolve();
  }

  requestExactAlarmPermission(): Promise<void> {
    this.permissions.canScheduleExactAlarms = true;
    return Promise.resolve();
  }

  getPushRegistration(): Promise<PushRegistration> {
    return Promise.resolve({ pushToken: this.pushToken, platform: 'android' });
  }

  listScheduledIds(): Promise<string[]> {
    return Promise.resolve([...this.scheduledNotifications.keys()]);
  }

  scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduledNotifications.set(notification.id, notification);
    return Promise.resolve();
  }

  cancelNotification(notificationId: string): Promise<void> {
    this.scheduledNotifications.delete(notificationId);
    return Promise.resolve();
  }

  dismissNotification(notificationId: string): Promise<void> {
    this.dismissedIds.add(notificationId);
    return Promise.resolve();
  }

  resetNotifications(): Promise<void> {
    this.scheduledNotifications.clear();
    return Promise.resolve();
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
    this.#tapListener = listener;
    if (this.#unhandledTarget) this.tapNotification(this.#unhandledTarget);
    return () => {
      this.#tapListener = null;
    };
  }

  tapNotification(target: NotificationTarget): void {
    this.#unhandledTarget = this.#tapListener ? null : target;
    this.#tapListener?.(target);
  }
}
