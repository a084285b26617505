import type { NotificationService } from '../services/notification-service.ts';

export function createNotificationService(): NotificationService {
  return {};
}
