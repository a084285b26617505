import type { PasskeyService } from '../services/passkey-service.ts';

export function createPasskeyService(): PasskeyService {
  return {};
}
