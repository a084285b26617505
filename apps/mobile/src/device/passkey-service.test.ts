import { Passkey } from 'react-native-passkey';

import { createPasskeyService } from './passkey-service.ts';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

const options = { challenge: 'challenge' };

test('createPasskey returns the attestation', async () => {
  const response = { clientDataJSON: 'clientData', attestationObject: 'attestation' };
  Passkey.create.mockResolvedValue({ id: 'id', rawId: 'id', response });

  const result = await createPasskeyService().createPasskey(options);

  expect(Passkey.create).toHaveBeenCalledWith(options);
  expect(result).toEqual({ status: 'completed', credential: { credentialId: 'id', ...response } });
});

test('getAssertion returns the assertion', async () => {
  const response = { clientDataJSON: 'clientData', authenticatorData: 'data', signature: 'signed' };
  Passkey.get.mockResolvedValue({ id: 'id', response });

  const result = await createPasskeyService().getAssertion(options);

  expect(Passkey.get).toHaveBeenCalledWith(options);
  expect(result).toEqual({ status: 'completed', credential: { credentialId: 'id', ...response } });
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NotSupported', 'unsupported'],
  ['NoCredentials', 'noPasskey'],
  ['CredentialAlreadyExists', 'alreadyRegistered'],
])('the error %s is the status %s', async (error, status) => {
  Passkey.get.mockRejectedValue({ error, message: '' });

  expect(await createPasskeyService().getAssertion(options)).toEqual({ status });
});

test('an unexpected failure is an Error that names its code', async () => {
  Passkey.get.mockRejectedValue({ error: 'BadConfiguration', message: '' });

  await expect(createPasskeyService().getAssertion(options)).rejects.toHaveProperty(
    'errorCode',
    'BadConfiguration',
  );
});
