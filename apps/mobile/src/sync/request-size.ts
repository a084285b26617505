import { hasErrorCode } from '../api/request-error.ts';

const MINIMUM_RECORD_COUNT = 10;

/**
 * Returns the record count with which to retry a request that timed out: a slow connection would
 * never carry the full count in time. Rethrows `error` if a smaller request cannot help.
 */
export function reduceSizeAfterTimeout(error: unknown, recordCount: number): number {
  if (!hasErrorCode(error, 'TIMEOUT') || recordCount <= MINIMUM_RECORD_COUNT) throw error;
  return Math.max(Math.floor(recordCount / 10), MINIMUM_RECORD_COUNT);
}
