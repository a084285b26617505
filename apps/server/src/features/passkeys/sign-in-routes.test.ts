import { SoftwareAuthenticator } from '@care/dev-server/software-authenticator';
import { endpoints } from '@care/domain/api/endpoints';
import { expect, test } from 'vitest';

import { CHALLENGE_LIFETIME_MS } from './challenges.ts';
import { listPasskeys, registerPasskey } from '../../../test/passkeys.ts';
import { createTestContext } from '../../../test/test-context.ts';

const REJECTION = { errorCode: 'INVALID_PASSKEY' };

async function createPasskeyContext() {
  const context = await createTestContext();
  const { owner, sendAnonymousRequest } = context;
  const authenticator = new SoftwareAuthenticator();
  await registerPasskey(owner, authenticator);

  async function buildSignInBody(optionOverrides) {
    const { body } = await sendAnonymousRequest(endpoints.startPasskeySignIn);
    const options = { ...body, ...optionOverrides };
    return {
      challenge: options.challenge,
      assertion: await authenticator.createAssertion(options),
    };
  }

  /** Returns the response body. */
  async function signIn(body) {
    const input = { body: body ?? (await buildSignInBody()) };
    return (await sendAnonymousRequest(endpoints.signInWithPasskey, input)).body;
  }

  return { ...context, authenticator, buildSignInBody, signIn };
}

test('a passkey starts a session of its user', async () => {
  const { owner, signIn, sendAnonymousRequest } = await createPasskeyContext();

  const { accessToken } = await signIn();

  const headers = { authorization: `Bearer ${accessToken}` };
  const { body } = await sendAnonymousRequest(endpoints.listChildren, { headers });
  expect(body.account.id).toBe(owner.userId);
});

test('a sign-in sets lastUsedAt', async () => {
  const { owner, signIn } = await createPasskeyContext();

  await signIn();

  expect(await listPasskeys(owner)).toMatchObject([{ lastUsedAt: expect.any(String) }]);
});

test("accepts the origin of the Android app's certificate", async () => {
  const { owner, authenticator, signIn } = await createPasskeyContext();
  authenticator.origin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;

  expect(await signIn()).toMatchObject({ userId: owner.userId });
});

test('accepts a signature count that stays at 0', async () => {
  const { owner, signIn } = await createPasskeyContext();
  await signIn();

  expect(await signIn()).toMatchObject({ userId: owner.userId });
});

test('rejects a repeated signature count above 0', async () => {
  const { authenticator, signIn } = await createPasskeyContext();
  authenticator.signatureCount = 5;
  await signIn();

  expect(await signIn()).toMatchObject(REJECTION);
});

test.each([
  { origin: 'https://other.example.com' },
  { origin: 'android:apk-key-hash:other' },
  { isUserVerified: false },
])('rejects an assertion with %o', async (properties) => {
  const { authenticator, signIn } = await createPasskeyContext();
  Object.assign(authenticator, properties);

  expect(await signIn()).toMatchObject(REJECTION);
});

test('rejects a signature over another challenge', async () => {
  const { buildSignInBody, signIn } = await createPasskeyContext();
  const body = await buildSignInBody();
  body.assertion.signature = (await buildSignInBody()).assertion.signature;

  expect(await signIn(body)).toMatchObject(REJECTION);
});

test('rejects an earlier assertion with a new challenge', async () => {
  const { buildSignInBody, signIn } = await createPasskeyContext();
  const { assertion } = await buildSignInBody();

  expect(await signIn({ ...(await buildSignInBody()), assertion })).toMatchObject(REJECTION);
});

test('a challenge works once, also for simultaneous requests', async () => {
  const { buildSignInBody, signIn } = await createPasskeyContext();
  const body = await buildSignInBody();

  const results = await Promise.all([signIn(body), signIn(body), signIn(body)]);

  expect(results.filter(({ accessToken }) => accessToken)).toHaveLength(1);
});

test('rejects an expired challenge', async () => {
  const { buildSignInBody, signIn, clock } = await createPasskeyContext();
  const body = await buildSignInBody();

  clock.advanceTime(CHALLENGE_LIFETIME_MS);

  expect(await signIn(body)).toMatchObject(REJECTION);
});

test('rejects a registration challenge', async () => {
  const { owner, buildSignInBody, signIn } = await createPasskeyContext();
  const { challenge } = (await owner.sendRequest(endpoints.startPasskeyRegistration)).body;

  expect(await signIn(await buildSignInBody({ challenge }))).toMatchObject(REJECTION);
});

test('rejects a removed passkey', async () => {
  const { owner, signIn } = await createPasskeyContext();
  const [{ id: passkeyId }] = await listPasskeys(owner);

  await owner.sendRequest(endpoints.deletePasskey, { params: { passkeyId } });

  expect(await signIn()).toMatchObject(REJECTION);
});

test('rejects the passkey of a deleted account before its erasure', async () => {
  const { owner, signIn } = await createPasskeyContext();

  await owner.sendRequest(endpoints.deleteAccount);

  expect(await signIn()).toMatchObject(REJECTION);
});

test('the cleanup job deletes only expired challenges', async () => {
  const { buildSignInBody, clock, runJob, executeSql } = await createPasskeyContext();
  await buildSignInBody();
  clock.advanceTime(CHALLENGE_LIFETIME_MS);
  const { challenge } = await buildSignInBody();

  await runJob('deleteExpiredPasskeyChallenges');

  expect(await executeSql('select challenge from passkey_challenges')).toEqual([{ challenge }]);
});
