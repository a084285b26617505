import { requireSuccess } from '@care/dev-server/api-user';
import { uploadAvatar, uploadDocument } from '@care/dev-server/uploads';
import { endpoints } from '@care/domain/api/endpoints';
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

import { registerPasskey } from './passkeys.ts';
import { buildPurchaseBody } from './purchases.ts';

/** Writes to every collection that a member can, and uploads a document with a thumbnail. */
export async function populateCollections(user, childId) {
  const medication = buildMedication({ startDate: '2020-01-01' });
  const recordsByCollection = {
    medications: [medication],
    medicationSchedules: [buildSchedule(medication)],
    medicationStops: [buildStop(medication, { startDate: '2020-02-01', endDate: '2020-02-02' })],
    schoolBreaks: [buildSchoolBreak('2020-03-16')],
    // Two logs of one dose cause a duplicate dose alert.
    doseLogs: [buildDoseLog(medication), buildDoseLog(medication)],
    events: [buildEvent()],
    measurements: [buildMeasurement()],
    notes: [buildNote()],
  };
  for (const [collectionName, records] of Object.entries(recordsByCollection)) {
    await user.seedRecords(collectionName, childId, records);
  }
  await uploadDocument(user, childId, {
    content: buildFileContent('pdf'),
    thumbnailBase64: Buffer.from(buildFileContent('jpeg')).toString('base64'),
  });
  return recordsByCollection;
}

/** Adds the rows that are private to `user`, who needs AI consent and every right. */
export async function populatePrivateRows(user, childId) {
  const sendRequest = async (endpoint, body) =>
    requireSuccess(await user.sendRequest(endpoint, { params: { childId }, body }));

  const event = buildEvent();
  await user.seedRecords('events', childId, [event]);
  await sendRequest(endpoints.createBrief, { eventId: event.id });
  await sendRequest(endpoints.setReminderSetting, { isEnabled: true });
  await sendRequest(endpoints.sendChatMessage, { text: 'How was this week?' });
  await sendRequest(endpoints.reportAiOutput, {
    outputKind: 'chat',
    reason: 'other',
    content: 'Hi',
  });
}

/** Gives `owner` and their child a row in every table, and a file of every kind. */
export async function populateAccount({ runQueuedJobs }, owner, childId) {
  const sendRequest = async (endpoint, body) =>
    requireSuccess(await owner.sendRequest(endpoint, { params: { childId }, body }));

  await populateCollections(owner, childId);
  await populatePrivateRows(owner, childId);
  await uploadAvatar(owner, childId, buildFileContent('jpeg'));
  await sendRequest(endpoints.createAvatarUpload, { sizeBytes: 1000 });
  await sendRequest(endpoints.createMembership, {
    inviteEmail: 'invitee@example.com',
    rights: { notes: 'view' },
  });
  const interactingMedications = ['Sertraline', 'Ibuprofen'].map((name) =>
    buildMedication({ name }),
  );
  await owner.seedRecords('medications', childId, interactingMedications);
  await sendRequest(endpoints.checkChildInteractions);
  await registerPasskey(owner);
  await sendRequest(endpoints.startPasskeyRegistration);
  await sendRequest(endpoints.verifyPurchase, buildPurchaseBody(owner, 'core_yearly'));
  await runQueuedJobs();
}
