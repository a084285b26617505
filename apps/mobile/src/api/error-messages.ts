import { RequestError, type RequestErrorCode } from './request-error.ts';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

export const VPN_MESSAGE = 'Turn off your VPN to continue';

export const errorMessages: Record<RequestErrorCode, string> = {
  TIMEOUT: 'That took too long. Check your connection and try again.',
  UNREACHABLE: "We couldn't connect. Check your connection and try again.",
  INVALID_REQUEST: "Something here isn't valid. Check it and try again.",
  INVALID_RECORD: "Something in this entry isn't valid.",
  CLOCK_SKEW: "This phone's date or time is wrong.",
  UNKNOWN_MEDICATION: "This medication isn't in the record.",
  SCHEDULE_BACKDATED: 'This change would have altered days that are already recorded.',
  EMPTY_FILE: 'This file is empty.',
  INVALID_RECEIPT: "We couldn't confirm this purchase with the store.",
  INVALID_PASSKEY: "That passkey didn't work. Use an e-mail code instead.",
  UNAUTHENTICATED: 'Please sign in again.',
  SESSION_ENDED: 'Please sign in again.',
  INVALID_SIGN_IN_CODE: "That code didn't work. Check it, or send a new one.",
  FORBIDDEN: "You don't have access",
  CHILD_ARCHIVED: "This child's record is read-only on the current plan.",
  NOT_ELIGIBLE: 'Not available in your region/age',
  REGION_BLOCKED: 'Child Care Companion is not available outside Canada.',
  PLAN_LIMIT_REACHED: "This isn't included in the current plan.",
  STORAGE_QUOTA_EXCEEDED: 'The vault is full on the current plan.',
  AI_CONSENT_REQUIRED: "AI features need your permission and the record owner's.",
  AI_QUOTA_EXCEEDED: "This month's assistant requests are used up.",
  NOT_FOUND: "We couldn't find that.",
  ALREADY_INVITED: 'This person is already invited or in the circle.',
  REQUEST_TOO_LARGE: 'This is too large to send.',
  FILE_TOO_LARGE: 'This file is too large. The limit is 25 MB.',
  UNSUPPORTED_FILE_TYPE: "This file isn't a PDF, JPEG, PNG or HEIC.",
  AI_REFUSED: "The assistant couldn't answer that. Try other words, or write a note yourself.",
  RATE_LIMITED: 'Too many tries. Please wait a while and try again.',
  INTERNAL_ERROR: UNEXPECTED_ERROR_MESSAGE,
  AI_BUSY: 'Assistant busy, try later',
  INTERACTION_CHECK_UNAVAILABLE: 'Interaction check unavailable',
  SERVICE_UNAVAILABLE: "This isn't working right now. Please try again later.",
};

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return UNEXPECTED_ERROR_MESSAGE;
  return error.reason === 'vpn' ? VPN_MESSAGE : errorMessages[error.errorCode];
}
