import type { Clock } from '@care/domain/time/clock';
import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';
import { sql } from 'kysely';

import type { Job } from './job.ts';
import type { Database } from '../database/database.ts';

/** Far longer than a gateway call. A job that is unlocked too early repeats one notification. */
const LOCK_TIMEOUT_MS = MINUTE_MS;

/**
 * Returns the job that unlocks the notification jobs of a killed process. graphile-worker waits
 * 4 hours, which is too late for a duplicate dose alert.
 */
export function createUnlockJob(
  jobs: Job<never, unknown>[],
): Job<{ database: Database; clock: Clock }> {
  const jobNames = jobs
    .filter(({ workerPool }) => workerPool === 'notifications')
    .map(({ name }) => name);

  return {
    name: 'unlockNotificationJobs',
    cronSchedule: '* * * * *',
    workerPool: 'notifications',
    async run({ database, clock }) {
      const cutoffTime = addMilliseconds(clock.getTime(), -LOCK_TIMEOUT_MS);
      await sql`
        select graphile_worker.force_unlock_workers(array(
          select locked_by from graphile_worker.jobs
          where task_identifier = any (${jobNames}) and locked_at <= ${cutoffTime}
        ))
      `.execute(database);
    },
  };
}
