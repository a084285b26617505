import type { Account } from '@care/domain/account/account';
import type {
  Assertion,
  Attestation,
  AuthenticationOptions,
  RegistrationOptions,
} from '@care/domain/passkeys/passkey';
import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';

import { CHALLENGE_LIFETIME_MS } from './challenges.ts';
import type { ServerDependencies } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';

/** The COSE identifiers of ES256 and RS256. */
const ALGORITHM_IDS = [-7, -257];

type RelyingParty = Pick<ServerDependencies, 'publicUrl' | 'appIdentity'>;

function getRelyingPartyId({ publicUrl }: RelyingParty): string {
  return new URL(publicUrl).hostname;
}

function getAndroidOrigin(certificateFingerprint: string): string {
  const hash = Buffer.from(certificateFingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

function buildExpectations(
  relyingParty: RelyingParty,
  expectedChallenge: string,
): { expectedChallenge: string; expectedRPID: string; expectedOrigin: string[] } {
  const expectedRPID = getRelyingPartyId(relyingParty);
  const androidOrigins =
    relyingParty.appIdentity.androidCertificateFingerprints.map(getAndroidOrigin);
  return {
    expectedChallenge,
    expectedRPID,
    expectedOrigin: [`https://${expectedRPID}`, ...androidOrigins],
  };
}

function buildCredentialFields(credentialId: string): Omit<RegistrationResponseJSON, 'response'> {
  return { id: credentialId, rawId: credentialId, type: 'public-key', clientExtensionResults: {} };
}

export function buildRegistrationOptions(
  relyingParty: RelyingParty,
  challenge: string,
  { account, credentialIds }: { account: Account; credentialIds: string[] },
): RegistrationOptions {
  return {
    challenge,
    rp: { id: getRelyingPartyId(relyingParty), name: 'Child Care Companion' },
    user: {
      id: Buffer.from(account.id).toString('base64url'),
      name: account.email,
      displayName: account.displayName ?? account.email,
    },
    pubKeyCredParams: ALGORITHM_IDS.map((alg) => ({ type: 'public-key', alg })),
    excludeCredentials: credentialIds.map((id) => ({ type: 'public-key', id })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
    timeout: CHALLENGE_LIFETIME_MS,
  };
}

/** Lists no credentials, so the response reveals nothing about any account. */
export function buildAuthenticationOptions(
  relyingParty: RelyingParty,
  challenge: string,
): AuthenticationOptions {
  return {
    challenge,
    rpId: getRelyingPartyId(relyingParty),
    userVerification: 'required',
    timeout: CHALLENGE_LIFETIME_MS,
  };
}

export async function verifyAttestation(
  relyingParty: RelyingParty,
  { challenge, attestation }: { challenge: string; attestation: Attestation },
): Promise<WebAuthnCredential> {
  // The library throws for most invalid input, with a message that quotes it.
  const result = await verifyRegistrationResponse({
    ...buildExpectations(relyingParty, challenge),
    response: { ...buildCredentialFields(attestation.credentialId), response: attestation },
    requireUserVerification: true,
    supportedAlgorithmIDs: ALGORITHM_IDS,
  }).catch(() => null);

  if (!result?.verified || result.registrationInfo.credential.id !== attestation.credentialId) {
    throw new ApiError('INVALID_PASSKEY', 'attestation failed verification');
  }
  return result.registrationInfo.credential;
}

export async function verifyAssertion(
  relyingParty: RelyingParty,
  { challenge, assertion }: { challenge: string; assertion: Assertion },
  credential: WebAuthnCredential,
): Promise<{ signatureCount: number }> {
  const result = await verifyAuthenticationResponse({
    ...buildExpectations(relyingParty, challenge),
    response: { ...buildCredentialFields(assertion.credentialId), response: assertion },
    requireUserVerification: true,
    credential,
  }).catch(() => null);

  if (!result?.verified) throw new ApiError('INVALID_PASSKEY', 'assertion failed verification');
  return { signatureCount: result.authenticationInfo.newCounter };
}
