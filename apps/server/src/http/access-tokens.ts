import { subtle, type webcrypto } from 'node:crypto';

import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@care/domain/time/durations';
import { jwtVerify, SignJWT } from 'jose';

import { ApiError } from './api-error.ts';
import { computeKeyedHash } from './keyed-hash.ts';
import type { Identity } from '../database/transaction.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export type AccessTokenKey = webcrypto.CryptoKey;

export interface AccessTokenClaims extends Identity {
  expiresAt: Date;
}

export function deriveAccessTokenKey(serverSecret: string): Promise<AccessTokenKey> {
  const keyBytes = Buffer.from(computeKeyedHash(serverSecret, 'accessTokenKey', ''), 'base64url');
  return subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
}

export function signAccessToken(
  key: AccessTokenKey,
  { userId, deviceId }: Identity,
  now: Date,
): Promise<string> {
  return new SignJWT({ deviceId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(key);
}

export async function verifyAccessToken(
  key: AccessTokenKey,
  accessToken: string,
  now: Date,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify<{ sub: string; exp: number; deviceId: string }>(
      accessToken,
      key,
      { algorithms: ['HS256'], currentDate: now },
    );
    return {
      userId: payload.sub,
      deviceId: payload.deviceId,
      expiresAt: new Date(payload.exp * SECOND_MS),
    };
  } catch (error) {
    throw new ApiError('UNAUTHENTICATED', 'accessToken is missing, invalid or expired', {
      cause: error,
    });
  }
}
