import { buildNote } from '@care/domain/test/build-note';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../test/interactions.ts';
import { dropRequests, dropResponses } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

test('account deletion names the members who lose access', async () => {
  const { server, owner, createMember } = await createTestContext();
  await createMember({ notes: 'view' }, { displayName: 'Sam' });
  await createMember({ notes: 'view' }, { email: 'rose@example.com', status: 'pending' });

  await renderApp(await createDevice(server, owner), '/delete-account');

  expect(await screen.findByText('Sam, rose@example.com (invited)')).toBeVisible();
});

test.each([
  ['offers the export', 'Export your data'],
  ['warns of the subscription', /does not cancel a subscription/],
])('account deletion first %s', async (_description, expectedText) => {
  const { server, owner } = await createTestContext({ owner: { plan: 'core' } });

  await renderApp(await createDevice(server, owner), '/delete-account');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('an account deletion that fails offline keeps the user signed in', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  await renderApp(device, '/delete-account');
  await screen.findByText(/Nobody else/);
  device.setOnline(false);

  await pressButton('Continue to delete');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete for good');

  expect(await screen.findByText(/We couldn't connect/)).toBeVisible();
  expect(device.session).not.toBeNull();
});

test("the device's database is deleted even if the deletion's response is lost", async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  const { databaseStorage } = device.services;
  const { syncEngine } = device.session;
  dropResponses(device, /^DELETE \/v1\/account$/);
  await expect(device.sessionManager.deleteAccount()).rejects.toThrow('UNREACHABLE');

  await syncEngine.requestSync();

  await waitFor(() => expect(databaseStorage.databasesByUserId.size).toBe(0));
});

test("a pending note reaches another family's record before the account is deleted", async () => {
  const { server, owner, child, createMember } = await createTestContext();
  const device = await createDevice(server, await createMember({ notes: 'edit' }));
  await renderApp(device, '/delete-account');
  await pressButton('Continue to delete');
  await typeText('Type DELETE to confirm', 'DELETE');
  const restoreNetwork = dropRequests(device);
  await act(async () => {
    await device.session.writeRecords(child.id, { notes: [buildNote()] });
    await device.session.syncEngine.requestSync();
  });
  restoreNetwork();

  await pressButton('Delete for good');
  await screen.findByText('Your account was deleted');

  expect((await owner.pullRecords('notes', child.id)).body.records).toHaveLength(1);
});

test("an account is not deleted while a note cannot reach another family's record", async () => {
  const { server, child, createMember } = await createTestContext();
  const member = await createMember({ notes: 'edit' });
  const device = await createDevice(server, member);
  dropRequests(device, /^POST .*notes$/);
  await device.session.writeRecords(child.id, { notes: [buildNote()] });
  await renderApp(device, '/delete-account');

  await pressButton('Continue to delete');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete for good');

  expect(await screen.findByText(/We couldn't connect/)).toBeVisible();
  expect((await member.getManifest()).children).toHaveLength(1);
});

test('deleting the only child returns to Child setup', async () => {
  const { server, owner } = await createTestContext();
  await renderApp(await createDevice(server, owner), '/more');
  await pressButton(/Child profile/);
  await pressButton(/^Delete/);

  await pressButton('Continue to delete');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete for good');

  await waitFor(() => expect(screen).toHavePathname('/get-started'));
});

test("a member cannot open a child's deletion", async () => {
  const { server, child, createMember } = await createTestContext();
  const device = await createDevice(server, await createMember({ profile: 'view' }));

  await renderApp(device, `/delete-child?childId=${child.id}`);

  expect(await screen.findByText("You don't have access")).toBeVisible();
});
