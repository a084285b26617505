import { endpoints } from '@care/domain/api/endpoints';
import { DAY_MS, MINUTE_MS } from '@care/domain/time/durations';
import { expect, test } from 'vitest';

import { createTestContext } from '../../../test/test-context.ts';

function refreshTokens({ sendAnonymousRequest }, { refreshToken }) {
  return sendAnonymousRequest(endpoints.refreshTokens, { body: { refreshToken } });
}

function listChildren({ sendAnonymousRequest }, { accessToken }) {
  return sendAnonymousRequest(endpoints.listChildren, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
}

test('an access token expires after 15 minutes', async () => {
  const context = await createTestContext();

  context.clock.advanceTime(15 * MINUTE_MS);

  expect((await listChildren(context, context.owner.tokens)).statusCode).toBe(401);
});

test('an access token with an altered subject is refused', async () => {
  const context = await createTestContext();
  const nonMember = await context.createUser();
  const [header, , signature] = nonMember.tokens.accessToken.split('.');
  const [, ownerPayload] = context.owner.tokens.accessToken.split('.');

  const response = await listChildren(context, {
    accessToken: [header, ownerPayload, signature].join('.'),
  });

  expect(response.statusCode).toBe(401);
});

test('a refresh whose response was lost can be repeated a week later', async () => {
  const context = await createTestContext();
  await refreshTokens(context, context.owner.tokens);

  context.clock.advanceTime(7 * DAY_MS);
  const { body: tokens } = await refreshTokens(context, context.owner.tokens);

  expect((await listChildren(context, tokens)).statusCode).toBe(200);
});

test('two simultaneous refreshes receive the same refresh token', async () => {
  const context = await createTestContext();

  const [first, second] = await Promise.all([
    refreshTokens(context, context.owner.tokens),
    refreshTokens(context, context.owner.tokens),
  ]);

  expect(second).toMatchObject({
    statusCode: 200,
    body: { refreshToken: first.body.refreshToken },
  });
});

test('a refresh token stops working once its successor is used', async () => {
  const context = await createTestContext();
  const { body: successorTokens } = await refreshTokens(context, context.owner.tokens);

  await refreshTokens(context, successorTokens);

  expect((await refreshTokens(context, context.owner.tokens)).statusCode).toBe(401);
});

test('a refresh token expires after 90 days', async () => {
  const context = await createTestContext();

  context.clock.advanceTime(90 * DAY_MS);

  expect((await refreshTokens(context, context.owner.tokens)).body.errorCode).toBe(
    'UNAUTHENTICATED',
  );
});

test('signing out ends an unexpired access token', async () => {
  const context = await createTestContext();

  await context.owner.sendRequest(endpoints.signOut);

  expect((await listChildren(context, context.owner.tokens)).statusCode).toBe(401);
});

test('the cleanup job deletes only expired devices', async () => {
  const { clock, createUser, runJob, executeSql } = await createTestContext();
  clock.advanceTime(90 * DAY_MS);
  const recentUser = await createUser();

  await runJob('deleteExpiredCredentials');

  expect(await executeSql('select id from devices')).toEqual([{ id: recentUser.deviceId }]);
});
