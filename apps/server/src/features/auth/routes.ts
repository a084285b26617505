import { endpoints } from '@care/domain/api/endpoints';
import { isEligible, type Eligibility } from '@care/domain/auth/eligibility';
import { normalizeEmail } from '@care/domain/auth/email';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@care/domain/time/durations';
import type { FastifyInstance } from 'fastify';

import { findOrCreateUser } from './queries.ts';
import { createSession, findSessionEmail, refreshSession } from './sessions.ts';
import { buildSignInMail, createSignInCode, redeemSignInCode } from './sign-in-codes.ts';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';

const EMAIL_BURST_RATE_LIMIT: RateLimit = {
  name: 'signInCodeBurst',
  maximumCount: 5,
  windowMs: 15 * MINUTE_MS,
};
const EMAIL_DAILY_RATE_LIMIT: RateLimit = {
  name: 'signInCodeDaily',
  maximumCount: 20,
  windowMs: DAY_MS,
};
// High, because a mobile carrier puts many users behind one address.
const CLIENT_ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'signInAddress',
  maximumCount: 1000,
  windowMs: HOUR_MS,
};

function requireEligibility(eligibility: Eligibility, now: Date): void {
  if (!isEligible(eligibility, now)) {
    throw new ApiError(
      'NOT_ELIGIBLE',
      'birthDate must be 18 years ago or more, and region must be CA-ON',
    );
  }
}

function getBodyEmail({ body }: { body: { email: string | null } }): string | null {
  return body.email && normalizeEmail(body.email);
}

export function registerAuthRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, clock, sendMail } = context;

  registerEndpoint(
    server,
    endpoints.checkEligibility,
    ({ body }) => requireEligibility(body, clock.getTime()),
    { getClaimedEmail: getBodyEmail },
  );

  // Never reads users, so neither the response nor its timing reveals whether an account exists.
  registerEndpoint(
    server,
    endpoints.requestSignInCode,
    async ({ body, request }) => {
      const email = normalizeEmail(body.email);
      await consumeRateLimit(context, CLIENT_ADDRESS_RATE_LIMIT, request.ip);
      await consumeRateLimit(context, EMAIL_BURST_RATE_LIMIT, email);
      await consumeRateLimit(context, EMAIL_DAILY_RATE_LIMIT, email);

      const signInCode = await createSignInCode(context, email);
      try {
        await sendMail(buildSignInMail(email, signInCode));
      } catch (error) {
        throw new ApiError('SERVICE_UNAVAILABLE', 'The SMTP server did not accept the message', {
          cause: error,
        });
      }
    },
    { getClaimedEmail: getBodyEmail },
  );

  registerEndpoint(
    server,
    endpoints.signInWithCode,
    async ({ body, request }) => {
      requireEligibility(body, clock.getTime());
      if (!body.hasAcceptedTerms)
        throw new ApiError('NOT_ELIGIBLE', 'hasAcceptedTerms must be true');
      await consumeRateLimit(context, CLIENT_ADDRESS_RATE_LIMIT, request.ip);

      const email = normalizeEmail(body.email);
      const isRedeemed = await redeemSignInCode(context, email, body.signInCode.replace(/\D/g, ''));
      if (!isRedeemed)
        throw new ApiError('INVALID_SIGN_IN_CODE', 'signInCode is wrong, used or expired');

      const userId = await findOrCreateUser(database, { ...body, email }, clock.getTime());
      return createSession(context, userId, body.deviceName);
    },
    { getClaimedEmail: getBodyEmail },
  );

  registerEndpoint(server, endpoints.refreshTokens, ({ body }) => refreshSession(context, body), {
    getClaimedEmail: ({ body }) => findSessionEmail(context, body.refreshToken),
  });

  registerEndpoint(server, endpoints.signOut, async ({ deviceId, runTransaction }) => {
    await runTransaction((transaction) =>
      transaction.deleteFrom('devices').where('id', '=', deviceId).execute(),
    );
  });
}
