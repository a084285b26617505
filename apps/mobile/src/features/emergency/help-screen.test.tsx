import { endpoints } from '@care/domain/api/endpoints';
import { EMPTY_EMERGENCY_CARD } from '@care/domain/emergency/emergency-card';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../../../test/interactions.ts';
import { createMedicationContext } from '../../../test/medication-context.ts';
import { blockRegion, dropRequests } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';
import { loadDraft } from '../../session/drafts.ts';

function saveAllergies(owner, child, allergies) {
  return owner.sendRequest(endpoints.updateEmergencyCard, {
    params: { childId: child.id },
    body: { ...EMPTY_EMERGENCY_CARD, allergies },
  });
}

async function enterContact(phoneNumber) {
  const { server, owner, child } = await createTestContext();
  const device = await createDevice(server, owner);
  await renderApp(device, '/help');
  await pressButton('Fill in the card');
  await pressButton('Add a contact');
  await typeText('Name', 'Dr. Osei');
  await typeText('Phone number', phoneNumber);
  return { device, child };
}

test('every emergency number dials while signed out', async () => {
  const { server } = await createTestContext();
  const device = await createDevice(server);
  await renderApp(device, '/emergency-numbers');

  for (const name of [/Call 911/, /Call 1-844-764-7669/, /Call 988/, 'Text 988', /Call 811/])
    await pressButton(name);

  expect(device.services.linkOpener.openedUrls).toEqual([
    'tel:911',
    'tel:18447647669',
    'tel:988',
    'sms:988',
    'tel:811',
  ]);
});

test('a user without a child gets the numbers', async () => {
  const { server, createUser } = await createTestContext();

  await renderApp(await createDevice(server, await createUser()), '/help');

  expect(await screen.findByRole('button', { name: /Call 911/ })).toBeVisible();
});

test('children with the same name are told apart by their owner', async () => {
  const { server, createMember } = await createTestContext();
  const member = await createMember({ profile: 'view' });
  await member.createChild({ name: 'Maya' });

  await renderApp(await createDevice(server, member), '/help');

  expect(await screen.findByRole('radio', { name: 'Maya · Shared by Dana' })).toBeVisible();
});

test('a member without profile:view gets no card', async () => {
  const { server, createMember } = await createTestContext();

  await renderApp(await createDevice(server, await createMember({ meds: 'view' })), '/help');

  await screen.findByRole('button', { name: /Call 911/ });
  expect(screen.queryByText('Emergency card')).not.toBeOnTheScreen();
});

test('a member with profile:view prints the card in airplane mode', async () => {
  const { server, owner, child, createMember } = await createTestContext();
  await saveAllergies(owner, child, 'Penicillin');
  const device = await createDevice(server, await createMember({ profile: 'view' }));
  device.setOnline(false);
  await device.launchApp();
  await renderApp(device, '/help');

  await pressButton('Print');

  expect(device.services.printing.printedPages).toEqual([expect.stringContaining('Penicillin')]);
});

test('a member with profile:view cannot edit the card', async () => {
  const { server, createMember } = await createTestContext();
  await renderApp(await createDevice(server, await createMember({ profile: 'view' })), '/help');

  await screen.findByRole('button', { name: 'Print' });

  expect(screen.queryByRole('button', { name: /the card$/ })).not.toBeOnTheScreen();
});

test('the card opens from the VPN screen', async () => {
  const { server, owner, child } = await createTestContext();
  await saveAllergies(owner, child, 'Penicillin');
  const device = await createDevice(server, owner);
  blockRegion(device, 'vpn');
  await device.runSync();
  await renderApp(device);
  await screen.findByText('Turn off your VPN to continue');

  await pressButton('Get help');

  expect(await screen.findByText('Penicillin')).toBeVisible();
});

test('after an interrupted first sync, the card says that medications may be missing', async () => {
  const { server, owner } = await createMedicationContext({});
  const device = await createDevice(server);
  dropRequests(device, /\/medications/);
  await device.signIn(owner);

  await renderApp(device, '/help');

  expect(await screen.findByText(/medications may be missing/)).toBeVisible();
});

test("a sibling's card is one more tap", async () => {
  const { server, owner } = await createTestContext({ owner: { plan: 'core' } });
  await saveAllergies(owner, await owner.createChild({ name: 'Theo' }), 'Peanuts');
  await renderApp(await createDevice(server, owner), '/help');

  await pressControl('radio', 'Theo');

  expect(await screen.findByText('Peanuts')).toBeVisible();
});

test('a saved contact dials with its extension', async () => {
  const { device } = await enterContact('(416) 555-0110 ext. 204');

  await pressButton('Save');
  await pressButton(/Call Dr. Osei/);

  expect(device.services.linkOpener.openedUrls).toEqual(['tel:4165550110,204']);
});

test('an incomplete phone number shows its error', async () => {
  await enterContact('555-0110');

  await pressButton('Save');

  expect(await screen.findByText(/^Enter one number with its area code/)).toBeVisible();
});

test('an unsaved card survives a restart', async () => {
  const { device, child } = await enterContact('416-555');
  await waitFor(async () => {
    const draft = await loadDraft(device.session.database, {
      childId: child.id,
      key: 'emergencyCard',
    });
    expect(draft.contacts[0].phoneNumber).toBe('416-555');
  });

  await device.launchApp();
  await renderApp(device, `/emergency-card-editor?childId=${child.id}`);

  expect(await screen.findByDisplayValue('416-555')).toBeVisible();
});
