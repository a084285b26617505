import { uploadAvatar, uploadDocument } from '@care/dev-server/uploads';
import { buildRequestPath } from '@care/domain/api/endpoint';
import { endpoints } from '@care/domain/api/endpoints';
import { signedQuerySchema } from '@care/domain/api/signed-url';
import { buildEvent } from '@care/domain/test/build-event';
import { buildFileContent } from '@care/domain/test/build-file';
import { buildMedication } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';

import { createAccessRoles } from './access-roles.ts';
import { inputBuilders } from './endpoint-inputs.ts';
import { createTestContext } from './test-context.ts';
import { signUrl } from '../src/files/signed-urls.ts';

/** Each of these changes who has access, so it needs a scenario of its own. */
const ISOLATED_ENDPOINT_NAMES = [
  'acceptInvitation',
  'revokeMembership',
  'deleteChild',
  'deleteAccount',
  'signOut',
];

/** Pairs of a title and the names of endpoints that can share one scenario. */
export const ENDPOINT_GROUPS = [
  ...ISOLATED_ENDPOINT_NAMES.map((name) => [name, [name]]),
  [
    'every other endpoint',
    Object.keys(endpoints).filter((name) => !ISOLATED_ENDPOINT_NAMES.includes(name)),
  ],
];

/** Returns a test context with `roles`, and with the records that `inputBuilders` reference. */
export async function createEndpointScenario() {
  const context = await createTestContext({ now: '2027-01-06T15:00:00Z' });
  const { owner, child } = context;
  const roles = await createAccessRoles(context);
  // Only access decides, not a plan or a missing consent.
  await context.executeSql("update users set plan = 'pro', ai_consent_at = now()");

  const medication = buildMedication({ startDate: '2020-01-01' });
  const event = buildEvent();
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('events', child.id, [event]);
  await owner.seedRecords(
    'notes',
    child.id,
    Array.from({ length: 5 }, () => buildNote()),
  );
  await uploadAvatar(owner, child.id, buildFileContent('jpeg'));
  const documentId = await uploadDocument(owner, child.id, {
    content: buildFileContent('pdf'),
    thumbnailBase64: Buffer.from(buildFileContent('jpeg')).toString('base64'),
  });

  const defaultParams = { childId: child.id, documentId, membershipId: roles.pending.membershipId };
  return { ...context, roles, medication, event, defaultParams };
}

/** Returns input that is refused only if `user` lacks access. A URL is signed for any `user`. */
export async function buildValidInput(scenario, endpointName, user) {
  const endpoint = endpoints[endpointName];
  const input = { ...(await inputBuilders[endpointName]?.(scenario, user)) };
  if (endpoint.params) {
    const values = { ...scenario.defaultParams, ...input.params };
    const names = Object.keys(endpoint.params.fields);
    input.params = Object.fromEntries(names.map((name) => [name, values[name]]));
  }
  if (endpoint.query === signedQuerySchema) {
    const signedUrl = signUrl(scenario, endpoint, { ...user, params: input.params });
    input.query = Object.fromEntries(new URL(signedUrl, scenario.url).searchParams);
  }
  return input;
}

/** Sends `input.content`, or else `input.body` as JSON. It never refreshes `accessToken`. */
export async function sendInput({ url }, endpointName, input, accessToken) {
  const endpoint = endpoints[endpointName];
  const body = input.content ?? JSON.stringify(input.body);
  const response = await fetch(url + buildRequestPath(endpoint, input), {
    method: endpoint.method,
    headers: {
      ...(body !== undefined && { 'content-type': input.contentType ?? 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    body,
  });
  return { statusCode: response.status, text: await response.text() };
}
