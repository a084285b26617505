import { once } from 'node:events';

import { ApiUser, requireSuccess } from '@care/dev-server/api-user';
import { uploadDocument } from '@care/dev-server/uploads';
import { endpoints } from '@care/domain/api/endpoints';
import { buildNote } from '@care/domain/test/build-note';
import { HOUR_MS } from '@care/domain/time/durations';
import { UnsecuredJWT } from 'jose';
import { describe, expect, test, vi } from 'vitest';

import { openSocket } from '../../../test/change-messages.ts';
import { PDF_CONTENT } from '../../../test/document-context.ts';
import { ELIGIBILITY, requestSignInCode } from '../../../test/sign-in.ts';
import { createTestContext } from '../../../test/test-context.ts';

const REVIEWER_EMAIL = 'reviewer@example.com';
const OTHER_EMAIL = 'parent@example.com';

/** Creates a family with one document, and then blocks every address. */
async function createBlockedContext({
  ownerEmail = REVIEWER_EMAIL,
  reviewerEmail = REVIEWER_EMAIL,
  reason = 'country',
} = {}) {
  const checkRegion = vi.fn(() => 'allowed');
  const context = await createTestContext({
    owner: { email: ownerEmail, plan: 'pro' },
    dependencies: { checkRegion, reviewerEmail },
  });
  const { owner, child, url } = context;
  const documentId = await uploadDocument(owner, child.id, { content: PDF_CONTENT });
  const { body } = await owner.sendRequest(endpoints.createDocumentUrl, {
    params: { childId: child.id, documentId },
  });
  checkRegion.mockReturnValue(reason);
  return { ...context, downloadUrl: url + body.downloadUrl };
}

describe('from a blocked address, the reviewer', () => {
  test.each(['country', 'vpn'])('creates the account with a mailed code (%s)', async (reason) => {
    const { sendAnonymousRequest, mailInbox, url } = await createBlockedContext({
      ownerEmail: OTHER_EMAIL,
      reason,
    });
    const body = { ...ELIGIBILITY, email: ' Reviewer@Example.com ' };

    requireSuccess(await sendAnonymousRequest(endpoints.checkEligibility, { body }));
    const signInCode = await requestSignInCode({ url, mailInbox }, body.email);
    const { body: tokens } = await sendAnonymousRequest(endpoints.signInWithCode, {
      body: { ...body, signInCode },
    });

    const response = await new ApiUser(url, tokens).sendRequest(endpoints.listChildren);
    expect(response.statusCode).toBe(200);
  });

  test('cannot sign in without the mailed code', async () => {
    const { sendAnonymousRequest } = await createBlockedContext();

    const response = await sendAnonymousRequest(endpoints.signInWithCode, {
      body: { ...ELIGIBILITY, email: REVIEWER_EMAIL, signInCode: '000000' },
    });

    expect(response.body.errorCode).toBe('INVALID_SIGN_IN_CODE');
  });

  test('refreshes an expired access token and syncs', async () => {
    const { owner, child, clock } = await createBlockedContext();
    clock.advanceTime(HOUR_MS);

    const response = await owner.pushRecords('notes', child.id, [buildNote()]);

    expect(response.statusCode).toBe(200);
  });

  test('opens the WebSocket', async () => {
    const context = await createBlockedContext();

    const socket = openSocket(context, context.owner.tokens.accessToken);
    await once(socket, 'open');

    expect(socket.readyState).toBe(WebSocket.OPEN);
  });

  test('uploads and downloads files', async () => {
    const { owner, child, downloadUrl } = await createBlockedContext();

    await uploadDocument(owner, child.id, { content: PDF_CONTENT });

    expect((await fetch(downloadUrl)).status).toBe(200);
  });
});

describe.each([
  ['another user', { ownerEmail: OTHER_EMAIL }],
  ['any user of a server without a reviewer', { reviewerEmail: null }],
])('from a blocked address, %s', (_description, options) => {
  test.each([
    'checkEligibility',
    'requestSignInCode',
    'signInWithCode',
    'refreshTokens',
    'listChildren',
  ])('gets REGION_BLOCKED from %s', async (endpointName) => {
    const { owner } = await createBlockedContext(options);
    const endpoint = endpoints[endpointName];
    const body = { ...ELIGIBILITY, ...owner.tokens, email: owner.email, signInCode: '000000' };

    const response = await owner.sendRequest(endpoint, endpoint.body && { body });

    expect(response.body.errorCode).toBe('REGION_BLOCKED');
  });

  test('gets REGION_BLOCKED from an eligibility check without an address', async () => {
    const { sendAnonymousRequest } = await createBlockedContext(options);

    const response = await sendAnonymousRequest(endpoints.checkEligibility, { body: ELIGIBILITY });

    expect(response.body.errorCode).toBe('REGION_BLOCKED');
  });

  test('gets REGION_BLOCKED from a signed URL', async () => {
    const { downloadUrl } = await createBlockedContext(options);

    expect(await (await fetch(downloadUrl)).json()).toMatchObject({ errorCode: 'REGION_BLOCKED' });
  });

  test('cannot open the WebSocket', async () => {
    const context = await createBlockedContext(options);

    const socket = openSocket(context, context.owner.tokens.accessToken);
    const [event] = await Promise.race([once(socket, 'open'), once(socket, 'error')]);

    expect(event.type).toBe('error');
  });
});

describe('naming the reviewer does not exempt', () => {
  test("another user's refresh token", async () => {
    const { owner, sendAnonymousRequest } = await createBlockedContext({ ownerEmail: OTHER_EMAIL });

    const response = await sendAnonymousRequest(endpoints.refreshTokens, {
      body: { ...owner.tokens, email: REVIEWER_EMAIL },
    });

    expect(response.body.errorCode).toBe('REGION_BLOCKED');
  });

  test('a sign-in code for another address', async () => {
    const { owner: reviewer } = await createBlockedContext();

    const response = await reviewer.sendRequest(endpoints.requestSignInCode, {
      query: { userId: reviewer.userId },
      body: { email: OTHER_EMAIL },
    });

    expect(response.body.errorCode).toBe('REGION_BLOCKED');
  });

  test("another user's signed URL", async () => {
    const { owner, createAccount, downloadUrl } = await createBlockedContext({
      ownerEmail: OTHER_EMAIL,
    });
    const reviewer = await createAccount({ email: REVIEWER_EMAIL });

    expect((await fetch(downloadUrl.replace(owner.userId, reviewer.userId))).status).toBe(403);
  });

  test('an unsigned access token', async () => {
    const { owner, sendAnonymousRequest } = await createBlockedContext();
    const accessToken = new UnsecuredJWT({ sub: owner.userId, deviceId: owner.deviceId }).encode();

    const response = await sendAnonymousRequest(endpoints.listChildren, {
      headers: { authorization: `Bearer ${accessToken}` },
    });

    expect(response.statusCode).toBe(401);
  });
});
