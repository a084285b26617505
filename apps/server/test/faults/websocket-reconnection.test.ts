import { setTimeout } from 'node:timers/promises';

import { ApiUser, requireSuccess } from '@care/dev-server/api-user';
import { endpoints } from '@care/domain/api/endpoints';
import { getBackoffMs } from '@care/mobile/src/sync/backoff.ts';
import { expect, test } from 'vitest';

import { expectRecovery } from './expect-recovery.ts';
import { createFaultContext } from './fault-context.ts';
import { openSocket } from '../change-messages.ts';

const USER_COUNT = 50;
const SOCKET_COUNT = 2000;

/** Retries as the app does: the listen backlog and the pool's timeout both refuse an overload. */
async function retryWithBackoff(server, runAttempt) {
  for (let failureCount = 0; !server.isKilled; failureCount += 1) {
    try {
      return await runAttempt();
    } catch {
      await setTimeout(getBackoffMs(failureCount));
    }
  }
  throw new Error(`The server at url=${server.url} was killed`);
}

function connectSocket(server, { accessToken }) {
  return retryWithBackoff(server, () => {
    const socket = openSocket(server, accessToken);
    return new Promise((resolve, reject) => {
      socket.onopen = () => resolve(socket);
      socket.onerror = reject;
    });
  });
}

/** Like the app, it fetches the sync manifest first. */
async function reconnectSocket(server, account) {
  const user = new ApiUser(server.url, account);
  await retryWithBackoff(server, async () =>
    requireSuccess(await user.sendRequest(endpoints.listChildren)),
  );
  return connectSocket(server, account);
}

test('2,000 WebSockets that reconnect at once each receive the next change', async () => {
  const context = await createFaultContext();
  const [firstServer, secondServer] = context.cluster.servers;
  const accounts = await Array.fromAsync({ length: USER_COUNT }, () => context.createAccount());
  const socketAccounts = accounts.flatMap((account) =>
    Array(SOCKET_COUNT / USER_COUNT).fill(account),
  );
  await Promise.all(socketAccounts.map((account) => connectSocket(firstServer, account)));

  await firstServer.killProcess();
  const [sockets] = await Promise.all([
    Promise.all(socketAccounts.map((account) => reconnectSocket(secondServer, account))),
    context.saveRecordsOnEachDevice(),
  ]);

  const notifiedSockets = new Set();
  for (const socket of sockets) socket.onmessage = () => notifiedSockets.add(socket);
  for (const { userId } of accounts) await context.changePublisher.publishUserChange(userId);
  await expect.poll(() => notifiedSockets.size).toBe(SOCKET_COUNT);
  await expectRecovery(context);
});
