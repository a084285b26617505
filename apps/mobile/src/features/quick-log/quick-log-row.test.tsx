import { buildNote } from '@care/domain/test/build-note';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pickDateOrTime, pressButton, pressControl } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

async function openHome(notes = []) {
  const { server, owner, child } = await createTestContext({ now: '2027-02-01T08:05:00-05:00' });
  await owner.seedRecords('notes', child.id, notes);
  const device = await createDevice(server, owner);
  await renderApp(device);
  return { listNotes: () => device.listRecords('notes', child.id) };
}

test('Undo removes the note', async () => {
  const { listNotes } = await openHome();
  await pressButton('Log mood');
  await pressButton('Good');
  await screen.findByText('Mood was good.');

  await pressButton('Undo');

  await waitFor(async () => expect(await listNotes()).toEqual([]));
});

test("opening a sheet dismisses the previous note's Undo", async () => {
  await openHome();
  await pressButton('Log mood');
  await pressButton('Good');
  await screen.findByRole('button', { name: 'Undo' });

  await pressButton('Log food');

  await screen.findByText('Which meal?');
  await pressControl('radio', 'Snack');
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('a double tap saves one note', async () => {
  const { listNotes } = await openHome();
  await pressButton('Log mood');
  const button = await screen.findByRole('button', { name: 'Good' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  await screen.findByText('Mood was good.');
  expect(await listNotes()).toHaveLength(1);
});

test('bedtime and waking time give the hours of sleep', async () => {
  const { listNotes } = await openHome();
  await pressButton('Log sleep');
  await pressControl('radio', 'By bedtime');

  await pickDateOrTime('Bedtime', '21:15');
  await pickDateOrTime('Woke up at', '06:30');
  await pressButton('Save 9.25 hours');

  await screen.findByText('Slept from 9:15 p.m. to 6:30 a.m.');
  expect(await listNotes()).toMatchObject([
    { sleepHours: 9.25, occurredAt: '2027-02-01T11:30:00.000Z' },
  ]);
});

test("a behaviour takes the family's own antecedent, a duration and a response", async () => {
  const { listNotes } = await openHome([
    buildNote({ category: 'behaviour', antecedent: 'Hand dryer' }),
  ]);
  await pressButton('Log behaviour');

  for (const name of ['Shutdown', 'Hand dryer', '10 minutes', 'Headphones'])
    await pressControl('radio', name);
  await pressButton('Save');

  await screen.findByText('Shutdown, for about 10 minutes.');
  expect(await listNotes()).toContainEqual(
    expect.objectContaining({
      antecedent: 'Hand dryer',
      durationMinutes: 10,
      caregiverResponse: 'Headphones',
    }),
  );
});

test('a member with notes:view has no quick-log buttons', async () => {
  const { server, createMember } = await createTestContext();

  await renderApp(await createDevice(server, await createMember({ notes: 'view' })));

  await screen.findByText('Recent notes');
  expect(screen.queryByRole('button', { name: 'Log mood' })).not.toBeOnTheScreen();
});
