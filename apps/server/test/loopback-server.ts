import { once } from 'node:events';

import { onTestFinished } from 'vitest';

export const LOOPBACK_HOST = '127.0.0.1';

/** Listens until the test ends. */
export async function listenOnLoopback(server) {
  const sockets = [];
  server.on('connection', (socket) => sockets.push(socket));
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { port: server.address().port, sockets };
}

export function sendJson(response, { statusCode, body }) {
  response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
