import { eraseDeletedRecordsJob } from './erase-deleted-records.ts';
import { eraseAccountJob, eraseChildJob, enqueueErasuresJob } from './jobs.ts';
import { registerDeletionRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';

export const deletionFeature: Feature = {
  registerRoutes: registerDeletionRoutes,
  jobs: [eraseAccountJob, eraseChildJob, enqueueErasuresJob, eraseDeletedRecordsJob],
};
