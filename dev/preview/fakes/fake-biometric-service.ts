import type {
  AuthenticationResult,
  BiometricService,
} from '@care/mobile/src/services/biometric-service.ts';

export class FakeBiometricService implements BiometricService {
  result: AuthenticationResult = 'authenticated';

  authenticateUser(): Promise<AuthenticationResult> {
    return Promise.resolve(this.result);
  }
}
