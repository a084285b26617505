import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

export function registerSecurityHeaders(server: FastifyInstance): void {
  // @fastify/helmet would build this middleware again for each request.
  const setHelmetHeaders = helmet();

  server.addHook('onRequest', (request, reply, done) => {
    // Without this header, iOS and Android write responses to an unencrypted HTTP cache.
    reply.header('cache-control', 'no-store');
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });
}
