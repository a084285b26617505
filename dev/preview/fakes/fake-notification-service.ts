import type { NotificationService } from '@care/mobile/src/services/notification-service.ts';

export class FakeNotificationService implements NotificationService {}
