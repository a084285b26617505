import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@care/domain/api/endpoint';
import { errorStatusCodes, type ErrorResponse } from '@care/domain/api/errors';
import { SECOND_MS } from '@care/domain/time/durations';

import { RequestError } from './request-error.ts';
import type { Network } from '../services/network.ts';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

export interface Transport {
  apiUrl: string;
  network: Network;
}

/** Only the server's own `errorCode` counts: a proxy's 401 or 403 must not discard anything. */
export function createResponseError(statusCode: number, body: unknown): RequestError {
  const { errorCode, message = '', reason } = (body ?? {}) as Partial<ErrorResponse>;
  return errorCode && errorCode in errorStatusCodes
    ? new RequestError(errorCode, message, reason)
    : new RequestError('SERVICE_UNAVAILABLE', `statusCode=${statusCode} without a known errorCode`);
}

/** Throws a RequestError for every failure. */
export async function sendRequest<Definition extends Endpoint>(
  { apiUrl, network }: Transport,
  endpoint: Definition,
  input: EndpointInput<Definition>,
  { accessToken, abortSignal }: { accessToken?: string; abortSignal?: AbortSignal } = {},
): Promise<EndpointResponse<Definition>> {
  const { body } = input as { body?: unknown };
  const timeoutSignal = AbortSignal.timeout(endpoint.timeoutMs ?? DEFAULT_TIMEOUT_MS);

  try {
    const response = await network.fetch(apiUrl + buildRequestPath(endpoint, input), {
      method: endpoint.method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: abortSignal ? AbortSignal.any([timeoutSignal, abortSignal]) : timeoutSignal,
    });
    const responseBody: unknown =
      response.status === 204 ? undefined : JSON.parse(await response.text());
    if (!response.ok) throw createResponseError(response.status, responseBody);
    return responseBody as EndpointResponse<Definition>;
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw new RequestError(
      timeoutSignal.aborted ? 'TIMEOUT' : 'UNREACHABLE',
      `${endpoint.method} ${endpoint.path}`,
    );
  }
}
