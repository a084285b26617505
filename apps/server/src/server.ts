import { KILOBYTE } from '@care/domain/bytes/units';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { RunnerOptions } from 'graphile-worker';
import pg from 'pg';

import type { ServerContext, ServerDependencies, ServerJob } from './context.ts';
import { createDatabase } from './database/database.ts';
import { createPool } from './database/pool.ts';
import { features } from './features.ts';
import { deriveAccessTokenKey } from './http/access-tokens.ts';
import { registerErrorHandlers, sendErrorResponse } from './http/error-handler.ts';
import { registerSecurityHeaders } from './http/security-headers.ts';
import { deleteDeadJobsJob } from './jobs/delete-dead-jobs.ts';
import { createRunnerOptions } from './jobs/runner-options.ts';
import { createUnlockJob } from './jobs/unlock-notification-jobs.ts';
import { ChangePublisher } from './sync/change-publisher.ts';
import { registerChangeSocket } from './sync/change-socket.ts';
import { registerSyncRoutes } from './sync/routes.ts';

const DEFAULT_MAXIMUM_BODY_BYTES = 64 * KILOBYTE;

export interface Server {
  /** Not yet listening. Closing it also closes the database connections. */
  httpServer: FastifyInstance;
  context: ServerContext;
  jobs: ServerJob<unknown>[];
  /** graphile-worker's options for `jobs`. The entry point passes both to `startJobRunners`. */
  jobRunnerOptions: RunnerOptions;
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const httpServer = fastify({
    logger: dependencies.loggerOptions,
    // A request's URL can hold a signature.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: dependencies.trustedProxies,
    bodyLimit: DEFAULT_MAXIMUM_BODY_BYTES,
    frameworkErrors: sendErrorResponse,
    // Its 503 has no errorCode. A request that arrives during shutdown is served instead.
    return503OnClosing: false,
  });

  const pool = createPool(dependencies.databaseUrl);
  const database = createDatabase(pool);
  const context: ServerContext = {
    ...dependencies,
    pool,
    database,
    accessTokenKey: deriveAccessTokenKey(dependencies.serverSecret),
    changePublisher: new ChangePublisher(database, httpServer.log),
    logger: httpServer.log,
  };
  httpServer.decorate('httpContext', context).decorateRequest('identity');
  httpServer.addHook('onClose', () => pool.end());
  httpServer.addHook('preClose', (done) => {
    // A connection whose request is in progress would otherwise idle for 72 s after its response.
    httpServer.server.keepAliveTimeout = 1;
    done();
  });

  registerSecurityHeaders(httpServer);
  registerErrorHandlers(httpServer);
  await registerChangeSocket(httpServer, dependencies.databaseUrl);
  registerSyncRoutes(
    httpServer,
    context,
    features.flatMap(({ pushHooks = [] }) => pushHooks),
  );
  for (const feature of features) feature.registerRoutes?.(httpServer, context);

  // graphile-worker needs pg's default type parsers.
  const jobQueuePool = createPool(dependencies.databaseUrl, { types: pg.types });
  httpServer.addHook('onClose', () => jobQueuePool.end());
  const featureJobs = features.flatMap((feature) => feature.jobs ?? []);
  const jobs = [...featureJobs, deleteDeadJobsJob, createUnlockJob(featureJobs)];
  return {
    httpServer,
    context,
    jobs,
    jobRunnerOptions: createRunnerOptions(jobs, context, jobQueuePool),
  };
}
