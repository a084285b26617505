import { sendRequest } from '@care/dev-server/api-user';
import { endpoints } from '@care/domain/api/endpoints';
import { MINUTE_MS } from '@care/domain/time/durations';
import { expect, test } from 'vitest';

import { ELIGIBILITY, requestSignInCode } from '../../../test/sign-in.ts';
import { createTestContext, startServerForTest } from '../../../test/test-context.ts';

const EMAIL = 'dana@example.com';

function signIn({ sendAnonymousRequest }, signInCode, overrides = {}) {
  const body = { ...ELIGIBILITY, email: EMAIL, signInCode, ...overrides };
  return sendAnonymousRequest(endpoints.signInWithCode, { body });
}

const getWrongCode = (signInCode) => (signInCode === '000000' ? '000001' : '000000');

test('the mailed code creates the account and signs in', async () => {
  const context = await createTestContext();

  const response = await signIn(context, await requestSignInCode(context, EMAIL));

  expect(await context.executeSql('select id from users where email = $1', [EMAIL])).toEqual([
    { id: response.body.userId },
  ]);
});

test('an address with capitals and spaces is the same account', async () => {
  const context = await createTestContext({ owner: { email: EMAIL } });
  const email = ' Dana@Example.COM ';

  const response = await signIn(context, await requestSignInCode(context, email), { email });

  expect(response.body.userId).toBe(context.owner.userId);
});

test('a code pasted with spaces works', async () => {
  const context = await createTestContext();
  const signInCode = await requestSignInCode(context, EMAIL);

  const response = await signIn(context, ` ${signInCode.slice(0, 3)} ${signInCode.slice(3)}\n`);

  expect(response.statusCode).toBe(200);
});

test('neither the code nor the address is stored', async () => {
  const context = await createTestContext();
  const signInCode = await requestSignInCode(context, EMAIL);

  const storedText = JSON.stringify(await context.executeSql('select * from sign_in_codes'));

  expect(storedText).not.toMatch(new RegExp(`${signInCode}|${EMAIL}`));
});

test('a code works once, even when it is sent in parallel', async () => {
  const context = await createTestContext();
  const signInCode = await requestSignInCode(context, EMAIL);

  const responses = await Promise.all(Array.from({ length: 4 }, () => signIn(context, signInCode)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 401, 401, 401]);
});

test('a code expires after 10 minutes', async () => {
  const context = await createTestContext();
  const signInCode = await requestSignInCode(context, EMAIL);

  context.clock.advanceTime(10 * MINUTE_MS);

  expect((await signIn(context, signInCode)).body.errorCode).toBe('INVALID_SIGN_IN_CODE');
});

test.each([
  [4, 200],
  [5, 401],
])('after %i parallel wrong attempts, the right code gets %i', async (attemptCount, statusCode) => {
  const context = await createTestContext();
  const signInCode = await requestSignInCode(context, EMAIL);

  await Promise.all(
    Array.from({ length: attemptCount }, () => signIn(context, getWrongCode(signInCode))),
  );

  expect((await signIn(context, signInCode)).statusCode).toBe(statusCode);
});

test("one address's code does not sign another in", async () => {
  const context = await createTestContext();

  const response = await signIn(context, await requestSignInCode(context, EMAIL), {
    email: context.owner.email,
  });

  expect(response.statusCode).toBe(401);
});

test.each([
  ['a minor', { birthDate: '2020-01-01' }],
  ['a resident of Quebec', { region: 'CA-QC' }],
  ['a user who has not accepted the terms', { hasAcceptedTerms: false }],
])('%s gets no account', async (_description, overrides) => {
  const context = await createTestContext({ now: '2027-02-01T15:00:00Z' });

  const response = await signIn(context, await requestSignInCode(context, EMAIL), overrides);

  expect(response.body.errorCode).toBe('NOT_ELIGIBLE');
  expect(await context.executeSql('select from users where email = $1', [EMAIL])).toEqual([]);
});

test('the response is the same for a known and an unknown address', async () => {
  const { sendAnonymousRequest, owner } = await createTestContext();

  const knownResponse = await sendAnonymousRequest(endpoints.requestSignInCode, {
    body: { email: owner.email },
  });
  const unknownResponse = await sendAnonymousRequest(endpoints.requestSignInCode, {
    body: { email: EMAIL },
  });

  expect(unknownResponse).toEqual(knownResponse);
});

test('the limit of 5 codes for an address holds across two servers', async () => {
  const servers = [await createTestContext(), await startServerForTest()];

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      sendRequest(servers[index % 2].url, endpoints.requestSignInCode, { body: { email: EMAIL } }),
    ),
  );

  expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(3);
});

test('an unreachable SMTP server gives SERVICE_UNAVAILABLE', async () => {
  const { sendAnonymousRequest, mailInbox } = await createTestContext();
  await mailInbox.close();

  const response = await sendAnonymousRequest(endpoints.requestSignInCode, {
    body: { email: EMAIL },
  });

  expect(response.body.errorCode).toBe('SERVICE_UNAVAILABLE');
});
