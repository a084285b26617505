import { buildDoseLog, buildMedication } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { createFamily } from '@care/server/test/family';
import { expectConvergence, expectRecovery } from '@care/server/test/faults/expect-recovery';
import { createFaultContext } from '@care/server/test/faults/fault-context';
import { expect, test } from 'vitest';

import { launchAndKillApp } from './launch-and-kill-app.ts';
import { startDevice } from './sync-device.ts';
import { saveCredential } from '../../src/session/credential-storage.ts';

/**
 * Returns a new family's closed app. Its next sync refreshes the tokens, pushes a medication, its
 * dose log and an edit, and pulls another device's note.
 */
async function createClosedApp(context, apiUrl) {
  const { owner, child } = await createFamily(context);
  const note = buildNote({ text: 'Original' });
  await owner.seedRecords('notes', child.id, [note]);
  const device = await startDevice(apiUrl, owner.tokens);
  const { network, secureStorage } = device.services;

  const medication = buildMedication();
  const pendingRecords = {
    notes: [{ ...note, text: 'Edited' }],
    medications: [medication],
    doseLogs: [buildDoseLog(medication)],
  };
  network.setConnected(false);
  await device.session.writeRecords(child.id, pendingRecords);
  await device.session.stop();
  network.setConnected(true);

  const remoteNote = buildNote({ text: 'From another device' });
  await owner.seedRecords('notes', child.id, [remoteNote]);
  await saveCredential(secureStorage, 'tokens', { ...owner.tokens, accessToken: 'expired' });
  const savedRecords = { ...pendingRecords, notes: [...pendingRecords.notes, remoteNote] };
  return { child, device, savedRecords };
}

test('an app that is killed between any two steps of a sync converges after its next launch', async ({
  annotate,
}) => {
  const context = await createFaultContext();
  const { databaseUrl, cluster } = context;

  let stepCount = 0;
  for (let wasKilled = true; wasKilled; stepCount += 1) {
    const apiUrl = cluster.urls[stepCount % cluster.urls.length];
    const { child, device, savedRecords } = await createClosedApp(context, apiUrl);

    wasKilled = await launchAndKillApp(device, stepCount);
    await device.launchApp();

    await expect(
      expectConvergence({ databaseUrl, child, devices: [device], savedRecords }),
      `stepCount=${stepCount}`,
    ).resolves.toBeUndefined();
  }

  await annotate(`stepCount=${stepCount}`);
  // A launch without a sync has under 10 steps.
  expect(stepCount).toBeGreaterThan(50);
  await expectRecovery(context);
});
