import { endpoints } from '@care/domain/api/endpoints';

import { sendRequest } from './send-request.ts';

function checkHealth(fetch, endpointOverrides) {
  return sendRequest(
    { apiUrl: '', network: { fetch } },
    { ...endpoints.checkHealth, ...endpointOverrides },
    {},
  );
}

test('a request without a response fails with TIMEOUT', async () => {
  const waitForAbort = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await expect(checkHealth(waitForAbort, { timeoutMs: 1 })).rejects.toMatchObject({
    errorCode: 'TIMEOUT',
  });
});

test("a captive portal's HTML page fails with UNREACHABLE", async () => {
  await expect(checkHealth(async () => new Response('<html>'))).rejects.toMatchObject({
    errorCode: 'UNREACHABLE',
  });
});
