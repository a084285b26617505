import { redactError } from '@care/domain/monitoring/redact-error';
import type { FastifyServerOptions } from 'fastify';

import type { ErrorReporter } from './error-reporter.ts';

/** pino's number for the level "error". */
const ERROR_LEVEL = 50;

interface LogFields {
  err?: unknown;
  route?: string;
  jobName?: string;
}

type SerializedError = { type: string; message: string; stack: string; cause?: SerializedError };

function serializeError(error: unknown): SerializedError {
  const { name, message, stack = '', cause } = redactError(error);
  return { type: name, message, stack, cause: cause ? serializeError(cause) : undefined };
}

/** Redacts every logged error, and passes those at the level "error" or above to `errorReporter`. */
export function createLoggerOptions(
  level: string,
  errorReporter?: ErrorReporter,
): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: { err: serializeError },
    // Fastify and its plugins log a request's URL, which can hold a signature, under these keys.
    redact: { paths: ['req', 'path', 'url'], remove: true },
    hooks: {
      logMethod(args, writeLog, levelNumber) {
        const [subject, message] = args;
        const fields = (subject instanceof Error ? { err: subject } : Object(subject)) as LogFields;
        if (!('err' in fields)) return writeLog.apply(this, args);

        const { err: error, route, jobName } = fields;
        // pino defaults to the error's own message, and Fastify passes it explicitly.
        const quotesError = !message || (error instanceof Error && message === error.message);
        const logMessage = quotesError ? 'Unexpected error' : message;
        writeLog.call(this, fields, logMessage);
        if (levelNumber >= ERROR_LEVEL) {
          errorReporter?.reportError(error, { logMessage, route, jobName });
        }
      },
    },
  };
}
