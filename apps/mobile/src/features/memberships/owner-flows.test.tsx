import { presetRights } from '@care/domain/memberships/presets';
import { acceptInvitation, listMemberships } from '@care/server/test/memberships';
import { screen } from '@testing-library/react-native';

import { pickDateOrTime, pressButton, pressControl, typeText } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

test('the owner invites with a preset, an adjusted right and an end date', async () => {
  const { server, owner, child } = await createTestContext();
  await renderApp(await createDevice(server, owner), '/memberships');

  await pressButton('Invite');
  await typeText('Their e-mail address', 'priya@example.com');
  await pressControl('radio', 'Therapist');
  await pressControl('radio', 'Vault: View');
  await pickDateOrTime('End date', '2099-06-30');
  await pressButton('Send invitation');

  expect(await screen.findByText('Custom access · Until Jun 30, 2099')).toBeVisible();
  expect(await listMemberships(owner, child.id)).toMatchObject([
    { inviteEmail: 'priya@example.com', rights: { ...presetRights.therapist, vault: 'view' } },
  ]);
});

test('an owner without a display name must enter one to invite', async () => {
  const { server, owner } = await createTestContext({ owner: { displayName: null } });
  await renderApp(await createDevice(server, owner), '/memberships');
  await pressButton('Invite');
  await typeText('Their e-mail address', 'sam@example.com');

  await pressButton('Send invitation');
  expect(await screen.findByText('Enter your name')).toBeVisible();
  await typeText('Your name', 'Dana');
  await pressButton('Send invitation');

  expect(await screen.findByText('Pending invitations')).toBeVisible();
  expect((await owner.getManifest()).account.displayName).toBe('Dana');
});

test('an invitation that cannot be sent keeps the input and says why', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  await renderApp(device, '/invitation-editor');
  await typeText('Their e-mail address', 'sam@example.com');

  device.setOnline(false);
  await pressButton('Send invitation');

  expect(await screen.findByText(/We couldn't connect/)).toBeVisible();
  expect(screen.getByDisplayValue('sam@example.com')).toBeVisible();
});

test('an open list shows that an invitation was accepted', async () => {
  const { server, owner, createMember } = await createTestContext();
  const invitee = await createMember({}, { status: 'pending', displayName: 'Rose' });
  await renderApp(await createDevice(server, owner), '/memberships');
  await screen.findByText('Pending invitations');

  await acceptInvitation(invitee, invitee.membershipId);

  expect(await screen.findByText('Rose')).toBeVisible();
});

test("a change of a member's rights appears in the activity log", async () => {
  const { server, owner, createMember } = await createTestContext();
  await createMember({ meds: 'view' }, { displayName: 'Rose' });
  await renderApp(await createDevice(server, owner), '/memberships');

  await pressButton(/Rose/);
  await pressButton('Change access');
  await pressControl('radio', 'Medications: Record doses');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton(/Activity log/);

  expect(await screen.findByText('You changed access for Rose')).toBeVisible();
  expect(screen.getByText('Medications: record doses · No end date')).toBeVisible();
});

test('the editor of an archived child offers no higher level', async () => {
  const { server, owner, createMember } = await createTestContext();
  const { membershipId } = await createMember({ notes: 'view' });
  await server.evaluate('executeSql', 'update children set archived = true');

  await renderApp(
    await createDevice(server, owner),
    `/membership-editor?membershipId=${membershipId}`,
  );

  expect(await screen.findByRole('radio', { name: 'Notes: No access' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Notes: Edit' })).not.toBeOnTheScreen();
});

test('the owner removes a member after confirming', async () => {
  const { server, owner, createMember } = await createTestContext();
  await createMember({ notes: 'view' }, { displayName: 'Rose' });
  await renderApp(await createDevice(server, owner), '/memberships');

  await pressButton(/Rose/);
  await pressButton('Remove from circle');
  await pressButton('Remove');

  expect(await screen.findByText("Only you can see Maya's record")).toBeVisible();
});
