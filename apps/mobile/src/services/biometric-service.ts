/** `unavailable` means that the device has no passcode, and so nothing to check the user against. */
export type AuthenticationResult = 'authenticated' | 'failed' | 'unavailable';

export interface BiometricService {
  /** Shows the system prompt for a face, a fingerprint or the passcode. Cancelling gives `failed`. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}
