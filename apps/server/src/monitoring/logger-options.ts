import type { FastifyServerOptions } from 'fastify';

/** Omits `message` and `detail`, in which PostgreSQL and other libraries quote their input. */
function serializeError(error: unknown): { type: string; message: string; stack: string } {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  return {
    type: error.constructor.name,
    message: 'code' in error ? `code=${String(error.code)}` : '',
    stack: error.stack?.replace(error.message, '') ?? '',
  };
}

export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return { level, serializers: { err: serializeError } };
}
