import type { ErrorCode, RegionBlockReason } from '@care/domain/api/errors';

/** An expected failure. `message` reaches the client, so it never holds record text. */
export class ApiError extends Error {
  readonly errorCode: ErrorCode;
  readonly reason: RegionBlockReason | undefined;

  constructor(
    errorCode: ErrorCode,
    message: string,
    options: ErrorOptions & { reason?: RegionBlockReason } = {},
  ) {
    super(message, options);
    this.errorCode = errorCode;
    this.reason = options.reason;
  }
}
