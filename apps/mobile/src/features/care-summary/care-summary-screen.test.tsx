import { buildEvent } from '@care/domain/test/build-event';
import { buildDoseLog } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions.ts';
import { createMedicationContext } from '../../../test/medication-context.ts';
import { renderApp } from '../../../test/render-app.tsx';

/** Offline, with today's dose taken, a meal 45 hours ago and an event in 31 hours. */
async function openSummary() {
  const { device, owner, child } = await createMedicationContext({
    now: '2027-02-01T09:00:00-05:00',
    buildLogs: (medication) => [buildDoseLog(medication)],
  });
  await owner.seedRecords('notes', child.id, [
    buildNote({ category: 'food', text: 'Tried mango', occurredAt: '2027-01-30T17:00:00.000Z' }),
  ]);
  await owner.seedRecords('events', child.id, [buildEvent()]);
  await device.runSync();
  device.setOnline(false);
  await renderApp(device, '/care-summary');
  return device.services.printing;
}

test('shows who gave the last dose', async () => {
  await openSummary();

  expect(await screen.findByText('Given by Dana at 8:00 a.m.')).toBeVisible();
});

test('the PDF covers the chosen period', async () => {
  const { sharedPdfs } = await openSummary();

  await pressControl('radio', '48 hours');
  await pressButton('Share as PDF');

  expect(sharedPdfs[0].html).toMatch(/Biphentin 10 mg.*Speech therapy.*Tried mango/s);
});

test('the PDF omits an area that the user left out', async () => {
  const { sharedPdfs } = await openSummary();
  await pressControl('radio', '48 hours');

  await pressControl('checkbox', 'Notes');
  await pressButton('Share as PDF');

  expect(sharedPdfs[0].html).not.toContain('Tried mango');
});
