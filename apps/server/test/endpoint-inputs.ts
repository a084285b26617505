import { randomUUID } from 'node:crypto';

import { requireSuccess } from '@care/dev-server/api-user';
import { SoftwareAuthenticator } from '@care/dev-server/software-authenticator';
import { uploadAvatar, uploadDocument } from '@care/dev-server/uploads';
import { endpoints } from '@care/domain/api/endpoints';
import { OWNER_RIGHTS } from '@care/domain/memberships/rights';
import { buildEvent } from '@care/domain/test/build-event';
import { buildFileContent } from '@care/domain/test/build-file';
import { buildMeasurement } from '@care/domain/test/build-measurement';
import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
  buildSchoolBreak,
  buildStop,
} from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';

import { buildRegistrationBody, listPasskeys, registerPasskey } from './passkeys.ts';
import { buildPurchaseBody } from './purchases.ts';
import { ELIGIBILITY, requestSignInCode } from './sign-in.ts';

/** A marker for user input, which no error may echo. */
export const PRIVATE_TEXT = 'privatemarker';

const ACCESS_GRANT = { rights: OWNER_RIGHTS, expiresAt: '2099-01-01T00:00:00.000Z' };
const DOCUMENT_DETAILS = { title: PRIVATE_TEXT, kind: 'report', docDate: '2027-01-05' };
const IMAGE = { content: buildFileContent('jpeg'), contentType: 'application/octet-stream' };
const PROFILE = {
  name: PRIVATE_TEXT,
  timeZone: 'America/Toronto',
  birthDate: '2018-05-01',
  diagnoses: [PRIVATE_TEXT],
  school: PRIVATE_TEXT,
  notes: PRIVATE_TEXT,
};

const generateEmail = () => `${randomUUID()}@example.com`;
const buildPushInput = (record) => ({ body: { records: [record] } });
const buildUploadBody = () => ({
  ...DOCUMENT_DETAILS,
  documentId: randomUUID(),
  sizeBytes: IMAGE.content.length,
  thumbnailBase64: null,
});

async function sendAsOwner({ owner, defaultParams }, endpoint, body) {
  return requireSuccess(await owner.sendRequest(endpoint, { params: defaultParams, body }));
}

async function buildUploadInput(scenario, creationEndpoint) {
  const { uploadUrl } = await sendAsOwner(scenario, creationEndpoint, buildUploadBody());
  return { ...IMAGE, params: { uploadId: uploadUrl.match(/([^/]+)\?/)[1] } };
}

/** Returns a brief of `user` or, if `user` cannot create one, of the owner. */
async function createBrief(scenario, user) {
  const input = { params: scenario.defaultParams, body: { eventId: scenario.event.id } };
  const { statusCode, body } = await user.sendRequest(endpoints.createBrief, input);
  return statusCode === 200 ? body : sendAsOwner(scenario, endpoints.createBrief, input.body);
}

async function createSubscription(scenario) {
  await sendAsOwner(scenario, endpoints.verifyPurchase, buildPurchaseBody(scenario.owner));
  return scenario.owner.userId;
}

