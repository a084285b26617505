import { endpoints } from '@care/domain/api/endpoints';
import { buildDoseLog } from '@care/domain/test/build-medication';
import { HOUR_MS } from '@care/domain/time/durations';
import { PDF_CONTENT } from '@care/server/test/document-context';
import { createBackup, restoreBackup } from '@care/server/test/faults/backups';
import { expectConvergence, expectRecovery } from '@care/server/test/faults/expect-recovery';
import { addMedication, createFaultContext } from '@care/server/test/faults/fault-context';
import { expect, test } from 'vitest';

async function saveAndSyncRecords(context) {
  await context.saveRecordsOnEachDevice();
  await expectConvergence(context);
}

async function rotateRefreshTokens({ cluster, devices }) {
  await cluster.advanceTime(HOUR_MS);
  for (const device of devices) await device.syncUntilSuccess();
}

/** Expires the access tokens, waits until each app has ended its session, and signs it in. */
async function signInAfterRefusedRefresh({ cluster, devices, owner, member, createAccount }) {
  await cluster.advanceTime(HOUR_MS);
  for (const [index, { email }] of [owner, member].entries()) {
    const device = devices[index];
    await device.session?.syncEngine.requestSync();
    await expect
      .poll(() => device.sessionManager.state.getState())
      .toMatchObject({ status: 'ready', session: null });
    await device.signIn(await createAccount({ email }));
  }
}

test("each device pushes back its user's writes that the backup lacks", async () => {
  const context = await createFaultContext();
  await saveAndSyncRecords(context);
  const backup = await createBackup(context);
  const [note] = context.savedRecords.notes;
  note.text = "The member's edit of the owner's note";
  await context.devices[1].session.writeRecords(context.child.id, { notes: [note] });
  await saveAndSyncRecords(context);

  const restoredContext = await restoreBackup(context, backup);

  await expectRecovery(restoredContext);
});

test('a device whose refresh token rotated after the backup pushes its writes after a new sign-in', async () => {
  const context = await createFaultContext();
  const backup = await createBackup(context);
  await rotateRefreshTokens(context);
  await saveAndSyncRecords(context);

  const restoredContext = await restoreBackup(context, backup, { downtimeMs: HOUR_MS });
  await signInAfterRefusedRefresh(restoredContext);

  await expectRecovery(restoredContext);
});

test('a device that sees the new syncEpoch before its rotated token is refused loses no write', async () => {
  const context = await createFaultContext();
  const backup = await createBackup(context);
  await rotateRefreshTokens(context);
  await saveAndSyncRecords(context);
  const restoredContext = await restoreBackup(context, backup);
  for (const device of context.devices) await device.syncUntilSuccess();

  await signInAfterRefusedRefresh(restoredContext);

  await expectRecovery(restoredContext);
});

test("a dose log is restored even if its medication's author syncs later", async () => {
  const context = await createFaultContext();
  const { owner, child, savedRecords } = context;
  const [ownerDevice, memberDevice] = context.devices;
  const backup = await createBackup(context);
  const medication = await addMedication(owner, child.id);
  savedRecords.medications = [context.medication, medication];
  savedRecords.doseLogs = [buildDoseLog(medication)];
  await memberDevice.session.writeRecords(child.id, { doseLogs: savedRecords.doseLogs });
  await expectConvergence(context);
  ownerDevice.setOnline(false);
  const restoredContext = await restoreBackup(context, backup);

  await memberDevice.syncUntilSuccess();
  ownerDevice.setOnline(true);

  await expectRecovery(restoredContext);
});

test('a device registers again a push token that the backup lacks', async () => {
  const context = await createFaultContext();
  const [device] = context.devices;
  const backup = await createBackup(context);
  device.services.notifications.pushToken = 'later';
  await device.syncUntilSuccess();
  const { executeSql } = await restoreBackup(context, backup);

  await device.syncUntilSuccess();

  expect(await executeSql("select from devices where push_token = 'later'")).toHaveLength(1);
});

test('a note that the backup holds is not listed as "Not saved" for an author who can now only view', async () => {
  const context = await createFaultContext();
  await saveAndSyncRecords(context);
  await context.executeSql('update memberships set rights = rights || $1', [{ notes: 'view' }]);
  const backup = await createBackup(context);

  const restoredContext = await restoreBackup(context, backup);

  await expectConvergence(restoredContext);
});

test('a document in the backup can be downloaded after the restore', async () => {
  const context = await createFaultContext();
  const [client] = context.ownerClients;
  const params = await context.addDocument();

  await restoreBackup(context, await createBackup(context));

  const { body } = await client.sendRequest(endpoints.createDocumentUrl, { params });
  const response = await fetch(client.serverUrl + body.downloadUrl);
  expect(await response.bytes()).toEqual(new Uint8Array(PDF_CONTENT));
});
