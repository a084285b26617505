import { endpoints } from '@care/domain/api/endpoints';

import { sendRequest } from '../../api/send-request.ts';
import type { PasskeyFailure } from '../../services/passkey-service.ts';
import type { SessionManager } from '../../session/session-manager.ts';
import type { Session } from '../../session/session.ts';
import { showToast } from '../../ui/toast.tsx';

const failureMessages = {
  unsupported: "This phone can't use passkeys. Use an e-mail code to sign in.",
  noPasskey: 'This phone has no passkey yet. Sign in with a code, then add one in Settings.',
  alreadyRegistered: 'This phone already has a passkey for your account.',
};

function showFailure(failure: PasskeyFailure): void {
  if (failure !== 'cancelled') showToast(failureMessages[failure]);
}

export async function addPasskey({ api, services }: Session): Promise<void> {
  const options = await api.sendRequest(endpoints.startPasskeyRegistration, {});
  const result = await services.passkeys.createPasskey(options);
  if (result.status !== 'completed') return showFailure(result.status);

  const body = {
    challenge: options.challenge,
    attestation: result.credential,
    deviceName: services.deviceName,
  };
  await api.sendRequest(endpoints.createPasskey, { body });
  showToast('Passkey added');
}

export async function signInWithPasskey(sessionManager: SessionManager): Promise<void> {
  const { services } = sessionManager;
  const options = await sendRequest(services, endpoints.startPasskeySignIn, {});
  const result = await services.passkeys.getAssertion(options);
  if (result.status !== 'completed') return showFailure(result.status);

  const body = {
    challenge: options.challenge,
    assertion: result.credential,
    deviceName: services.deviceName,
  };
  await sessionManager.signIn(await sendRequest(services, endpoints.signInWithPasskey, { body }));
}
