import { redactError } from '@care/domain/monitoring/redact-error';
import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  parseCronItems,
  type Job as QueuedJob,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';

import { ignoreRepeatedReleases } from './ignore-repeated-releases.ts';
import type { Job } from './job.ts';

/** Ahead of the default 0, so that a backlog of queued jobs does not delay a scheduled one. */
const CRON_PRIORITY = -1;

/** Builds graphile-worker's options for `jobs`. */
export function createRunnerOptions<Context extends { logger: FastifyBaseLogger }>(
  jobs: Job<Context, unknown>[],
  context: Context,
  pool: pg.Pool,
): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) =>
      job.run(context, payload).catch((error: unknown) => {
        // graphile-worker stores the error's message with the job.
        throw redactError(error);
      });
  }

  const cronItems = jobs.flatMap(({ name, cronSchedule }) =>
    // The next scheduled run takes the place of a retry.
    cronSchedule
      ? [
          {
            task: name,
            match: cronSchedule,
            options: { maxAttempts: 1, jobKey: name, priority: CRON_PRIORITY },
          },
        ]
      : [],
  );

  return {
    pgPool: ignoreRepeatedReleases(pool),
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    // graphile-worker's own messages quote error text, which can hold record text.
    logger: new Logger(() => (level, _message, metadata) => {
      if (level !== 'error') return;
      const jobName = (metadata?.job as QueuedJob | undefined)?.task_identifier;
      context.logger.error({ err: metadata?.error, jobName }, 'Job runner error');
    }),
  };
}
