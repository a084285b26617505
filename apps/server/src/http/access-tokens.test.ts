import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';

import { deriveAccessTokenKey, signAccessToken, verifyAccessToken } from './access-tokens.ts';

const key = deriveAccessTokenKey('secret');
const identity = { userId: 'u1', deviceId: 'd1' };
const issuedAt = new Date('2027-02-01T12:00:00Z');
const expiresAt = new Date('2027-02-01T12:15:00Z');
const accessToken = signAccessToken(key, identity, issuedAt);

test('a token carries its identity and expires after 15 minutes', () => {
  expect(verifyAccessToken(key, accessToken, issuedAt)).toEqual({ ...identity, expiresAt });
});

test('rejects a token at expiresAt', () => {
  expect(() => verifyAccessToken(key, accessToken, expiresAt)).toThrow('expired');
});

test('rejects a token that another key signed', () => {
  const otherKey = deriveAccessTokenKey('other secret');

  expect(() => verifyAccessToken(otherKey, accessToken, issuedAt)).toThrow('invalid');
});

test('rejects an unsigned token', () => {
  const unsignedToken = new UnsecuredJWT(decodeJwt(accessToken)).encode();

  expect(() => verifyAccessToken(key, unsignedToken, issuedAt)).toThrow('invalid');
});
