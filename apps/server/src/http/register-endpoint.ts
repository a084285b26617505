import type { Endpoint, EndpointInput, EndpointResponse } from '@care/domain/api/endpoint';
import { signedQuerySchema } from '@care/domain/api/signed-url';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { parseRequest } from './parse-request.ts';
import {
  authenticateRequest,
  findUserEmail,
  requireAllowedRegion,
  requireAllowedRegionOrReviewer,
  type ClaimedEmail,
} from './request-guards.ts';
import { createUserScope, type UserScope } from './user-scope.ts';

type HandlerInput<Definition extends Endpoint> = EndpointInput<Definition> &
  (Definition['access'] extends 'user' ? UserScope : unknown) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

type HandleRequest<Definition extends Endpoint> = (
  input: HandlerInput<Definition>,
) => EndpointResponse<Definition> | Promise<EndpointResponse<Definition>>;

interface EndpointOptions<Definition extends Endpoint> {
  /**
   * Opens an anonymous endpoint to the store reviewers, by naming the account on which the handler
   * acts. The region is then checked after the body is read.
   */
  getClaimedEmail?: (input: EndpointInput<Definition>) => ClaimedEmail;
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
}

async function requireAnonymousRegion(endpoint: Endpoint, request: FastifyRequest): Promise<void> {
  if (endpoint.query !== signedQuerySchema) return requireAllowedRegion(request);

  const { userId } = request.query as { userId?: unknown };
  await requireAllowedRegionOrReviewer(request, () =>
    findUserEmail(request.server.httpContext.database, userId),
  );
}

/** Checks the region and the access token before the body is read, then validates the input. */
export function registerEndpoint<Definition extends Endpoint>(
  server: FastifyInstance,
  endpoint: Definition,
  handleRequest: HandleRequest<Definition>,
  { getClaimedEmail }: EndpointOptions<Definition> = {},
): void {
  server.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.maximumBodyBytes,
    onRequest: async (request) => {
      if (endpoint.access === 'anonymous' && !getClaimedEmail) {
        await requireAnonymousRegion(endpoint, request);
      }
      if (endpoint.access === 'user') await authenticateRequest(request, getBearerToken(request));
    },
    handler: async (request, reply) => {
      if (getClaimedEmail) {
        await requireAllowedRegionOrReviewer(request, () =>
          getClaimedEmail(parseRequest(endpoint, request)),
        );
      }
      const input = {
        ...parseRequest(endpoint, request),
        ...(endpoint.access === 'user' &&
          createUserScope(server.httpContext.database, request.identity)),
        request,
        reply,
      };
      const response = await handleRequest(input as HandlerInput<Definition>);
      return endpoint.response ? response : reply.code(204).send();
    },
  });
}
