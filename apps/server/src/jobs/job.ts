import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

/** Background work, outside row-level security. A failed job is retried, so `run` is idempotent. */
export interface Job<Context, Payload = void> {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  cronSchedule?: string;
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
