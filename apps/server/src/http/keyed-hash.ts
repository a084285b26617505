import { createHmac } from 'node:crypto';

/** HMAC-SHA-256 in base64url. `purpose` separates the uses of one `serverSecret`. */
export function computeKeyedHash(serverSecret: string, purpose: string, value: string): string {
  return createHmac('sha256', serverSecret).update(`${purpose}:${value}`).digest('base64url');
}
