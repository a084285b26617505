import { endpoints } from '@care/domain/api/endpoints';
import { expect, test } from 'vitest';

import { createTestContext } from '../../test/test-context.ts';

const body = { birthDate: '1988-04-12', region: 'CA-ON' };
// A documentation address, which no range of Canada contains.
const headers = { 'x-forwarded-for': '203.0.113.5' };

test('blocks the address that a trusted proxy forwards', async () => {
  const { sendAnonymousRequest } = await createTestContext();

  const response = await sendAnonymousRequest(endpoints.checkEligibility, { body, headers });

  expect(response).toMatchObject({
    statusCode: 403,
    body: { errorCode: 'REGION_BLOCKED', reason: 'country' },
  });
});

test('ignores an address that the client put before the forwarded one', async () => {
  const { owner } = await createTestContext();

  const response = await owner.sendRequest(endpoints.listChildren, {
    headers: { 'x-forwarded-for': '127.0.0.1, 203.0.113.5' },
  });

  expect(response.body.errorCode).toBe('REGION_BLOCKED');
});

test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  const { sendAnonymousRequest } = await createTestContext({
    dependencies: { trustedProxies: [] },
  });

  const response = await sendAnonymousRequest(endpoints.checkEligibility, { body, headers });

  expect(response.statusCode).toBe(204);
});

test('the health check is exempt from the region check', async () => {
  const { sendAnonymousRequest } = await createTestContext();

  expect((await sendAnonymousRequest(endpoints.checkHealth, { headers })).statusCode).toBe(200);
});

test.each([
  ['malformed JSON', '/v1/eligibility', '{"private', 'INVALID_REQUEST'],
  [
    'a body over the limit',
    '/v1/eligibility',
    JSON.stringify('private'.repeat(10_000)),
    'REQUEST_TOO_LARGE',
  ],
  ['a malformed URL', '/v1/children/%private/notes', '{}', 'INVALID_REQUEST'],
  ['an unknown path', '/v1/private', '{}', 'NOT_FOUND'],
])(
  'answers %s with an errorCode that does not echo it',
  async (_description, url, payload, errorCode) => {
    const { httpServer } = await createTestContext();

    const response = await httpServer.inject({
      method: 'POST',
      url,
      payload,
      headers: { 'content-type': 'application/json' },
    });

    expect(response.json()).toEqual({ errorCode, message: expect.not.stringContaining('private') });
  },
);
