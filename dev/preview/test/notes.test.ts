import { test } from 'vitest';

import { addChild } from './flows.ts';
import { openPreview } from './preview-page.ts';

test('a new user adds a child and a first note', async () => {
  const preview = await openPreview();
  await preview.captureScreen('welcome', 'One shared record');
  await preview.signIn('new-parent@example.com');
  await preview.captureScreen('child-setup', 'Tell us about your child');

  await addChild(preview, 'Noor');
  await preview.captureScreen('home-empty', 'Add your first note');

  await preview.pressButton(/Add your first note/);
  await preview.pressControl('radio', 'Mood');
  await preview.typeText('What happened?', 'Cheerful after swimming');
  await preview.captureScreen('note-editor', 'New note for Noor');
  await preview.pressButton('Save');
  await preview.expectText('Recent notes');
  await preview.expectText('Cheerful after swimming');
});

test("the demo family's notes and profile open", async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  await preview.captureScreen('home', /Mood · /);

  await preview.pressControl('tab', 'Notes');
  await preview.captureScreen('notes', 'Any date');

  await preview.pressButton('Maya. Switch child');
  await preview.captureScreen('child-switcher', 'Theo');
  await preview.pressButton('Dismiss');

  await preview.pressControl('tab', 'More');
  await preview.captureScreen('more', 'Over time');
  await preview.pressButton(/Child profile/);
  await preview.captureScreen('child-profile', 'Autism, ADHD');
  await preview.pressButton('Edit profile');
  await preview.captureScreen('child-editor', "Child's name");
});
