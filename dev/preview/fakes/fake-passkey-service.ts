import { SoftwareAuthenticator } from '@care/dev-server/software-authenticator';
import type {
  Assertion,
  Attestation,
  AuthenticationOptions,
  RegistrationOptions,
} from '@care/domain/passkeys/passkey';
import type { PasskeyResult, PasskeyService } from '@care/mobile/src/services/passkey-service.ts';

/** Signs with real keys, which it keeps in memory, and shows no prompt. */
export class FakePasskeyService implements PasskeyService {
  readonly authenticator = new SoftwareAuthenticator();

  async createPasskey(options: RegistrationOptions): Promise<PasskeyResult<Attestation>> {
    const isRegistered = this.authenticator.credentials.some(({ credentialId }) =>
      options.excludeCredentials.some(({ id }) => id === credentialId),
    );
    if (isRegistered) return { status: 'alreadyRegistered' };
    return { status: 'completed', credential: await this.authenticator.createAttestation(options) };
  }

  async getAssertion(options: AuthenticationOptions): Promise<PasskeyResult<Assertion>> {
    if (this.authenticator.credentials.length === 0) return { status: 'noPasskey' };
    return { status: 'completed', credential: await this.authenticator.createAssertion(options) };
  }
}
