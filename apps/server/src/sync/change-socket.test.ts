import { once } from 'node:events';

import { CHANGES_PATH } from '@care/domain/sync/endpoints';
import { buildNote } from '@care/domain/test/build-note';
import { expect, onTestFinished, test } from 'vitest';

import { createTestContext, startServerForTest } from '../../test/test-context.ts';

const POLL_OPTIONS = { timeout: 20_000 };
const LISTENER_CONDITION =
  "datname = current_database() and query = 'listen changes' and state = 'idle'";

function openSocket(server, accessToken) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + CHANGES_PATH, [
    'bearer',
    accessToken,
  ]);
  onTestFinished(() => socket.close());
  return socket;
}

/** Returns the array into which the user's messages arrive, once `listenerCount` servers listen. */
async function collectMessages(server, user, listenerCount = 1) {
  await expect
    .poll(
      () => server.executeSql(`select from pg_stat_activity where ${LISTENER_CONDITION}`),
      POLL_OPTIONS,
    )
    .toHaveLength(listenerCount);
  const messages = [];
  const socket = openSocket(server, user.tokens.accessToken);
  socket.onmessage = ({ data }) => messages.push(JSON.parse(data));
  await once(socket, 'open');
  return messages;
}

test('a push to one server reaches a socket on another', async () => {
  const { owner, child } = await createTestContext();
  const messages = await collectMessages(await startServerForTest(), owner, 2);

  await owner.seedRecords('notes', child.id, [buildNote()]);

  await expect
    .poll(() => messages, POLL_OPTIONS)
    .toContainEqual({ childId: child.id, collection: 'notes' });
});

test('a member is not told about a collection that they cannot view', async () => {
  const context = await createTestContext();
  const { child, changePublisher } = context;
  const messages = await collectMessages(context, await context.createMember({ calendar: 'view' }));

  await changePublisher.publishChildChange(child.id, 'notes');
  await changePublisher.publishChildChange(child.id, 'events');

  await expect
    .poll(() => messages, POLL_OPTIONS)
    .toEqual([{ childId: child.id, collection: 'events' }]);
});

test('every socket is told to sync after the listener reconnects', async () => {
  const context = await createTestContext();
  const messages = await collectMessages(context, context.owner);

  await context.executeSql(
    `select pg_terminate_backend(pid) from pg_stat_activity where ${LISTENER_CONDITION}`,
  );

  await expect.poll(() => messages, POLL_OPTIONS).toEqual([{}]);
});

test('a socket with an invalid token does not open', async () => {
  const socket = openSocket(await createTestContext(), 'invalid');

  const eventType = await new Promise((resolve) => {
    socket.onopen = socket.onerror = ({ type }) => resolve(type);
  });

  expect(eventType).toBe('error');
});
