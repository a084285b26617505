import { randomBytes } from 'node:crypto';

/** Returns 256 random bits in base64url. */
export function generateRandomToken(): string {
  return randomBytes(32).toString('base64url');
}
