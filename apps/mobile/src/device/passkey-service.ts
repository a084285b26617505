import { Passkey, type PasskeyError } from 'react-native-passkey';

import type { PasskeyFailure, PasskeyResult, PasskeyService } from '../services/passkey-service.ts';

const failuresByErrorCode: Record<string, PasskeyFailure> = {
  UserCancelled: 'cancelled',
  Interrupted: 'cancelled',
  TimedOut: 'cancelled',
  NotSupported: 'unsupported',
  NoCreateOption: 'unsupported',
  NoCredentials: 'noPasskey',
  CredentialAlreadyExists: 'alreadyRegistered',
};

async function runCeremony<Credential>(
  requestCredential: () => Promise<Credential>,
): Promise<PasskeyResult<Credential>> {
  try {
    return { status: 'completed', credential: await requestCredential() };
  } catch (error) {
    // The library throws plain objects.
    const errorCode = (error as PasskeyError).error;
    const status = failuresByErrorCode[errorCode];
    if (status) return { status };
    // An error report keeps `errorCode`, but not the message.
    throw Object.assign(new Error('Passkey request failed', { cause: error }), { errorCode });
  }
}

export function createPasskeyService(): PasskeyService {
  return {
    createPasskey: (options) =>
      runCeremony(async () => {
        const { id, response } = await Passkey.create(options);
        const { clientDataJSON, attestationObject } = response;
        return { credentialId: id, clientDataJSON, attestationObject };
      }),

    getAssertion: (options) =>
      runCeremony(async () => {
        const { id, response } = await Passkey.get(options);
        const { clientDataJSON, authenticatorData, signature } = response;
        return { credentialId: id, clientDataJSON, authenticatorData, signature };
      }),
  };
}
