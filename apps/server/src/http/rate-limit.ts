import { SECOND_MS } from '@care/domain/time/durations';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from './api-error.ts';
import { computeKeyedHash } from './keyed-hash.ts';

export interface RateLimit {
  name: string;
  maximumCount: number;
  windowMs: number;
}

/**
 * Counts one use by `subject` in PostgreSQL, and throws RATE_LIMITED past `maximumCount`.
 * It takes its own connection, so call it outside a transaction.
 */
export async function consumeRateLimit(
  { pool, serverSecret }: { pool: pg.Pool; serverSecret: string },
  { name, maximumCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const rateLimiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maximumCount,
    duration: windowMs / SECOND_MS,
  });

  try {
    await rateLimiter.consume(computeKeyedHash(serverSecret, 'rateLimit', subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError('RATE_LIMITED', `Rate limit ${name} allows maximumCount=${maximumCount}`);
  }
}
