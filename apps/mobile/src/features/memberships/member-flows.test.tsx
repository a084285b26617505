import { buildNote } from '@care/domain/test/build-note';
import { inviteMember, revokeMembership, updateMembership } from '@care/server/test/memberships';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeText, waitForTextRemoval } from '../../../test/interactions.ts';
import { dropRequests } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

const NOTE_TEXT = 'Tried a new swing';

/** Returns a member's device, which holds one note if `rights` permit it. */
async function createMemberDevice(rights, memberOptions) {
  const context = await createTestContext();
  await context.owner.seedRecords('notes', context.child.id, [buildNote({ text: NOTE_TEXT })]);
  const member = await context.createMember(rights, memberOptions);
  return { ...context, member, device: await createDevice(context.server, member) };
}

describe('an invitation', () => {
  test('is the first screen of a new user, who must enter a name to accept', async () => {
    const { member, device } = await createMemberDevice(
      { notes: 'view' },
      { status: 'pending', displayName: null },
    );
    await renderApp(device);

    await pressButton('Accept invitation for Maya');
    expect(await screen.findByText('Enter your name')).toBeVisible();
    await typeText('Your name', 'Rose');
    await pressButton('Accept invitation for Maya');

    expect(await screen.findByText(NOTE_TEXT)).toBeVisible();
    expect((await member.getManifest()).account.displayName).toBe('Rose');
  });

  test('that arrives during Child setup and is declined keeps what was typed', async () => {
    const { server, owner, child, createUser } = await createTestContext();
    const user = await createUser();
    await renderApp(await createDevice(server, user));
    await typeText("Child's name", 'Noor');

    await inviteMember(owner, child.id, { inviteEmail: user.email });
    await pressButton('Decline invitation for Maya');
    await pressButton('Yes, decline');

    expect(await screen.findByDisplayValue('Noor')).toBeVisible();
  });

  test('that is accepted from Home opens the shared child, not one of the same name', async () => {
    const { member, device } = await createMemberDevice({ notes: 'view' }, { status: 'pending' });
    await member.createChild({ name: 'Maya' });
    await device.runSync();
    await renderApp(device);

    await pressButton('View invitations');
    await pressButton('Accept invitation for Maya');

    expect(await screen.findByText('Shared by Dana')).toBeVisible();
  });
});

test('a grant brings the older records to an open device', async () => {
  const { owner, child, member, device } = await createMemberDevice({ calendar: 'view' });

  await updateMembership(owner, member.membershipId, { rights: { notes: 'view' } });

  await waitFor(async () => expect(await device.listRecords('notes', child.id)).toHaveLength(1));
});

test('a pending note reaches the record before its author leaves', async () => {
  const { owner, child, device } = await createMemberDevice({ notes: 'edit' });
  await renderApp(device, '/memberships');
  await pressButton('Leave this circle');
  const restoreNetwork = dropRequests(device, /^POST .*notes$/);
  await device.session.writeRecords(child.id, { notes: [buildNote({ text: 'Pending' })] });
  await device.runSync();
  restoreNetwork();

  await pressButton('Leave');
  await screen.findByText('Tell us about your child');

  const { body } = await owner.pullRecords('notes', child.id);
  expect(body.records).toMatchObject([{ text: NOTE_TEXT }, { text: 'Pending' }]);
});

describe('"Access removed"', () => {
  test("replaces the only child on an open device, and the device's copy is deleted", async () => {
    const { owner, child, member, device } = await createMemberDevice({ notes: 'view' });
    await renderApp(device);
    await screen.findByText(NOTE_TEXT);

    await revokeMembership(owner, member.membershipId);

    expect(await screen.findByText('Access removed')).toBeVisible();
    expect(await device.listRecords('notes', child.id)).toEqual([]);
  });

  test('stays on Home of another child until it is dismissed', async () => {
    const { owner, member, device } = await createMemberDevice({ notes: 'view' });
    await member.createChild({ name: 'Theo' });
    await revokeMembership(owner, member.membershipId);
    await device.runSync();
    await renderApp(device);
    expect(await screen.findByText('Access removed')).toBeVisible();

    await pressButton('Got it');

    await waitForTextRemoval('Access removed');
  });

  test('shows after the end date on a device that stays offline', async () => {
    const expiresAt = '2099-01-01T05:00:00.000Z';
    const { child, device } = await createMemberDevice({ notes: 'view' }, { expiresAt });
    device.setOnline(false);
    await device.runSync();

    device.services.deviceClock.setTime('2099-01-02T05:00:00.000Z');
    await device.launchApp();
    await renderApp(device);

    expect(await screen.findByText('Access removed')).toBeVisible();
    expect(await device.listRecords('notes', child.id)).toEqual([]);
  });

  test('does not show after leaving by choice', async () => {
    const { device } = await createMemberDevice({ notes: 'view' });
    await renderApp(device, '/memberships');

    await pressButton('Leave this circle');
    await pressButton('Leave');

    expect(await screen.findByText('Tell us about your child')).toBeVisible();
    expect(screen.queryByText('Access removed')).not.toBeOnTheScreen();
  });
});
