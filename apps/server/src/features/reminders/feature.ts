import { refreshRemindersJob } from './refresh-reminders.ts';
import { registerReminderRoutes } from './routes.ts';
import { sendRemindersJob } from './send-reminders.ts';
import type { Feature } from '../../context.ts';

export const remindersFeature: Feature = {
  registerRoutes: registerReminderRoutes,
  jobs: [refreshRemindersJob, sendRemindersJob],
};
