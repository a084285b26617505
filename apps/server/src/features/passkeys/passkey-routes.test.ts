import { SoftwareAuthenticator } from '@care/dev-server/software-authenticator';
import { endpoints } from '@care/domain/api/endpoints';
import { MAXIMUM_PASSKEY_COUNT } from '@care/domain/passkeys/passkey';
import { expect, test } from 'vitest';

import { buildRegistrationBody, listPasskeys, registerPasskey } from '../../../test/passkeys.ts';
import { createTestContext } from '../../../test/test-context.ts';

test('a registered passkey is listed for its user only', async () => {
  const { owner, createUser } = await createTestContext();

  await registerPasskey(owner);

  expect(await listPasskeys(owner)).toMatchObject([{ deviceName: 'Pixel 9', lastUsedAt: null }]);
  expect(await listPasskeys(await createUser())).toEqual([]);
});

test('a registration mails the user', async () => {
  const { owner, runQueuedJobs, mailInbox } = await createTestContext();

  await registerPasskey(owner);
  await runQueuedJobs();

  expect(mailInbox.listMessages(owner.email)[0].subject).toContain('A passkey was added');
});

test('the options exclude the credentials that the user has', async () => {
  const { owner } = await createTestContext();
  const authenticator = new SoftwareAuthenticator();
  await registerPasskey(owner, authenticator);

  const { body } = await owner.sendRequest(endpoints.startPasskeyRegistration);

  expect(body.excludeCredentials).toMatchObject([
    { id: authenticator.credentials[0].credentialId },
  ]);
});

test.each([{ origin: 'https://other.example.com' }, { isUserVerified: false }])(
  'rejects a registration with %o',
  async (properties) => {
    const { owner } = await createTestContext();
    const authenticator = Object.assign(new SoftwareAuthenticator(), properties);

    expect((await registerPasskey(owner, authenticator)).body.errorCode).toBe('INVALID_PASSKEY');
  },
);

test("rejects another user's challenge", async () => {
  const { owner, createUser } = await createTestContext();
  const body = await buildRegistrationBody(await createUser());

  const response = await owner.sendRequest(endpoints.createPasskey, { body });

  expect(response.body.errorCode).toBe('INVALID_PASSKEY');
});

test('a malformed attestation uses up its challenge', async () => {
  const { owner } = await createTestContext();
  const body = await buildRegistrationBody(owner);
  const attestation = { ...body.attestation, attestationObject: 'AAAA' };

  const responses = [
    await owner.sendRequest(endpoints.createPasskey, { body: { ...body, attestation } }),
    await owner.sendRequest(endpoints.createPasskey, { body }),
  ];

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([400, 400]);
});

test('rejects a passkey over MAXIMUM_PASSKEY_COUNT', async () => {
  const { owner } = await createTestContext();
  const body = await buildRegistrationBody(owner);
  for (let index = 0; index < MAXIMUM_PASSKEY_COUNT; index++) await registerPasskey(owner);

  expect((await owner.sendRequest(endpoints.createPasskey, { body })).statusCode).toBe(400);
});

test("a user cannot delete another user's passkey", async () => {
  const { owner, createUser } = await createTestContext();
  await registerPasskey(owner);
  const [{ id: passkeyId }] = await listPasskeys(owner);
  const otherUser = await createUser();

  const response = await otherUser.sendRequest(endpoints.deletePasskey, { params: { passkeyId } });

  expect(response.statusCode).toBe(403);
});
