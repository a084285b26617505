// jsonwebtoken is synchronous. jose would send each request's token through the thread pool, where
// it costs more and waits behind file and DNS calls.
import { createSecretKey, type KeyObject } from 'node:crypto';

import { MINUTE_MS, SECOND_MS } from '@care/domain/time/durations';
import jwt from 'jsonwebtoken';

import { ApiError } from './api-error.ts';
import { computeKeyedHash } from './keyed-hash.ts';
import type { Identity } from '../database/transaction.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export type AccessTokenKey = KeyObject;

export interface AccessTokenClaims extends Identity {
  expiresAt: Date;
}

function getEpochSeconds(time: Date): number {
  return Math.floor(time.getTime() / SECOND_MS);
}

export function deriveAccessTokenKey(serverSecret: string): AccessTokenKey {
  return createSecretKey(computeKeyedHash(serverSecret, 'accessTokenKey', ''), 'base64url');
}

export function signAccessToken(
  key: AccessTokenKey,
  { userId, deviceId }: Identity,
  now: Date,
): string {
  return jwt.sign({ deviceId, iat: getEpochSeconds(now) }, key, {
    algorithm: 'HS256',
    subject: userId,
    expiresIn: ACCESS_TOKEN_LIFETIME_MS / SECOND_MS,
  });
}

export function verifyAccessToken(
  key: AccessTokenKey,
  accessToken: string,
  now: Date,
): AccessTokenClaims {
  try {
    const { sub, exp, deviceId } = jwt.verify(accessToken, key, {
      algorithms: ['HS256'],
      clockTimestamp: getEpochSeconds(now),
    }) as { sub: string; exp: number; deviceId: string };
    return { userId: sub, deviceId, expiresAt: new Date(exp * SECOND_MS) };
  } catch (error) {
    throw new ApiError('UNAUTHENTICATED', 'accessToken is missing, invalid or expired', {
      cause: error,
    });
  }
}
