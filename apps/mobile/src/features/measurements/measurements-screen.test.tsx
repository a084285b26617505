import { buildMeasurement } from '@care/domain/test/build-measurement';
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

/** Opens the screen with one weight of 29.5 kg, as the owner or, given `rights`, as a member. */
async function openMeasurements(rights) {
  const context = await createTestContext({ now: '2027-02-21T02:00:00Z' });
  const { server, owner, child, createMember } = context;
  await owner.seedRecords('measurements', child.id, [buildMeasurement()]);
  const device = await createDevice(server, rights ? await createMember(rights) : owner);
  await renderApp(device, '/measurements');

  async function listServerRecords() {
    await device.runSync();
    return (await owner.pullRecords('measurements', child.id)).body.records;
  }
  return { listServerRecords };
}

test("a weight in pounds reaches the server in that unit, on the child's date", async () => {
  const { listServerRecords } = await openMeasurements();

  await pressButton('Add weight');
  await pressControl('radio', 'lb');
  await typeText('Weight in pounds', '66,5');
  await pressButton('Save');

  expect(await screen.findByText('66.5 lb')).toBeVisible();
  expect(await listServerRecords()).toMatchObject([
    { value: 29.5, unit: 'kg' },
    { value: 66.5, unit: 'lb', measuredDate: '2027-02-20' },
  ]);
});

test('a weight of 29500 kg is rejected, with the reason', async () => {
  await openMeasurements();

  await pressButton('Add weight');
  await typeText('Weight in kilograms', '29500');
  await pressButton('Save');

  expect(await screen.findByText('Enter a number from 0.3 to 250')).toBeVisible();
});

test('a blood pressure needs both numbers', async () => {
  await openMeasurements();

  await pressControl('radio', 'Blood pressure');
  await pressButton('Add blood pressure');
  await pressButton('Save');

  expect(await screen.findAllByText('Enter a number')).toHaveLength(2);
});

test('an edit replaces the measurement', async () => {
  const { listServerRecords } = await openMeasurements();

  await pressButton(/29\.5 kg/);
  await typeText('Weight in kilograms', '30');
  await pressButton('Save');

  await screen.findByText('30 kg');
  expect(await listServerRecords()).toMatchObject([{ value: 30, measuredDate: '2027-02-01' }]);
});

test('a deletion can be undone', async () => {
  await openMeasurements();
  await pressButton(/29\.5 kg/);
  await pressButton('Delete measurement');
  await screen.findByText('No weight recorded yet');

  await pressButton('Undo');

  expect(await screen.findByText('29.5 kg')).toBeVisible();
});

test('a member with notes:view can neither add nor edit', async () => {
  await openMeasurements({ notes: 'view' });

  expect(await screen.findByText('29.5 kg')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Add weight|29\.5 kg/ })).not.toBeOnTheScreen();
});
