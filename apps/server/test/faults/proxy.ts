import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback, LOOPBACK_HOST } from '../loopback-server.ts';

/**
 * Starts a TCP proxy on loopback, and returns its URL. It forwards each connection to the current
 * result of `getTargetUrl`, and closes the connection if there is none.
 */
export async function startProxy(getTargetUrl) {
  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    const targetUrl = getTargetUrl();
    if (!targetUrl) return clientSocket.destroy();

    const { hostname, port } = new URL(targetUrl);
    const targetSocket = connect({ host: hostname, port, noDelay: true });
    // An error destroys both sockets, which is how the client learns of it.
    pipeline(clientSocket, targetSocket, clientSocket, () => {});
  });
  const { port } = await listenOnLoopback(proxy);
  return `http://${LOOPBACK_HOST}:${port}`;
}
