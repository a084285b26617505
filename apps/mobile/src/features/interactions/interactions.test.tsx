import { buildMedication } from '@care/domain/test/build-medication';
import { screen } from '@testing-library/react-native';

import { submitMedication } from '../../../test/forms.ts';
import { pressButton, typeText } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

const NOW = '2027-02-10T17:00:00.000Z';

/** Maya takes Sertraline. */
async function createContextWithDevice() {
  const context = await createTestContext({ now: NOW });
  const sertraline = buildMedication({ name: 'Sertraline' });
  await context.owner.seedRecords('medications', context.child.id, [sertraline]);
  return { ...context, sertraline, device: await createDevice(context.server, context.owner) };
}

async function addMedication(device, name) {
  await renderApp(device, '/medications');
  await submitMedication(name);
}

describe('saving a medication', () => {
  test('an unknown name is reported as unchecked, not as nothing found', async () => {
    const { device } = await createContextWithDevice();

    await addMedication(device, 'Mystery syrup');

    expect(await screen.findByText(/We don't recognize this name/)).toBeVisible();
    expect(screen.queryByText('Nothing found in our list')).not.toBeOnTheScreen();
  });

  test('offline, it is saved and marked as not checked', async () => {
    const { device } = await createContextWithDevice();
    device.setOnline(false);

    await addMedication(device, 'Ibuprofen');
    await screen.findByText('Interaction check unavailable');
    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: /Ibuprofen.*Interactions not checked yet/ }),
    ).toBeVisible();
  });

  test('a check that could not run is retried when the app next opens', async () => {
    const { server, device, sertraline } = await createContextWithDevice();
    await server.evaluate('interactionChecker.setAvailable', false);
    await addMedication(device, 'Ibuprofen');
    await screen.findByText('Interaction check unavailable');
    await pressButton('Done');

    await server.evaluate('interactionChecker.setAvailable', true);
    await device.launchApp();
    await renderApp(device, `/medication?medicationId=${sertraline.id}`);

    expect(await screen.findByText('Sertraline with Ibuprofen')).toBeVisible();
  });
});

test('a flag follows a rename made on another device', async () => {
  const { owner, child, device, sertraline } = await createContextWithDevice();
  const ibuprofen = buildMedication({ name: 'Ibuprofen' });
  await owner.seedRecords('medications', child.id, [ibuprofen]);
  await renderApp(device, `/medication?medicationId=${sertraline.id}`);
  await screen.findByText('Sertraline with Ibuprofen');

  await owner.seedRecords('medications', child.id, [
    { ...ibuprofen, name: 'Tylenol', updatedAt: NOW },
  ]);

  expect(await screen.findByText('Nothing found in our list')).toBeVisible();
});

describe('Check another medicine', () => {
  test('shows a flag without saving the name', async () => {
    const { child, device } = await createContextWithDevice();
    await renderApp(device, '/interaction-check');

    await typeText('Name', 'Ibu');
    await pressButton('Use the name Ibuprofen');
    await pressButton('Check');

    expect(await screen.findByText('Ibuprofen with Sertraline')).toBeVisible();
    expect(await device.listRecords('medications', child.id)).toHaveLength(1);
  });

  test('hides a result once the name changes', async () => {
    const { device } = await createContextWithDevice();
    await renderApp(device, '/interaction-check');
    await typeText('Name', 'Tylenol');
    await pressButton('Check');
    await screen.findByText('Nothing found in our list');

    await typeText('Name', 'Tylenol Cold');

    expect(screen.queryByText('Nothing found in our list')).not.toBeOnTheScreen();
  });

  test('applies a correction only when it is pressed', async () => {
    const { device } = await createContextWithDevice();
    await renderApp(device, '/interaction-check');

    await typeText('Name', 'Ibuprofin');
    await screen.findByText('Did you mean Ibuprofen?');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ibuprofin');

    await pressButton('Did you mean Ibuprofen?');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ibuprofen');
  });
});
