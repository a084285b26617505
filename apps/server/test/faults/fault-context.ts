import { ApiUser } from '@care/dev-server/api-user';
import { buildDoseLog, buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { addDays } from '@care/domain/time/dates';
import { startDevice } from '@care/mobile/test/faults/sync-device.ts';

import { startCluster } from './cluster.ts';
import { createDocumentContext } from '../document-context.ts';

/** Pushes a daily medication, and returns it. */
export async function addMedication(user, childId) {
  // Without reminders, so that a test's push messages do not depend on the time of day.
  const medication = buildMedication({ reminders: false });
  await user.seedRecords('medications', childId, [medication]);
  await user.seedRecords('medicationSchedules', childId, [buildSchedule(medication)]);
  return medication;
}

/**
 * Starts two server processes. The owner's device syncs with the first, and a member's with the
 * second. The test context's own server only prepares and inspects data, and runs no job.
 */
export async function createFaultContext() {
  const context = await createDocumentContext({ owner: { plan: 'pro', hasAiConsent: true } });
  const { owner, child } = context;
  const member = await context.createMember({ notes: 'edit', meds: 'edit' });
  const medication = await addMedication(owner, child.id);
  const cluster = await startCluster(context);
  const devices = [
    await startDevice(cluster.urls[0], await context.createAccount({ email: owner.email })),
    await startDevice(cluster.urls[1], await context.createAccount({ email: member.email })),
  ];
  const savedRecords = { notes: [], doseLogs: [] };

  /** Saves a note and a dose log on `device`, and waits for one sync, which can fail. */
  async function saveRecords(device) {
    const note = buildNote({ text: `Note ${savedRecords.notes.length}` });
    const scheduledDate = addDays(medication.startDate, savedRecords.doseLogs.length);
    const doseLog = buildDoseLog(medication, { scheduledDate });
    savedRecords.notes.push(note);
    savedRecords.doseLogs.push(doseLog);
    await device.session.writeRecords(child.id, { notes: [note], doseLogs: [doseLog] });
    await device.runSync();
  }

  return {
    ...context,
    member,
    medication,
    cluster,
    devices,
    savedRecords,
    saveRecords,
    saveRecordsOnEachDevice: () => Promise.all(devices.map(saveRecords)),
    /** The owner's API clients, one for each server process. */
    ownerClients: cluster.urls.map((url) => new ApiUser(url, owner.tokens)),
  };
}
