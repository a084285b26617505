import { object } from 'yup';

import {
  assertionSchema,
  attestationSchema,
  challengeField,
  type AuthenticationOptions,
  type Passkey,
  type RegistrationOptions,
} from './passkey.ts';
import { declareResponse, type Endpoint } from '../api/endpoint.ts';
import { deviceNameField, type SessionTokens } from '../auth/endpoints.ts';
import { idField } from '../validation/fields.ts';

export const passkeyEndpoints = {
  listPasskeys: {
    method: 'GET',
    path: '/v1/account/passkeys',
    access: 'user',
    response: declareResponse<{ passkeys: Passkey[] }>(),
  },
  startPasskeyRegistration: {
    method: 'POST',
    path: '/v1/account/passkey-challenges',
    access: 'user',
    response: declareResponse<RegistrationOptions>(),
  },
  createPasskey: {
    method: 'POST',
    path: '/v1/account/passkeys',
    access: 'user',
    body: object({
      challenge: challengeField,
      attestation: attestationSchema,
      deviceName: deviceNameField,
    }),
  },
  deletePasskey: {
    method: 'DELETE',
    path: '/v1/account/passkeys/:passkeyId',
    access: 'user',
    params: object({ passkeyId: idField }),
  },
  startPasskeySignIn: {
    method: 'POST',
    path: '/v1/auth/passkey-challenges',
    access: 'anonymous',
    response: declareResponse<AuthenticationOptions>(),
  },
  signInWithPasskey: {
    method: 'POST',
    path: '/v1/auth/passkey-tokens',
    access: 'anonymous',
    body: object({
      challenge: challengeField,
      assertion: assertionSchema,
      deviceName: deviceNameField,
    }),
    response: declareResponse<SessionTokens>(),
  },
  getAppleAppSiteAssociation: {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    access: 'unrestricted',
    response: declareResponse<object>(),
  },
  getAndroidAssetLinks: {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    access: 'unrestricted',
    response: declareResponse<object[]>(),
  },
} satisfies Record<string, Endpoint>;
