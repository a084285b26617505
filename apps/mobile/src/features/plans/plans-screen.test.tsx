import { MINUTE_MS } from '@care/domain/time/durations';
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

const CORE_MONTHLY_BUTTON = 'Core: Subscribe for $7.99 a month';

async function createPlansContext(options) {
  const context = await createTestContext(options);
  const device = await createDevice(context.server, context.owner);
  return { ...context, device, purchases: device.services.purchases };
}

async function purchaseDuringOutage({ server, device }) {
  await server.evaluate('billingProvider.setReachable', false);
  await renderApp(device, '/plans');
  await pressButton(CORE_MONTHLY_BUTTON);
}

test('a purchase changes the plan', async () => {
  const { device } = await createPlansContext();
  await renderApp(device, '/plans');

  await pressButton(CORE_MONTHLY_BUTTON);
  await pressButton('Done');

  expect(await screen.findByText('Your plan: Core')).toBeVisible();
  expect(await screen.findByText('0 of 300 assistant requests')).toBeVisible();
});

test('a verified purchase is finished', async () => {
  const { device, purchases } = await createPlansContext();
  await renderApp(device, '/plans');

  await pressButton(CORE_MONTHLY_BUTTON);
  await pressButton('Done');

  expect(purchases.unfinishedPurchases).toEqual([]);
});

test('a purchase that cannot be verified stays unfinished', async () => {
  const context = await createPlansContext();

  await purchaseDuringOutage(context);

  expect(await screen.findByText(/You don't need to pay again/)).toBeVisible();
  expect(context.purchases.unfinishedPurchases).toHaveLength(1);
});

test('an unfinished purchase is submitted after a later sync', async () => {
  const { server, device } = await createPlansContext();
  await purchaseDuringOutage({ server, device });
  await pressButton('Done');

  await server.evaluate('billingProvider.setReachable', true);
  device.services.deviceClock.advanceTime(5 * MINUTE_MS);
  await device.runSync();
  await device.runSync();

  expect(await screen.findByText('Your plan: Core')).toBeVisible();
});

test('a pending payment says that the plan starts later', async () => {
  const { device, purchases } = await createPlansContext();
  purchases.nextStatus = 'pending';
  await renderApp(device, '/plans');

  await pressButton(CORE_MONTHLY_BUTTON);

  expect(await screen.findByText('Waiting for the payment')).toBeVisible();
});

test("restoring another account's subscription says so", async () => {
  const { device, purchases, createUser } = await createPlansContext();
  await purchases.purchaseProduct('pro_yearly', (await createUser()).userId);
  await renderApp(device, '/plans');

  await pressButton('Restore purchases');

  expect(await screen.findByText('This subscription is on another account')).toBeVisible();
});

test('a subscriber of the other store is offered no product', async () => {
  const { device, purchases, owner } = await createPlansContext();
  await purchases.purchaseProduct('core_monthly', owner.userId);
  await renderApp(device, '/plans');
  await pressButton('Restore purchases');
  await screen.findByText("You're on Core");

  purchases.store = 'googlePlay';
  await renderApp(device, '/plans');

  expect(await screen.findByText(/You subscribed through the App Store/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

test('a user who has Core without a subscription is offered only Pro', async () => {
  const { device } = await createPlansContext({ owner: { plan: 'core' } });

  await renderApp(device, '/plans');

  expect(await screen.findAllByRole('button', { name: /^Pro: Subscribe/ })).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /^Core: Subscribe/ })).toBeNull();
});

test('the plan and its limits show offline', async () => {
  const { device } = await createPlansContext();
  device.setOnline(false);

  await renderApp(device, '/plans');

  expect(await screen.findByText('Your plan: Free')).toBeVisible();
  expect(screen.getByText('30 assistant requests a month')).toBeVisible();
  expect(screen.getByText('Usage and purchases need a connection.')).toBeVisible();
});

test("a member is told that a shared child follows its owner's plan", async () => {
  const { server, createMember } = await createTestContext();
  const device = await createDevice(server, await createMember({ notes: 'view' }));

  await renderApp(device, '/plans?limit=storage');

  expect(await screen.findByText(/Maya's record is on Free/)).toBeVisible();
  expect(screen.queryByText('Choose a plan below for more.')).toBeNull();
});

test('after a downgrade, the owner chooses the active child from Home', async () => {
  const { server, owner } = await createTestContext({ owner: { plan: 'core' } });
  await owner.createChild({ name: 'Theo' });
  await server.evaluate('executeSql', "update users set plan_expires_at = '2020-01-01'");
  await server.evaluate('runJob', 'reconcilePlans');
  await renderApp(await createDevice(server, owner));
  await pressButton('Maya. Switch child');
  await pressButton(/Theo/);

  await pressButton('See your options');
  await pressButton('Choose who stays active');
  await pressControl('checkbox', 'Theo');
  await pressButton('Save');

  expect(await screen.findByText('Read-only: Maya')).toBeVisible();
});
