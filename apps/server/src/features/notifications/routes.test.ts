import { endpoints } from '@care/domain/api/endpoints';
import { expect, test } from 'vitest';

import { registerPushToken } from '../../../test/push-tokens.ts';
import { createTestContext } from '../../../test/test-context.ts';

const SELECT_TOKENS = 'select id, push_token from devices where push_token is not null';

test('a new token replaces the previous token of the device', async () => {
  const { owner, executeSql } = await createTestContext();
  await registerPushToken(owner, 'old');

  await registerPushToken(owner, 'new');

  expect(await executeSql(SELECT_TOKENS)).toEqual([{ id: owner.deviceId, push_token: 'new' }]);
});

test('a token moves to the user who signs in on the same device', async () => {
  const { owner, createUser, executeSql } = await createTestContext();
  await registerPushToken(owner, 'shared');
  const nextUser = await createUser();

  await registerPushToken(nextUser, 'shared');

  expect(await executeSql(SELECT_TOKENS)).toEqual([
    { id: nextUser.deviceId, push_token: 'shared' },
  ]);
});

test('simultaneous registrations of one token leave it on one device', async () => {
  const { owner, createUser, executeSql } = await createTestContext();
  const users = [owner, await createUser(), await createUser(), await createUser()];

  await Promise.all(users.map((user) => registerPushToken(user, 'shared')));

  expect(await executeSql(SELECT_TOKENS)).toHaveLength(1);
});

test('signing out removes the token', async () => {
  const { owner, executeSql } = await createTestContext();
  await registerPushToken(owner, 'first-device');

  await owner.sendRequest(endpoints.signOut);

  expect(await executeSql(SELECT_TOKENS)).toEqual([]);
});

test.each([
  ['an empty token', { pushToken: '', platform: 'ios' }],
  ['a token with a path', { pushToken: '../../1/apps', platform: 'ios' }],
  ['a token of 1,025 characters', { pushToken: 'a'.repeat(1025), platform: 'android' }],
  ['an unknown platform', { pushToken: 'first-device', platform: 'web' }],
])('rejects %s', async (_name, body) => {
  const { owner } = await createTestContext();

  const response = await owner.sendRequest(endpoints.setPushToken, { body });

  expect(response.statusCode).toBe(400);
});

test('a test notification goes only to the calling device', async () => {
  const { owner, createUser, pushSender } = await createTestContext();
  await registerPushToken(owner, 'first-device', 'android');
  await registerPushToken(await createUser({ email: owner.email }), 'second-device');

  const response = await owner.sendRequest(endpoints.sendTestNotification);

  expect(response.body).toEqual({ isSent: true });
  expect(pushSender.sentMessages).toMatchObject([
    { pushToken: 'first-device', platform: 'android' },
  ]);
});

test('a test notification is not sent to a device without a token', async () => {
  const { owner } = await createTestContext();

  const response = await owner.sendRequest(endpoints.sendTestNotification);

  expect(response.body).toEqual({ isSent: false });
});

test('a test notification answers 503 when the gateway fails', async () => {
  const { owner, pushSender } = await createTestContext();
  await registerPushToken(owner, 'first-device');
  pushSender.failingTokens.add('first-device');

  const response = await owner.sendRequest(endpoints.sendTestNotification);

  expect(response.statusCode).toBe(503);
});
