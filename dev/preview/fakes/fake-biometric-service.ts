import type { BiometricService } from '@care/mobile/src/services/biometric-service.ts';

export class FakeBiometricService implements BiometricService {}
