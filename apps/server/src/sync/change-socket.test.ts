import { buildNote } from '@care/domain/test/build-note';
import { expect, test } from 'vitest';

import { collectMessages, LISTENER_CONDITION, openSocket } from '../../test/change-messages.ts';
import { createTestContext, startServerForTest } from '../../test/test-context.ts';

test('a push to one server reaches a socket on another', async () => {
  const { owner, child } = await createTestContext();
  const messages = await collectMessages(await startServerForTest(), owner, 2);

  await owner.seedRecords('notes', child.id, [buildNote()]);

  await expect.poll(() => messages).toContainEqual({ childId: child.id, collection: 'notes' });
});

test('a member is not told about a collection that they cannot view', async () => {
  const context = await createTestContext();
  const { child, changePublisher } = context;
  const messages = await collectMessages(context, await context.createMember({ calendar: 'view' }));

  await changePublisher.publishChildChange(child.id, 'notes');
  await changePublisher.publishChildChange(child.id, 'events');

  await expect.poll(() => messages).toEqual([{ childId: child.id, collection: 'events' }]);
});

test('a batch tells each user only about the changes that they can view', async () => {
  const context = await createTestContext({ owner: { plan: 'pro' } });
  const { owner, child, changePublisher } = context;
  const sibling = await owner.createChild({ name: 'Leo' });
  const messages = await collectMessages(context, await context.createMember({ calendar: 'view' }));

  changePublisher.queueChildChange(child.id, 'notes');
  changePublisher.queueChildChange(sibling.id, 'events');
  changePublisher.queueChildChange(child.id, 'events');

  await expect.poll(() => messages).toEqual([{ childId: child.id, collection: 'events' }]);
});

test('every socket is told to sync after the listener reconnects', async () => {
  const context = await createTestContext();
  const messages = await collectMessages(context, context.owner);

  await context.executeSql(
    `select pg_terminate_backend(pid) from pg_stat_activity where ${LISTENER_CONDITION}`,
  );

  await expect.poll(() => messages).toEqual([{}]);
});

test('a socket with an invalid token does not open', async () => {
  const socket = openSocket(await createTestContext(), 'invalid');

  const eventType = await new Promise((resolve) => {
    socket.onopen = socket.onerror = ({ type }) => resolve(type);
  });

  expect(eventType).toBe('error');
});
