import { SECOND_MS } from '@care/domain/time/durations';
import closeWithGrace from 'close-with-grace';

import { configurationSchema, parseEnvironment } from './configuration/configuration.ts';
import { createDependencies } from './configuration/dependencies.ts';
import { exitOnStartUpError, StartUpError } from './configuration/start-up-error.ts';
import { migrateDatabase } from './database/migrate.ts';
import { requireConnection } from './database/require-connection.ts';
import { startJobRunners } from './jobs/job-runners.ts';
import { createErrorReporter } from './monitoring/error-reporter.ts';
import { createServer } from './server.ts';

/** Longer than an AI call or a run of the reminder job. */
const SHUTDOWN_TIMEOUT_MS = 80 * SECOND_MS;

async function startServer(): Promise<void> {
  const configuration = await parseEnvironment(configurationSchema, process.env);
  const { DATABASE_URL, HOST, PORT, SENTRY_DSN } = configuration;
  await requireConnection(DATABASE_URL);
  const errorReporter = createErrorReporter(SENTRY_DSN);
  const dependencies = await createDependencies(configuration, errorReporter);
  await migrateDatabase(DATABASE_URL);

  const { httpServer, jobs, jobRunnerOptions } = await createServer(dependencies);
  const logger = httpServer.log;
  const serverUrl = await httpServer
    .listen({ host: HOST, port: Number(PORT) })
    .catch((error: Error) => {
      throw new StartUpError(`Cannot listen on HOST=${HOST} PORT=${PORT}: ${error.message}`);
    });
  const jobRunners = startJobRunners(jobs, jobRunnerOptions);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Uncaught error');
    logger.info({ signal }, 'Shutting down');
    try {
      // Jobs end first, because closing the server closes the connections that they use.
      await jobRunners.stop();
      await httpServer.close();
    } finally {
      await errorReporter.flushEvents();
    }
  });
  logger.info({ serverUrl }, 'Started');
}

await startServer().catch(exitOnStartUpError);
