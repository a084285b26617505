import { checkInteractionsJob } from './jobs.ts';
import { registerInteractionRoutes } from './routes.ts';
import type { Feature } from '../../context.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { PushScope } from '../../sync/push-hook.ts';

/** A job, so that a failing check never rejects a medication. */
function enqueueCheck({ transaction, access }: PushScope): Promise<void> {
  return enqueueJob(transaction, checkInteractionsJob, { childId: access.childId });
}

export const interactionsFeature: Feature = {
  registerRoutes: registerInteractionRoutes,
  jobs: [checkInteractionsJob],
  pushHooks: [
    { collectionName: 'medications', onRecordsApplied: enqueueCheck },
    { collectionName: 'medicationStops', onRecordsApplied: enqueueCheck },
  ],
};
