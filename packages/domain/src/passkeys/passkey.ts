// The parts of WebAuthn's JSON that the app and the server exchange. Binary values are base64url.
import { object, type InferType, type StringSchema } from 'yup';

import { createTextField } from '../validation/fields.ts';

export const MAXIMUM_PASSKEY_COUNT = 10;

export interface Passkey {
  id: string;
  /** The model of the device on which it was added. */
  deviceName: string | null;
  createdAt: string;
  lastUsedAt: string | null;
}

export interface RegistrationOptions {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
  excludeCredentials: { type: 'public-key'; id: string }[];
  authenticatorSelection: {
    residentKey: 'required';
    requireResidentKey: true;
    userVerification: 'required';
  };
  attestation: 'none';
  timeout: number;
}

export interface AuthenticationOptions {
  challenge: string;
  rpId: string;
  userVerification: 'required';
  timeout: number;
}

function createBase64UrlField(maximumLength: number): StringSchema<string> {
  return createTextField(maximumLength).matches(/^[\w-]+$/);
}

/** WebAuthn allows 1,023 bytes. */
const credentialIdField = createBase64UrlField(1364);

export const challengeField = createBase64UrlField(100);

export const attestationSchema = object({
  credentialId: credentialIdField,
  clientDataJSON: createBase64UrlField(4000),
  attestationObject: createBase64UrlField(20_000),
}).required();

export const assertionSchema = object({
  credentialId: credentialIdField,
  clientDataJSON: createBase64UrlField(4000),
  authenticatorData: createBase64UrlField(4000),
  signature: createBase64UrlField(2000),
}).required();

export type Attestation = InferType<typeof attestationSchema>;

export type Assertion = InferType<typeof assertionSchema>;
