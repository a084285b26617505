import { once } from 'node:events';
import { createServer } from 'node:http';

import { onTestFinished } from 'vitest';

/**
 * Starts a loopback JSON API until the test ends. A path in `fixedBodies` answers with that body.
 * Any other request is recorded and gets `response`: `{ statusCode, body }`, or null for no answer.
 */
export async function startStoreApi(fixedBodies = {}) {
  const api = { requests: [], response: null };
  const server = createServer(({ method, url, headers }, response) => {
    const [path] = url.split('?');
    if (!fixedBodies[path]) api.requests.push({ method, path, headers });

    const result = fixedBodies[path] ? { statusCode: 200, body: fixedBodies[path] } : api.response;
    if (!result) return;
    response.writeHead(result.statusCode, { 'content-type': 'application/json' });
    response.end(JSON.stringify(result.body ?? {}));
  });
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(api, { url: `http://127.0.0.1:${server.address().port}` });
}
