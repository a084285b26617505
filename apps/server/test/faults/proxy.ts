import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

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
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `http://127.0.0.1:${proxy.address().port}`;
}
