import { createServer } from 'node:http';

import { listenOnLoopback, LOOPBACK_HOST, sendJson } from './loopback-server.ts';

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
    if (result) sendJson(response, { body: {}, ...result });
  });
  const { port } = await listenOnLoopback(server);
  return Object.assign(api, { url: `http://${LOOPBACK_HOST}:${port}` });
}
