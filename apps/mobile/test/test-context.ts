import { createFamily } from '@care/server/test/family';

async function sendControlRequest(route, fields) {
  const response = await fetch(process.env.TEST_CONTROL_URL + route, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ workerId: process.env.JEST_WORKER_ID, ...fields }),
  });
  const { result, message } = JSON.parse(await response.text());
  if (!response.ok) throw new Error(`Control request ${route} failed: ${message}`);
  return result;
}

/**
 * Starts a real server, in another process, whose database holds one family.
 * Options: `now` (ISO 8601) and `owner` (AccountOptions).
 */
export async function createTestContext({ now, owner } = {}) {
  /** Calls a method, or reads a property, of the object that startTestServer returns. */
  const evaluate = (path, ...args) => sendControlRequest('/evaluate', { path, args });
  const server = {
    url: await sendControlRequest('/start'),
    evaluate,
    createAccount: (options) => evaluate('createAccount', options),
    addMembership: (membership) => evaluate('addMembership', membership),
  };
  if (now) await evaluate('clock.setTime', now);

  return { server, ...(await createFamily(server, owner)) };
}
