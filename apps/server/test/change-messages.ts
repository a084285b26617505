import { once } from 'node:events';

import { CHANGES_PATH } from '@care/domain/sync/endpoints';
import { expect, onTestFinished } from 'vitest';

export const LISTENER_CONDITION =
  "datname = current_database() and query = 'listen changes' and state = 'idle'";

export function openSocket(server, accessToken) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + CHANGES_PATH, [
    'bearer',
    accessToken,
  ]);
  onTestFinished(() => socket.close());
  return socket;
}

/** Returns the array into which the user's messages arrive, once `listenerCount` servers listen. */
export async function collectMessages(server, user, listenerCount = 1) {
  await expect
    .poll(() => server.executeSql(`select from pg_stat_activity where ${LISTENER_CONDITION}`))
    .toHaveLength(listenerCount);
  const messages = [];
  const socket = openSocket(server, user.tokens.accessToken);
  socket.onmessage = ({ data }) => messages.push(JSON.parse(data));
  await once(socket, 'open');
  return messages;
}
