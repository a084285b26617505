import type { BiometricService } from '../services/biometric-service.ts';

export function createBiometricService(): BiometricService {
  return {};
}
