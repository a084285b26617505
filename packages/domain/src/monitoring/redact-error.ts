/** Matches codes such as "23505", "ECONNREFUSED" and "apns:TooManyRequests", but no sentence. */
const CODE_PATTERN = /^[\w:-]{1,60}$/;
/** A stack frame that names a source file or a module of Node. */
const FRAME_PATTERN = /^ {4}at .*(\.[cm]?[jt]sx?|node:\S+):\d+:\d+\)?$/;
const MAXIMUM_CAUSE_COUNT = 5;

function formatErrorCode(error: Error & { code?: unknown; errorCode?: unknown }): string {
  const code = error.errorCode ?? error.code;
  const isCode = typeof code === 'number' || (typeof code === 'string' && CODE_PATTERN.test(code));
  return isCode ? `code=${code}` : '';
}

function listStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => FRAME_PATTERN.test(line));
}

class RedactedError extends Error {
  constructor(error: Error, remainingCauseCount: number) {
    super(formatErrorCode(error));
    this.name = error.constructor.name;
    this.stack = [`${this.name}: ${this.message}`, ...listStackFrames(error)].join('\n');
    if (error.cause instanceof Error && remainingCauseCount > 0) {
      this.cause = new RedactedError(error.cause, remainingCauseCount - 1);
    }
  }
}

/**
 * Returns a copy of `error` for logs and error reports, with only its class name, code, stack
 * frames and causes. Databases and other libraries quote their input in every other field.
 */
export function redactError(error: unknown): Error {
  if (error instanceof RedactedError) return error;
  return new RedactedError(error instanceof Error ? error : new Error(), MAXIMUM_CAUSE_COUNT);
}
