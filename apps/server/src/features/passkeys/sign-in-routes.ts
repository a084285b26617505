import { endpoints } from '@care/domain/api/endpoints';
import { HOUR_MS } from '@care/domain/time/durations';
import type { FastifyInstance } from 'fastify';

import { createChallenge, redeemChallenge } from './challenges.ts';
import { buildAuthenticationOptions, verifyAssertion } from './webauthn.ts';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { createSession } from '../auth/sessions.ts';

const CLIENT_ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'passkeySignInAddress',
  maximumCount: 1000,
  windowMs: HOUR_MS,
};

export function registerSignInRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, clock } = context;

  registerEndpoint(server, endpoints.startPasskeySignIn, async ({ request }) => {
    await consumeRateLimit(context, CLIENT_ADDRESS_RATE_LIMIT, request.ip);
    return buildAuthenticationOptions(context, await createChallenge(context, null));
  });

  registerEndpoint(server, endpoints.signInWithPasskey, async ({ body }) => {
    await redeemChallenge(context, body.challenge, null);

    const passkey = await database
      .selectFrom('passkeys')
      .innerJoin('users', 'users.id', 'passkeys.userId')
      .selectAll('passkeys')
      .where('credentialId', '=', body.assertion.credentialId)
      .where('users.deletedAt', 'is', null)
      .executeTakeFirstOrThrow(() => new ApiError('INVALID_PASSKEY', 'credentialId is unknown'));
    const { signatureCount } = await verifyAssertion(context, body, {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.signatureCount,
    });

    await database
      .updateTable('passkeys')
      .set({ signatureCount, lastUsedAt: clock.getTime().toISOString() })
      .where('id', '=', passkey.id)
      .execute();
    return createSession(context, passkey.userId, body.deviceName);
  });
}
