import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

/** Each pool has its own workers, so jobs that wait for one service do not delay another pool. */
export type WorkerPoolName = 'reminders' | 'notifications' | 'default';

/** Background work, outside row-level security. A failed job is retried, so `run` is idempotent. */
export interface Job<Context, Payload = void> {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  cronSchedule?: string;
  workerPool?: WorkerPoolName;
  run(context: Context, payload: Payload): Promise<void>;
}

/** Within a transaction, the job commits or rolls back with it. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<never, Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await sql`select enqueue_job(${job.name}, ${JSON.stringify(payload)})`.execute(database);
}
