import { requireSuccess } from '@care/dev-server/api-user';
import { SoftwareAuthenticator } from '@care/dev-server/software-authenticator';
import { endpoints } from '@care/domain/api/endpoints';

/** Starts a registration as `user`, and returns the body that completes it. */
export async function buildRegistrationBody(user, authenticator = new SoftwareAuthenticator()) {
  const options = requireSuccess(await user.sendRequest(endpoints.startPasskeyRegistration));
  const attestation = await authenticator.createAttestation(options);
  return { challenge: options.challenge, attestation, deviceName: 'Pixel 9' };
}

export async function registerPasskey(user, authenticator) {
  const body = await buildRegistrationBody(user, authenticator);
  return user.sendRequest(endpoints.createPasskey, { body });
}

export async function listPasskeys(user) {
  return requireSuccess(await user.sendRequest(endpoints.listPasskeys)).passkeys;
}
