import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { BiometricService } from '../services/biometric-service.ts';

export function createBiometricService(): BiometricService {
  return {
    async authenticateUser(promptMessage) {
      // The prompt's errors cannot decide this: `not_available` also means a refused permission.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

      const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
      return success ? 'authenticated' : 'failed';
    },
  };
}
