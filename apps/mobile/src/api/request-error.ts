import type { ErrorCode, RegionBlockReason } from '@care/domain/api/errors';

import type { ErrorReporter } from '../services/error-reporter.ts';

export type RequestErrorCode = ErrorCode | 'TIMEOUT' | 'UNREACHABLE';

export class RequestError extends Error {
  readonly errorCode: RequestErrorCode;
  readonly reason: RegionBlockReason | undefined;

  constructor(errorCode: RequestErrorCode, message: string, reason?: RegionBlockReason) {
    super(`${errorCode}: ${message}`);
    this.errorCode = errorCode;
    this.reason = reason;
  }
}

export function hasErrorCode(
  error: unknown,
  ...errorCodes: RequestErrorCode[]
): error is RequestError {
  return error instanceof RequestError && errorCodes.includes(error.errorCode);
}

/** Returns a rejection handler that rethrows every other error. */
export function ignoreErrorCodes(...errorCodes: RequestErrorCode[]): (error: unknown) => void {
  return (error) => {
    if (!hasErrorCode(error, ...errorCodes)) throw error;
  };
}

/** A RequestError is an expected outcome, which the user sees or a retry resolves. */
export function reportUnexpectedError(errorReporter: ErrorReporter, error: unknown): void {
  if (!(error instanceof RequestError)) errorReporter.reportError(error);
}
