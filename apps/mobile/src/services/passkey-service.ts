import type {
  Assertion,
  Attestation,
  AuthenticationOptions,
  RegistrationOptions,
} from '@care/domain/passkeys/passkey';

export type PasskeyFailure = 'cancelled' | 'unsupported' | 'noPasskey' | 'alreadyRegistered';

export type PasskeyResult<Credential> =
  { status: 'completed'; credential: Credential } | { status: PasskeyFailure };

/** Each method shows the system's passkey sheet. */
export interface PasskeyService {
  createPasskey(options: RegistrationOptions): Promise<PasskeyResult<Attestation>>;
  getAssertion(options: AuthenticationOptions): Promise<PasskeyResult<Assertion>>;
}
