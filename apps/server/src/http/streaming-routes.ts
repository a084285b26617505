import type { FastifyInstance } from 'fastify';

/** Registers routes whose handlers stream a body of any Content-Type from `request.raw`. */
export function registerStreamingRoutes(
  server: FastifyInstance,
  registerRoutes: (streamingServer: FastifyInstance) => void,
): void {
  server.register((streamingServer, _options, done) => {
    streamingServer.removeAllContentTypeParsers();
    streamingServer.addContentTypeParser('*', (_request, _payload, onParsed) => onParsed(null));
    registerRoutes(streamingServer);
    done();
  });
}
