import { randomUUID } from 'node:crypto';

import { clearChat, pullChatMessages, sendChatMessage } from './chat-requests.ts';
import { listChatMessages } from './queries.ts';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';
import { listChildren } from '../../sync/manifest.ts';

async function createChatDevice(server, user) {
  const device = await createDevice(server, user);
  const { session } = device;
  const [child] = await listChildren(session.database);
  return Object.assign(device, {
    sendMessage: (text) => sendChatMessage(session, child, { messageId: randomUUID(), text }),
    pullMessages: () => pullChatMessages(session, child),
    listMessages: () => listChatMessages(session.database, child.id, 1000),
  });
}

async function createTwoDevices() {
  const { server, owner, child } = await createTestContext({ owner: { hasAiConsent: true } });
  return {
    server,
    child,
    firstDevice: await createChatDevice(server, owner),
    secondDevice: await createChatDevice(server, owner),
  };
}

test('two devices end with the same history', async () => {
  const { firstDevice, secondDevice } = await createTwoDevices();
  await firstDevice.sendMessage('slept badly');
  await secondDevice.sendMessage('ate well');

  await firstDevice.pullMessages();
  await secondDevice.pullMessages();

  expect(await firstDevice.listMessages()).toHaveLength(4);
  expect(await secondDevice.listMessages()).toEqual(await firstDevice.listMessages());
});

test('pulls a history of several pages', async () => {
  const { server, firstDevice } = await createTwoDevices();
  await server.evaluate(
    'executeSql',
    `insert into chat_messages (child_id, user_id, id, role, content, emergency_services, note_proposals, dose_proposals, citations, created_at)
    select id, owner_id, gen_random_uuid(), 'user', 'Hello', '[]', '[]', '[]', '[]', now() from children, generate_series(1, 450)`,
  );

  await firstDevice.pullMessages();

  expect(await firstDevice.listMessages()).toHaveLength(450);
});

test('clearing the chat also clears a second device', async () => {
  const { child, firstDevice, secondDevice } = await createTwoDevices();
  await firstDevice.sendMessage('slept badly');
  await secondDevice.pullMessages();

  await clearChat(firstDevice.session, child.id);
  await secondDevice.pullMessages();

  expect([await firstDevice.listMessages(), await secondDevice.listMessages()]).toEqual([[], []]);
});

test.each([
  ['loses an area', 0, `update memberships set rights = rights || '{"notes": "none"}'`],
  ['is revoked', 0, `update memberships set status = 'revoked'`],
  ['gains an area', 2, `update memberships set rights = rights || '{"meds": "view"}'`],
])('a member who %s keeps %d messages on the device', async (_, expectedCount, statement) => {
  const { server, createMember } = await createTestContext({ owner: { hasAiConsent: true } });
  const member = await createMember({ notes: 'edit', assistant: 'use' }, { hasAiConsent: true });
  const device = await createChatDevice(server, member);
  await device.sendMessage('slept badly');

  await server.evaluate('executeSql', statement);
  await device.runSync();

  expect(await device.listMessages()).toHaveLength(expectedCount);
});
