import { buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

async function openTimeline(rights) {
  const context = await createTestContext({ now: '2027-02-20T23:00:00Z' });
  const { server, owner, child, createMember } = context;
  const medication = buildMedication();
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('medicationSchedules', child.id, [buildSchedule(medication)]);
  await owner.seedRecords('notes', child.id, [
    buildNote({ text: 'Tied her shoes', isMilestone: true }),
    buildNote({ text: 'Ate her lunch' }),
  ]);
  await renderApp(await createDevice(server, await createMember(rights)), '/timeline');
}

test('shows milestones and medication changes, and no other notes', async () => {
  await openTimeline({ notes: 'view', meds: 'view' });

  expect(await screen.findByText('Tied her shoes')).toBeVisible();
  expect(await screen.findByText('Started Biphentin, 10 mg')).toBeVisible();
  expect(screen.queryByText('Ate her lunch')).not.toBeOnTheScreen();
});

test('a member without meds:view sees no medication', async () => {
  await openTimeline({ notes: 'view' });

  expect(await screen.findByText('Tied her shoes')).toBeVisible();
  expect(screen.queryByText(/Biphentin/)).not.toBeOnTheScreen();
});
