import { endpoints } from '@care/domain/api/endpoints';
import { buildNote } from '@care/domain/test/build-note';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

async function openSettings(options) {
  const context = await createTestContext(options);
  const device = await createDevice(context.server, context.owner);
  await renderApp(device, '/settings');
  const getAccount = async () =>
    (await context.owner.sendRequest(endpoints.listChildren)).body.account;
  return { ...context, device, getAccount };
}

test('turning AI features on grants consent only after Allow', async () => {
  const { device, getAccount } = await openSettings();

  await pressControl('switch', 'AI features');
  expect(device.services.network.requests).not.toContain('PUT /v1/account/ai-consent');
  await pressButton('Allow');

  await waitFor(() => expect(screen.getByRole('switch', { name: 'AI features' })).toBeChecked());
  expect((await getAccount()).aiConsentAt).not.toBeNull();
});

test('turning AI features off withdraws consent', async () => {
  const { getAccount } = await openSettings({ owner: { hasAiConsent: true } });

  await pressControl('switch', 'AI features');

  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'AI features' })).not.toBeChecked(),
  );
  expect((await getAccount()).aiConsentAt).toBeNull();
});

test('shows a changed display name', async () => {
  await openSettings();

  await pressButton(/Dana/);
  await typeText('Your name', 'Mum');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Mum/ })).toBeVisible();
});

test('signs out another device', async () => {
  const { owner } = await openSettings();

  await pressButton(/Signed-in devices/);
  await pressButton('Sign out Pixel 9');
  await pressButton('Sign out device');

  await waitFor(() => expect(screen.getAllByText('Pixel 9')).toHaveLength(1));
  expect((await owner.sendRequest(endpoints.listChildren)).statusCode).toBe(401);
});

test("signing out deletes the device's database", async () => {
  const { device } = await openSettings();

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  expect(await screen.findByText('Your date of birth')).toBeVisible();
  expect(device.services.databaseStorage.databasesByUserId.size).toBe(0);
});

test('signing out first names the pending writes, unsaved writes and uploads', async () => {
  const { device, child } = await openSettings();
  const { database, writeRecords } = device.session;
  const childId = child.id;
  device.setOnline(false);
  await writeRecords(childId, { notes: [buildNote(), buildNote()] });
  await database
    .insertInto('unsavedWrites')
    .values({
      childId,
      collection: 'notes',
      record: JSON.stringify(buildNote()),
      reason: 'SUPERSEDED',
    })
    .execute();
  await database
    .insertInto('documentUploads')
    .values({ childId, documentId: 'd1', title: 'IEP', kind: 'report' })
    .execute();

  await pressButton('Sign out');

  expect(
    await screen.findByText(
      /2 changes waiting to sync, 1 change not saved, 1 document not uploaded/,
    ),
  ).toBeVisible();
  expect(device.session).not.toBeNull();
});

test('signing out first names an edited brief that has not synced', async () => {
  const { device, child } = await openSettings();
  await device.session.database
    .insertInto('briefs')
    .values({
      childId: child.id,
      id: 'b1',
      rights: JSON.stringify(child.rights),
      record: '{}',
      editedContent: '{}',
      isRejected: 1,
    })
    .execute();

  await pressButton('Sign out');

  expect(await screen.findByText(/1 edited brief waiting to sync/)).toBeVisible();
});

test('an export is shared as a ZIP, whose temporary file is deleted on leaving', async () => {
  const { device } = await openSettings({ now: '2027-02-01T14:00:00Z' });
  const { files } = device.services;

  await pressButton(/Export your data/);
  await pressButton('Create export');
  await pressButton('Save or share');
  await pressButton('Back');

  expect(files.sharedFiles).toMatchObject([
    { fileName: 'Child Care Companion 2027-02-01.zip', mimeType: 'application/zip' },
  ]);
  await waitFor(() => expect(files.filesByUri.size).toBe(0));
});

test('an export that fails offline can be retried', async () => {
  const { device } = await openSettings();
  device.setOnline(false);
  await pressButton(/Export your data/);
  await pressButton('Create export');
  await screen.findByText(/We couldn't connect/);

  device.setOnline(true);
  await pressButton('Create export');

  expect(await screen.findByText('Your export is ready')).toBeVisible();
});

test('the privacy policy opens while signed out', async () => {
  const { server } = await createTestContext();

  await renderApp(await createDevice(server), '/legal/privacy');

  expect(await screen.findByText(/never sold or used for advertising/)).toBeVisible();
});
