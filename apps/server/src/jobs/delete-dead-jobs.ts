import type { Clock } from '@care/domain/time/clock';
import { addMilliseconds, DAY_MS } from '@care/domain/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';

import type { Job } from './job.ts';
import type { Database } from '../database/database.ts';

/** Until then, the operator can reschedule the job. */
const RETENTION_MS = 14 * DAY_MS;

/** graphile-worker never deletes a job that has failed its last attempt. */
export const deleteDeadJobsJob: Job<{
  database: Database;
  clock: Clock;
  logger: FastifyBaseLogger;
}> = {
  name: 'deleteDeadJobs',
  cronSchedule: '47 * * * *',
  async run({ database, clock, logger }) {
    const cutoffTime = addMilliseconds(clock.getTime(), -RETENTION_MS).toISOString();
    const { rows } = await sql<{ jobName: string; jobCount: number }>`
      with dead_jobs as materialized (
        select id, task_identifier from graphile_worker.jobs
        where attempts >= max_attempts and locked_at is null and updated_at <= ${cutoffTime}
      )
      select task_identifier as job_name, count(*) as job_count
      from graphile_worker.complete_jobs(array(select id from dead_jobs))
      join dead_jobs using (id)
      group by task_identifier
    `.execute(database);
    for (const row of rows) logger.warn(row, 'Deleted jobs that failed their last attempt');
  },
};
