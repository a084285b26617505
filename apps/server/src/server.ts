import helmet from '@fastify/helmet';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { RunnerOptions } from 'graphile-worker';

import type { ServerContext, ServerDependencies } from './context.ts';
import { createDatabase } from './database/database.ts';
import { createPool } from './database/pool.ts';
import { features } from './features.ts';
import { deriveAccessTokenKey } from './http/access-tokens.ts';
import { registerErrorHandlers, sendErrorResponse } from './http/error-handler.ts';
import { createRunnerOptions } from './jobs/runner-options.ts';
import { ChangePublisher } from './sync/change-publisher.ts';
import { registerChangeSocket } from './sync/change-socket.ts';
import { registerSyncRoutes } from './sync/routes.ts';

const DEFAULT_MAXIMUM_BODY_BYTES = 64 * 1024;

export interface Server {
  /** Not yet listening. Closing it also closes the database connections. */
  httpServer: FastifyInstance;
  context: ServerContext;
  /** The options with which the entry point starts graphile-worker. */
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
  });

  const pool = createPool(dependencies.databaseUrl);
  const database = createDatabase(pool);
  const context: ServerContext = {
    ...dependencies,
    pool,
    database,
    accessTokenKey: await deriveAccessTokenKey(dependencies.serverSecret),
    changePublisher: new ChangePublisher(database, httpServer.log),
    logger: httpServer.log,
  };
  httpServer.decorate('httpContext', context).decorateRequest('identity');
  httpServer.addHook('onClose', () => pool.end());

  await httpServer.register(helmet);
  // Without this header, iOS and Android write responses to an unencrypted HTTP cache.
  httpServer.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  registerErrorHandlers(httpServer);
  await registerChangeSocket(httpServer, dependencies.databaseUrl);
  registerSyncRoutes(
    httpServer,
    context,
    features.flatMap(({ pushHooks = [] }) => pushHooks),
  );
  for (const feature of features) feature.registerRoutes?.(httpServer, context);

  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  return { httpServer, context, jobRunnerOptions: createRunnerOptions(jobs, context) };
}
