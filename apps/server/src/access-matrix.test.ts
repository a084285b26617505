import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { endpoints } from '@care/domain/api/endpoints';
import { OWNER_RIGHTS } from '@care/domain/memberships/rights';
import { COLLECTION_NAMES, WRITABLE_COLLECTION_NAMES } from '@care/domain/sync/collections';
import { CHANGES_PATH } from '@care/domain/sync/endpoints';
import { expect, onTestFinished, test } from 'vitest';

import {
  buildValidInput,
  createEndpointScenario,
  ENDPOINT_GROUPS,
  sendInput,
} from '../test/endpoint-scenario.ts';
import { startServerForTest } from '../test/test-context.ts';

const OWNER = ['owner'];
const EDITORS = [...OWNER, 'edit'];
const VIEWERS = [...EDITORS, 'view'];
const MEMBERS = [...VIEWERS, 'none'];
const USERS = [...MEMBERS, 'pending', 'revoked', 'expired', 'nonMember'];
/** `signedOut` is a signed-out device of the owner, with an unexpired access token. */
const EVERYONE = [...USERS, 'signedOut'];

/** Every id in a request belongs to the owner's family. The membership is the pending one. */
const ACCESS_MATRIX = [
  [
    EVERYONE,
    [
      'checkHealth',
      'checkEligibility',
      'requestSignInCode',
      'signInWithCode',
      'refreshTokens',
      'startPasskeySignIn',
      'signInWithPasskey',
      'getAppleAppSiteAssociation',
      'getAndroidAssetLinks',
      'getPrivacyPage',
      'getTermsPage',
      'getDeletionPage',
      'getCreditsPage',
      'receiveAppStoreNotification',
      'receiveGooglePlayNotification',
    ],
  ],
  [
    USERS,
    [
      'signOut',
      'setDisplayName',
      'setAiConsent',
      'listDevices',
      'deleteAccount',
      'listChildren',
      'createChild',
      'createExportUrl',
      'downloadExport',
      'setPushToken',
      'sendTestNotification',
      'reportLocalReminders',
      'listPasskeys',
      'startPasskeyRegistration',
      'createPasskey',
      'getPlanUsage',
      'verifyPurchase',
      'checkInteractions',
      'suggestMedicationNames',
    ],
  ],
  [MEMBERS, ['listMemberships', 'createAvatarUrl', 'downloadAvatar']],
  [
    VIEWERS,
    [
      ...COLLECTION_NAMES.map((name) => `pull:${name}`),
      'createDocumentUrl',
      'downloadDocument',
      'createThumbnailUrl',
      'downloadThumbnail',
      'checkChildInteractions',
      'setReminderSetting',
    ],
  ],
  [
    EDITORS,
    [
      ...WRITABLE_COLLECTION_NAMES.map((name) => `push:${name}`),
      'createDocumentUpload',
      'uploadDocument',
      'updateDocument',
      'deleteDocument',
      'sendChatMessage',
      'listChatMessages',
      'deleteChatMessages',
      'getAiUsage',
      'reportAiOutput',
      'createBrief',
      'listBriefs',
      'updateBrief',
      'deleteBrief',
      'createNarrative',
    ],
  ],
  [
    OWNER,
    [
      'updateChild',
      'deleteChild',
      'updateEmergencyCard',
      'createAvatarUpload',
      'uploadAvatar',
      'deleteAvatar',
      'createMembership',
      'updateMembership',
      'resendInvitation',
      'listAuditEvents',
      'setActiveChildren',
      'signOutDevice',
      'deletePasskey',
    ],
  ],
  [['pending'], ['acceptInvitation']],
  [['owner', 'pending'], ['revokeMembership']],
];

const permittedRolesByEndpoint = Object.fromEntries(
  ACCESS_MATRIX.flatMap(([roleNames, names]) => names.map((name) => [name, roleNames])),
);

function getExpectedOutcome(endpointName, roleName) {
  if (permittedRolesByEndpoint[endpointName]?.includes(roleName)) return 'permitted';
  return roleName === 'signedOut' ? 'UNAUTHENTICATED' : 'FORBIDDEN';
}

function getOutcome({ statusCode, text }) {
  return statusCode < 300 ? 'permitted' : JSON.parse(text).errorCode;
}

test('the matrix lists every endpoint of the table once', () => {
  const listedNames = ACCESS_MATRIX.flatMap(([, names]) => names);

  expect(listedNames.toSorted()).toEqual(Object.keys(endpoints).toSorted());
});

test('the server registers only the endpoint table and the WebSocket', async () => {
  const routes = [];
  const recordRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', recordRoutes);
  onTestFinished(() => unsubscribe('fastify.initialization', recordRoutes));

  await startServerForTest();

  const declaredRoutes = Object.values(endpoints).map(({ method, path }) => `${method} ${path}`);
  // Fastify answers HEAD with the handler and the hooks of GET.
  expect(new Set(routes.map((route) => route.replace(/^HEAD/, 'GET')))).toEqual(
    new Set([...declaredRoutes, `GET ${CHANGES_PATH}`]),
  );
});

test.each(ENDPOINT_GROUPS)('%s permits exactly its roles', async (_title, endpointNames) => {
  const scenario = await createEndpointScenario();
  const signedOut = await scenario.createUser({ email: scenario.owner.email });
  await signedOut.sendRequest(endpoints.signOut);
  const users = { ...scenario.roles, signedOut };

  for (const endpointName of endpointNames) {
    // The owner is last, so that the others ask for something that still exists.
    for (const roleName of EVERYONE.toReversed()) {
      const user = users[roleName];
      const input = await buildValidInput(scenario, endpointName, user);
      const response = await sendInput(scenario, endpointName, input, user.tokens.accessToken);

      expect
        .soft(getOutcome(response), `${endpointName} as ${roleName}`)
        .toBe(getExpectedOutcome(endpointName, roleName));
    }
  }
});

test('every endpoint for users refuses a request without an access token', async () => {
  const server = await startServerForTest();

  for (const [endpointName, { access }] of Object.entries(endpoints)) {
    if (access !== 'user') continue;
    const response = await sendInput(server, endpointName, {});

    expect.soft(getOutcome(response), endpointName).toBe('UNAUTHENTICATED');
  }
});

test.each([
  ['notes', /:(notes|measurements)/],
  ['meds', /:(medication|schoolBreaks|doseLogs|interaction)|ChildInteractions|ReminderSetting/],
  ['calendar', /:events|Brief/],
  ['vault', /document|thumbnail/i],
  ['insights', /Narrative/],
  ['assistant', /Chat|AiUsage|AiOutput|Brief|Narrative/],
])('a member with every right but %s is refused by %s', async (area, namePattern) => {
  const scenario = await createEndpointScenario();
  const member = await scenario.createMember(
    { ...OWNER_RIGHTS, [area]: 'none' },
    { hasAiConsent: true },
  );
  expect.hasAssertions();

  for (const endpointName of Object.keys(endpoints).filter((name) => namePattern.test(name))) {
    const input = await buildValidInput(scenario, endpointName, member);
    const response = await sendInput(scenario, endpointName, input, member.tokens.accessToken);

    expect.soft(getOutcome(response), endpointName).toBe('FORBIDDEN');
  }
});