/** For each endpoint that needs more than the scenario's `defaultParams`: (scenario, user) => input. */
export const inputBuilders = {
  checkEligibility: () => ({ body: { ...ELIGIBILITY, email: generateEmail() } }),
  requestSignInCode: () => ({ body: { email: generateEmail() } }),
  async signInWithCode(scenario) {
    const email = generateEmail();
    const signInCode = await requestSignInCode(scenario, email);
    return { body: { ...ELIGIBILITY, email, signInCode, deviceName: PRIVATE_TEXT } };
  },
  refreshTokens: async ({ createUser }) => ({
    body: { refreshToken: (await createUser()).tokens.refreshToken, syncEpoch: randomUUID() },
  }),
  async signInWithPasskey({ createUser, sendAnonymousRequest }) {
    const authenticator = new SoftwareAuthenticator();
    await registerPasskey(await createUser(), authenticator);
    const { body: options } = await sendAnonymousRequest(endpoints.startPasskeySignIn);
    const assertion = await authenticator.createAssertion(options);
    return { body: { challenge: options.challenge, assertion, deviceName: PRIVATE_TEXT } };
  },
  async createPasskey({ createUser, executeSql }, { email }) {
    // Keeps the user below the passkey limit.
    await executeSql('delete from passkeys');
    return { body: await buildRegistrationBody(await createUser({ email })) };
  },
  async deletePasskey({ owner, executeSql }) {
    await executeSql('delete from passkeys');
    await registerPasskey(owner);
    return { params: { passkeyId: (await listPasskeys(owner))[0].id } };
  },

  setDisplayName: () => ({ body: { displayName: PRIVATE_TEXT } }),
  setAiConsent: () => ({ body: { isGranted: true } }),
  signOutDevice: async ({ createUser, owner }) => ({
    params: { deviceId: (await createUser({ email: owner.email })).deviceId },
  }),
  setPushToken: () => ({ body: { pushToken: randomUUID(), platform: 'ios' } }),
  setReminderSetting: () => ({ body: { isEnabled: true } }),
  reportLocalReminders: ({ child }) => ({
    body: { reminderIds: [`${child.id}:initial:2027-01-07T13:00Z`] },
  }),
  setActiveChildren: ({ child }) => ({ body: { childIds: [child.id] } }),
  verifyPurchase: (_scenario, user) => ({ body: buildPurchaseBody(user) }),
  receiveAppStoreNotification: async (scenario) => ({
    body: { signedPayload: await createSubscription(scenario) },
  }),
  receiveGooglePlayNotification: async (scenario) => ({
    body: { message: { data: await createSubscription(scenario) } },
  }),

  async createChild({ executeSql, child }, { userId }) {
    // Keeps `user` below the child limit.
    await executeSql('delete from children where owner_id = $1 and id <> $2', [userId, child.id]);
    return { body: { ...PROFILE, id: randomUUID() } };
  },
  updateChild: () => ({ body: PROFILE }),
  updateEmergencyCard: () => ({
    body: {
      allergies: PRIVATE_TEXT,
      communication: PRIVATE_TEXT,
      calmingStrategies: PRIVATE_TEXT,
      wanderingLocations: PRIVATE_TEXT,
      contacts: [{ name: PRIVATE_TEXT, relationship: PRIVATE_TEXT, phoneNumber: '416-555-0123' }],
    },
  }),
  createMembership: () => ({ body: { ...ACCESS_GRANT, inviteEmail: generateEmail() } }),
  updateMembership: () => ({ body: ACCESS_GRANT }),
  listAuditEvents: () => ({ query: { cursor: 1 } }),

  sendChatMessage: () => ({ body: { text: PRIVATE_TEXT, messageId: randomUUID() } }),
  listChatMessages: () => ({ query: { afterId: randomUUID() } }),
  reportAiOutput: () => ({ body: { outputKind: 'chat', reason: 'other', content: PRIVATE_TEXT } }),
  createNarrative: () => ({ body: { startDate: '2027-01-01', endDate: '2027-01-06' } }),
  createBrief: ({ event }) => ({
    body: { eventId: event.id, lookbackDays: 30, briefId: randomUUID() },
  }),
  async updateBrief(scenario, user) {
    const { id, content } = await createBrief(scenario, user);
    const edited = { ...content, questions: PRIVATE_TEXT };
    return { params: { briefId: id }, body: { base: content, edited } };
  },
  deleteBrief: async (scenario, user) => ({
    params: { briefId: (await createBrief(scenario, user)).id },
  }),
  checkInteractions: () => ({ body: { medicationNames: ['Sertraline', PRIVATE_TEXT] } }),
  suggestMedicationNames: () => ({ body: { text: PRIVATE_TEXT } }),

  createDocumentUpload: () => ({ body: buildUploadBody() }),
  uploadDocument: (scenario) => buildUploadInput(scenario, endpoints.createDocumentUpload),
  updateDocument: () => ({ body: DOCUMENT_DETAILS }),
  deleteDocument: async ({ owner, child }) => ({
    params: { documentId: await uploadDocument(owner, child.id, IMAGE) },
  }),
  createAvatarUpload: () => ({ body: { sizeBytes: IMAGE.content.length } }),
  uploadAvatar: (scenario) => buildUploadInput(scenario, endpoints.createAvatarUpload),
  // Replaces the avatar that deleteAvatar removed.
  createAvatarUrl: ({ owner, child }) => uploadAvatar(owner, child.id, IMAGE.content),

  'pull:notes': () => ({ query: { cursor: 0, limit: 10 } }),
  'push:notes': () => buildPushInput(buildNote({ text: PRIVATE_TEXT, tags: [PRIVATE_TEXT] })),
  'push:events': () => buildPushInput(buildEvent({ title: PRIVATE_TEXT })),
  'push:measurements': () => buildPushInput(buildMeasurement()),
  'push:medications': () => buildPushInput(buildMedication({ name: PRIVATE_TEXT })),
  'push:medicationSchedules': ({ medication }) =>
    buildPushInput(
      buildSchedule(medication, { effectiveDate: '2027-02-01', strength: PRIVATE_TEXT }),
    ),
  'push:medicationStops': ({ medication }) =>
    buildPushInput(buildStop(medication, { startDate: '2020-02-01', endDate: '2020-02-02' })),
  'push:schoolBreaks': () => buildPushInput(buildSchoolBreak('2027-03-15')),
  'push:doseLogs': ({ medication }) =>
    buildPushInput(buildDoseLog(medication, { comment: PRIVATE_TEXT })),
};
