import { EventEmitter } from 'node:events';

import { CHANGES_PATH } from '@care/domain/sync/endpoints';
import { SECOND_MS } from '@care/domain/time/durations';
import websocketPlugin from '@fastify/websocket';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { listenForChanges } from './change-listener.ts';
import { authenticateRequest } from '../http/request-guards.ts';

const ALL_USERS = Symbol('all users');
/** Below the 60 s after which proxies commonly close an idle connection. */
const PING_INTERVAL_MS = 30 * SECOND_MS;

async function authenticateUpgrade(request: FastifyRequest): Promise<void> {
  const accessToken = request.headers['sec-websocket-protocol']?.match(/^bearer, ?(.+)$/)?.[1];
  await authenticateRequest(request, accessToken);
}

/**
 * Forwards each change notification to the sockets of the user that it names. The publisher selects
 * the users, so a socket holds no rights that could go stale. It closes when its token expires.
 */
export async function registerChangeSocket(
  server: FastifyInstance,
  databaseUrl: string,
): Promise<void> {
  // Each event is named by a user id.
  const userMessages = new EventEmitter().setMaxListeners(0);

  await server.register(websocketPlugin, { options: { maxPayload: 1024 } });
  server.get(
    CHANGES_PATH,
    { websocket: true, onRequest: authenticateUpgrade },
    (socket, { identity }) => {
      const sendMessage = (message: string): void => socket.send(message);
      const remainingMs =
        identity.expiresAt.getTime() - server.httpContext.clock.getTime().getTime();
      const expiryTimer = setTimeout(() => socket.close(), remainingMs);
      const pingTimer = setInterval(() => socket.ping(), PING_INTERVAL_MS);
      userMessages.on(identity.userId, sendMessage).on(ALL_USERS, sendMessage);

      socket.on('close', () => {
        clearTimeout(expiryTimer);
        clearInterval(pingTimer);
        userMessages.off(identity.userId, sendMessage).off(ALL_USERS, sendMessage);
      });
    },
  );

  const abortController = new AbortController();
  const listenerExit = listenForChanges({
    databaseUrl,
    logger: server.log,
    signal: abortController.signal,
    onConnect: () => userMessages.emit(ALL_USERS, '{}'),
    onNotification: ({ userId, ...change }) => userMessages.emit(userId, JSON.stringify(change)),
  });
  server.addHook('onClose', async () => {
    abortController.abort();
    await listenerExit;
  });
}
