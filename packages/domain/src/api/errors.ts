/** The HTTP status of each `errorCode`. */
export const errorStatusCodes = {
  INVALID_REQUEST: 400,
  INVALID_RECORD: 400,
  CLOCK_SKEW: 400,
  UNKNOWN_MEDICATION: 400,
  SCHEDULE_BACKDATED: 400,
  EMPTY_FILE: 400,
  INVALID_RECEIPT: 400,
  INVALID_PASSKEY: 400,
  UNAUTHENTICATED: 401,
  SESSION_ENDED: 401,
  INVALID_SIGN_IN_CODE: 401,
  FORBIDDEN: 403,
  CHILD_ARCHIVED: 403,
  NOT_ELIGIBLE: 403,
  REGION_BLOCKED: 403,
  PLAN_LIMIT_REACHED: 403,
  STORAGE_QUOTA_EXCEEDED: 403,
  AI_CONSENT_REQUIRED: 403,
  AI_QUOTA_EXCEEDED: 403,
  NOT_FOUND: 404,
  ALREADY_INVITED: 409,
  REQUEST_TOO_LARGE: 413,
  FILE_TOO_LARGE: 413,
  UNSUPPORTED_FILE_TYPE: 415,
  AI_REFUSED: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  AI_BUSY: 503,
  INTERACTION_CHECK_UNAVAILABLE: 503,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof errorStatusCodes;

export type RegionBlockReason = 'vpn' | 'country';

export interface ErrorResponse {
  errorCode: ErrorCode;
  /** For developers. Names ids and paths, never record text. */
  message: string;
  /** Present with REGION_BLOCKED. */
  reason?: RegionBlockReason;
}
