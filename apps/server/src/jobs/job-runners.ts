import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@care/domain/time/durations';
import { run as startRunner, type RunnerOptions } from 'graphile-worker';

import type { Job, WorkerPoolName } from './job.ts';

const RESTART_DELAY_MS = SECOND_MS;

interface WorkerPool {
  name: WorkerPoolName;
  workerCount: number;
}

export const WORKER_POOLS: WorkerPool[] = [
  { name: 'reminders', workerCount: 4 },
  { name: 'notifications', workerCount: 8 },
  { name: 'default', workerCount: 4 },
];

function getPoolOptions(
  { name: poolName, workerCount }: WorkerPool,
  jobs: Job<never, unknown>[],
  { taskList = {}, parsedCronItems = [], ...options }: RunnerOptions,
): RunnerOptions {
  const jobNames = new Set(
    jobs.filter(({ workerPool = 'default' }) => workerPool === poolName).map(({ name }) => name),
  );
  return {
    ...options,
    concurrency: workerCount,
    taskList: Object.fromEntries(Object.entries(taskList).filter(([name]) => jobNames.has(name))),
    parsedCronItems: parsedCronItems.filter(({ task }) => jobNames.has(task)),
    // With batching, a failure to record a job's result stops the runner. Without it, that failure
    // is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** Resolves when a database error stops the runner, or when `signal` has and its jobs have ended. */
async function runUntilStopped(options: RunnerOptions, signal: AbortSignal): Promise<void> {
  // graphile-worker caches its state for each options object.
  const runner = await startRunner({ ...options });
  // stop() rejects if the runner is already stopping.
  const stopRunner = (): void => void runner.stop().catch(() => {});

  // A runner whose first query fails never recovers.
  const { events } = runner;
  events.once('worker:getJob:error', stopRunner);
  events.once('worker:getJob:empty', () => events.off('worker:getJob:error', stopRunner));

  // A fatal error stops the runner, but its promise never settles if another job ends afterwards.
  const fatalError = new Promise((resolve) => events.once('pool:fatalError', resolve));

  const abortListener = addAbortListener(signal, stopRunner);
  await Promise.race([runner.promise, fatalError]).finally(() => abortListener[Symbol.dispose]());
}

async function superviseRunner(options: RunnerOptions, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await runUntilStopped(options, signal);
    } catch (error) {
      options.logger?.error('The runner failed', { error });
    }
    if (!signal.aborted) await setTimeout(RESTART_DELAY_MS);
  }
}

/** Runs one graphile-worker runner for each worker pool, and replaces a runner that stops. */
export function startJobRunners(
  jobs: Job<never, unknown>[],
  options: RunnerOptions,
): { stop: () => Promise<void> } {
  const abortController = new AbortController();
  const exits = WORKER_POOLS.map((workerPool) =>
    superviseRunner(getPoolOptions(workerPool, jobs, options), abortController.signal),
  );

  return {
    /** Waits for the jobs in progress. */
    async stop() {
      abortController.abort();
      await Promise.all(exits);
    },
  };
}
