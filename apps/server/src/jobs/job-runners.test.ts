import { EventEmitter, once } from 'node:events';

import { MINUTE_MS } from '@care/domain/time/durations';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startJobRunners, WORKER_POOLS } from './job-runners.ts';
import { createRunnerOptions } from './runner-options.ts';
import { createTestContext } from '../../test/test-context.ts';
import { createPool } from '../database/pool.ts';

/** A runner needs at least one job. */
const IDLE_JOBS = WORKER_POOLS.map(({ name }) => ({ name, workerPool: name, run: async () => {} }));

async function startRunners({ databaseUrl, logger }, testJobs = []) {
  const jobs = [...IDLE_JOBS, ...testJobs];
  const pool = createPool(databaseUrl, { types: pg.types });
  const events = new EventEmitter();
  const options = createRunnerOptions(jobs, { logger }, pool);
  const runners = startJobRunners(jobs, { ...options, events });
  onTestFinished(async () => {
    await runners.stop();
    await pool.end();
  });
  return { pool, events, runners };
}

test('a connection that is cut during LISTEN while its runner stops causes no unhandled rejection', async () => {
  const onUnhandledRejection = vi.fn();
  process.on('unhandledRejection', onUnhandledRejection);
  onTestFinished(() => process.off('unhandledRejection', onUnhandledRejection));
  const { pool, events, runners } = await startRunners(await createTestContext());
  const [{ client }] = await once(events, 'pool:listen:success');

  client.connection.stream.destroy();
  await runners.stop();
  await pool.query('select');

  expect(onUnhandledRejection).not.toHaveBeenCalled();
});

test("a scheduled job still runs after cron's connection was cut", async () => {
  const context = await createTestContext();
  const job = { name: 'scheduledJob', cronSchedule: '* * * * *', run: vi.fn(async () => {}) };
  // With Date stopped 100 ms before a minute, cron checks every 100 ms whether that minute has come.
  vi.setSystemTime('2020-02-03T13:00:59.900Z');
  onTestFinished(() => vi.useRealTimers());
  const { pool, events } = await startRunners(context, [job]);
  const terminateConnection = vi.fn(() =>
    pool.query('select pg_terminate_backend(pg_backend_pid())'),
  );
  events.once('cron:schedule', () =>
    vi.spyOn(pool, 'query').mockImplementationOnce(terminateConnection),
  );

  const timer = setInterval(() => vi.setSystemTime(Date.now() + MINUTE_MS), 100);
  onTestFinished(() => clearInterval(timer));

  await expect.poll(() => job.run).toHaveBeenCalled();
  expect(terminateConnection).toHaveBeenCalledBefore(job.run);
});
