import type { Eligibility } from '@care/domain/auth/eligibility';
import type { SessionTokens } from '@care/domain/auth/endpoints';

import type { SecureStorage } from '../services/secure-storage.ts';

interface Credentials {
  /** `isSigningOut` is set until a sign-out has erased the device's data. */
  tokens: SessionTokens & { isSigningOut?: true };
  signedOutTokens: SessionTokens;
  eligibility: Eligibility;
}

export async function loadCredential<Key extends keyof Credentials>(
  secureStorage: SecureStorage,
  key: Key,
): Promise<Credentials[Key] | null> {
  return JSON.parse((await secureStorage.getItem(key)) ?? 'null') as Credentials[Key] | null;
}

/** A null `value` deletes the credential. */
export function saveCredential<Key extends keyof Credentials>(
  secureStorage: SecureStorage,
  key: Key,
  value: Credentials[Key] | null,
): Promise<void> {
  return value ? secureStorage.setItem(key, JSON.stringify(value)) : secureStorage.deleteItem(key);
}
