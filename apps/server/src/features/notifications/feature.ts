import { registerNotificationRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';
import { notificationJobs } from '../../notifications/notify-users.ts';

export const notificationsFeature: Feature = {
  registerRoutes: registerNotificationRoutes,
  jobs: notificationJobs,
};
