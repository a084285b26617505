import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from './interactions.ts';
import { createMedicationContext } from './medication-context.ts';
import { renderApp } from './render-app.tsx';

/** Opens Home in airplane mode, and taps each of `controlNames` once. Nothing is typed. */
async function tapFromHome(controlNames) {
  const context = await createMedicationContext({ now: '2027-02-01T08:05:00-05:00' });
  context.device.setOnline(false);
  await renderApp(context.device);
  for (const name of controlNames) await pressControl(/^(button|radio)$/, name);
  return context;
}

test.each([
  {
    task: 'recording a dose',
    maximumTapCount: 1,
    controlNames: ['Taken: Biphentin, 8:00 a.m.'],
    collectionName: 'doseLogs',
    expectedRecord: { status: 'taken', scheduledTime: '08:00' },
  },
  {
    task: 'logging a mood',
    maximumTapCount: 2,
    controlNames: ['Log mood', 'Good'],
    collectionName: 'notes',
    expectedRecord: { category: 'mood', moodScore: 4 },
  },
  {
    task: 'logging sleep by hours',
    maximumTapCount: 3,
    controlNames: ['Log sleep', '9.5 hours'],
    collectionName: 'notes',
    expectedRecord: { category: 'sleep', sleepHours: 9.5, occurredDate: '2027-02-01' },
  },
  {
    task: 'logging a meal',
    maximumTapCount: 3,
    controlNames: ['Log food', 'Snack', 'Ate well'],
    collectionName: 'notes',
    expectedRecord: { category: 'food', text: 'Snack: ate well.' },
  },
  {
    task: 'logging a behaviour and antecedent',
    maximumTapCount: 4,
    controlNames: ['Log behaviour', 'Meltdown', 'Noise', 'Save'],
    collectionName: 'notes',
    expectedRecord: { category: 'behaviour', text: 'Meltdown.', antecedent: 'Noise' },
  },
])(
  '$task stays within a tap count of $maximumTapCount',
  async ({ maximumTapCount, controlNames, collectionName, expectedRecord }) => {
    const { device, child } = await tapFromHome(controlNames);

    await waitFor(async () => {
      expect(await device.listRecords(collectionName, child.id)).toMatchObject([expectedRecord]);
    });
    expect(controlNames.length).toBeLessThanOrEqual(maximumTapCount);
  },
);

test('opening the emergency card takes 1 tap', async () => {
  await tapFromHome(['Get help']);

  expect(await screen.findByText('Biphentin 10 mg · Every day at 8:00 a.m.')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Emergency card' })).toBeVisible();
});
