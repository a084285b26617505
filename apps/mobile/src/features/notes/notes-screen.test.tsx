import { buildNote } from '@care/domain/test/build-note';
import { screen, waitFor } from '@testing-library/react-native';

import {
  pickDateOrTime,
  pressButton,
  pressControl,
  typeText,
  waitForTextRemoval,
} from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

/** Opens Notes on Monday 8 February. */
async function openNotes(notes = []) {
  const { server, owner, child } = await createTestContext({ now: '2027-02-08T15:00:00Z' });
  await owner.seedRecords('notes', child.id, notes);
  const device = await createDevice(server, owner);
  await renderApp(device, '/notes');
  return {
    device,
    listNotes: () => device.listRecords('notes', child.id),
    async changeNoteElsewhere(changes) {
      const updatedAt = '2027-02-08T14:00:00.000Z';
      await owner.seedRecords('notes', child.id, [{ ...notes[0], ...changes, updatedAt }]);
      await device.runSync();
    },
  };
}

test('the category filter hides other categories', async () => {
  await openNotes([
    buildNote({ category: 'food', text: 'Ate peas' }),
    buildNote({ text: 'Waved' }),
  ]);
  await screen.findByText('Waved');

  await pressControl('radio', 'Food');

  await waitForTextRemoval('Waved');
  expect(screen.getByText('Ate peas')).toBeVisible();
});

test("a late-evening note is listed and filtered on the child's date", async () => {
  await openNotes([
    buildNote({ occurredAt: '2027-02-02T02:30:00.000Z' }),
    buildNote({ occurredAt: '2027-02-02T15:00:00.000Z', text: 'Next day' }),
  ]);
  await screen.findByText('Next day');

  await pressButton('Any date');
  await pickDateOrTime('To', '2027-02-01');
  await pressButton('Show notes');

  await waitForTextRemoval('Next day');
  expect(screen.getByText('Mon, Feb 1, 9:30 p.m. · Dana')).toBeVisible();
});

test('"Save and add another" keeps the date', async () => {
  const { listNotes } = await openNotes();
  await pressButton('Add note');
  await pickDateOrTime('Date', '2027-02-06');
  await typeText('What happened?', 'First');
  await pressButton('Save and add another');
  await screen.findByText('Note saved');

  await typeText('What happened?', 'Second');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await listNotes()).toMatchObject([
      { occurredDate: '2027-02-06' },
      { occurredDate: '2027-02-06' },
    ]),
  );
});

test('sleep hours accept a decimal comma', async () => {
  await openNotes();
  await pressButton('Add note');
  await pressControl('radio', 'Sleep');
  await typeText('What happened?', 'Slept through');

  await typeText('Hours of sleep', '9,5');
  await pressButton('Save');

  expect(await screen.findByText('Sleep · 9.5 hours')).toBeVisible();
});

test('a note without text shows an error beside the field', async () => {
  await openNotes();
  await pressButton('Add note');

  await pressButton('Save');

  expect(await screen.findByText('Write what happened')).toBeVisible();
});

test('Undo restores a deleted note', async () => {
  const { listNotes } = await openNotes([buildNote({ text: 'Waved' })]);
  await pressButton(/Waved/);
  await pressButton('Delete note');
  await waitFor(async () => expect(await listNotes()).toEqual([]));

  await pressButton('Undo');

  await waitFor(async () => expect(await listNotes()).toMatchObject([{ text: 'Waved' }]));
});

test('closing an edited note asks before discarding it', async () => {
  await openNotes();
  await pressButton('Add note');
  await typeText('What happened?', 'Half a thought');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
});

test('an unsaved note survives a restart', async () => {
  const { device } = await openNotes();
  await pressButton('Add note');
  await typeText('What happened?', 'Half a thought');

  await device.launchApp();
  await renderApp(device, '/note-editor');

  expect(await screen.findByDisplayValue('Half a thought')).toBeVisible();
});

test('saving keeps a change that synced while the editor was open', async () => {
  const { listNotes, changeNoteElsewhere } = await openNotes([buildNote({ text: 'Waved' })]);
  await pressButton(/Waved/);
  await typeText('What happened?', 'Waved twice');
  await changeNoteElsewhere({ tags: ['school'] });

  await pressButton('Save');

  await waitFor(async () =>
    expect(await listNotes()).toMatchObject([{ text: 'Waved twice', tags: ['school'] }]),
  );
});

test('the text that an older draft overwrites can be saved as a new note', async () => {
  const { device, listNotes, changeNoteElsewhere } = await openNotes([
    buildNote({ text: 'Waved' }),
  ]);
  await pressButton(/Waved/);
  await typeText('What happened?', 'Waved twice');
  await changeNoteElsewhere({ text: 'Waved and smiled' });
  await renderApp(device, '/notes');
  await pressButton(/Waved and smiled/);
  await screen.findByDisplayValue('Waved twice');

  await pressButton('Save');
  await pressButton('Review');
  await pressButton('Save as a new note');

  await screen.findByText('Nothing left to review');
  const texts = (await listNotes()).map(({ text }) => text);
  expect(texts.sort()).toEqual(['Waved and smiled', 'Waved twice']);
});

test('the draft of a note that was deleted elsewhere opens as a new note', async () => {
  const { device, changeNoteElsewhere } = await openNotes([buildNote({ text: 'Waved' })]);
  await pressButton(/Waved/);
  await typeText('What happened?', 'Waved twice');
  await changeNoteElsewhere({ deletedAt: '2027-02-08T14:00:00.000Z' });

  await renderApp(device, '/note-editor');

  expect(await screen.findByDisplayValue('Waved twice')).toBeVisible();
});

test('a note that another member edited names both users', async () => {
  const { server, owner, child, createMember } = await createTestContext();
  const note = buildNote();
  await owner.seedRecords('notes', child.id, [note]);
  const device = await createDevice(server, await createMember({ notes: 'edit' }));
  await device.session.writeRecords(child.id, { notes: [{ ...note, text: 'Waved twice' }] });

  await renderApp(device, '/notes');

  expect(await screen.findByText(/Dana, edited by Sam/)).toBeVisible();
});
