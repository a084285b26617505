import { endpoints } from '@care/domain/api/endpoints';
import { MINUTE_MS } from '@care/domain/time/durations';
import { expect, test } from 'vitest';

import { createDocumentContext } from '../../test/document-context.ts';

async function createSignedUrlContext() {
  const context = await createDocumentContext();
  const params = await context.addDocument();
  return { ...context, params, signedUrl: new URL(await context.createDownloadUrl(params)) };
}

test('a signed URL needs no access token', async () => {
  const { signedUrl } = await createSignedUrlContext();

  expect((await fetch(signedUrl)).status).toBe(200);
});

test('a signed URL expires after 2 minutes', async () => {
  const { clock, signedUrl } = await createSignedUrlContext();

  clock.advanceTime(2 * MINUTE_MS);

  expect((await fetch(signedUrl)).status).toBe(403);
});

test('a signed URL is bound to its method', async () => {
  const { signedUrl } = await createSignedUrlContext();

  expect((await fetch(signedUrl, { method: 'HEAD' })).status).toBe(403);
});

test('a signed URL is bound to its file', async () => {
  const { addDocument, params, signedUrl } = await createSignedUrlContext();
  const { documentId } = await addDocument();

  const response = await fetch(signedUrl.href.replace(params.documentId, documentId));

  expect(response.status).toBe(403);
});

test('a signed URL is bound to its user', async () => {
  const { createMember, signedUrl } = await createSignedUrlContext();
  const { userId, deviceId } = await createMember({ vault: 'view' });

  signedUrl.searchParams.set('userId', userId);
  signedUrl.searchParams.set('deviceId', deviceId);

  expect((await fetch(signedUrl)).status).toBe(403);
});

test.each([
  ['expiresAt', '2199-01-01T00:00:00.000Z'],
  ['signature', ''],
  ['signature', 'é'.repeat(43)],
])('refuses a URL whose %s was changed to "%s"', async (name, value) => {
  const { signedUrl } = await createSignedUrlContext();

  signedUrl.searchParams.set(name, value);

  expect((await fetch(signedUrl)).status).toBe(403);
});

test('a signed URL stops working when its device signs out', async () => {
  const { owner, signedUrl } = await createSignedUrlContext();

  await owner.sendRequest(endpoints.signOut);

  expect((await fetch(signedUrl)).status).toBe(401);
});
