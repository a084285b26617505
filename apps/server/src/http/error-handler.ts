import { errorStatusCodes, type ErrorResponse } from '@care/domain/api/errors';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './api-error.ts';

export const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

// Only an ApiError's message is returned: Fastify's and PostgreSQL's can quote the request.
function getErrorResponse(error: FastifyError | ApiError): ErrorResponse {
  if (error instanceof ApiError) {
    return { errorCode: error.errorCode, message: error.message, reason: error.reason };
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return { errorCode: 'FORBIDDEN', message: 'Row-level security refused the statement' };
  }
  if (error.statusCode === 413) {
    return { errorCode: 'REQUEST_TOO_LARGE', message: "The body exceeds the endpoint's limit" };
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return { errorCode: 'INVALID_REQUEST', message: `Malformed request: code=${error.code}` };
  }
  return { errorCode: 'INTERNAL_ERROR', message: 'Unexpected server error' };
}

export function sendErrorResponse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = getErrorResponse(error);
  const statusCode = errorStatusCodes[response.errorCode];
  if (statusCode >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  // A file stream that fails before its first byte has already set another Content-Type.
  void reply.code(statusCode).type('application/json').send(response);
}

export function registerErrorHandlers(server: FastifyInstance): void {
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(() => {
    throw new ApiError('NOT_FOUND', 'No endpoint has this method and path');
  });
}
