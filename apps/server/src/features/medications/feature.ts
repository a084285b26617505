import { notifyDuplicateDoseJob, notifyMedicationChangeJob } from './jobs.ts';
import { notificationHooks } from './notification-hooks.ts';
import { validationHooks } from './validation-hooks.ts';
import type { Feature } from '../../context.ts';

export const medicationsFeature: Feature = {
  jobs: [notifyMedicationChangeJob, notifyDuplicateDoseJob],
  pushHooks: [...validationHooks, ...notificationHooks],
};
