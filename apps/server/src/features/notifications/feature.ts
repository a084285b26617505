import type { Feature } from '../../context.ts';
import { notificationJobs } from '../../notifications/notify-users.ts';

export const notificationsFeature: Feature = { jobs: notificationJobs };
