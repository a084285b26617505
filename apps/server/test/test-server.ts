import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addMembership, createAccount } from '@care/dev-server/accounts';
import { createDevDependencies } from '@care/dev-server/dependencies';
import { FakeClock } from '@care/dev-server/fake-clock';
import { FakeInteractionChecker } from '@care/dev-server/fake-interaction-checker';
import { startMailInbox } from '@care/dev-server/mail-inbox';
import { runOnce } from 'graphile-worker';

import { createLoggerOptions } from '../src/monitoring/logger-options.ts';
import { createServer } from '../src/server.ts';

/** Starts the real server on a loopback port, with fakes. Jobs run only when a test runs them. */
export async function startTestServer(databaseUrl, dependencyOverrides = {}) {
  const mailInbox = await startMailInbox();
  const fileDirectory = await mkdtemp(join(tmpdir(), 'care-files-'));
  const { httpServer, context, jobRunnerOptions } = await createServer({
    ...createDevDependencies({
      databaseUrl,
      smtpUrl: mailInbox.smtpUrl,
      fileDirectory,
      regionRanges: { canadianRanges: [], hostingRanges: [] },
    }),
    clock: new FakeClock(),
    interactionChecker: new FakeInteractionChecker(),
    // With TEST_LOG set, errors are logged with their messages.
    loggerOptions: process.env.TEST_LOG ? { level: 'warn' } : createLoggerOptions('silent'),
    ...dependencyOverrides,
  });
  const url = await httpServer.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...context,
    url,
    httpServer,
    mailInbox,
    fileDirectory,
    createAccount: (options) => createAccount(context, options),
    addMembership: (membership) => addMembership(context, membership),
    /** Runs outside row-level security, and returns the rows. */
    executeSql: async (statement, parameters) =>
      (await context.pool.query(statement, parameters)).rows,
    /** Runs one job directly, such as a cron job. */
    runJob: (jobName, payload) => jobRunnerOptions.taskList[jobName](payload),
    /** Runs each queued job that is due. A failed job stays in the queue. */
    runQueuedJobs: () => runOnce({ ...jobRunnerOptions, concurrency: 1 }),
    async close() {
      const closing = httpServer.close();
      httpServer.server.closeAllConnections();
      await closing;
      await mailInbox.close();
      await rm(fileDirectory, { recursive: true, force: true });
    },
  };
}
