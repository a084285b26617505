import { expect, test } from 'vitest';

import { openPreview } from './preview-page.ts';

test('the quick-log row is in view without scrolling', async () => {
  // A 390 by 844 screen, less its status bar and home indicator.
  const viewport = { width: 390, height: 763 };
  const { page } = await openPreview({ email: 'dana@example.com', viewport });
  await page.getByText('As needed').first().waitFor();

  const button = await page.getByRole('button', { name: 'Log mood' }).boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();

  expect(button.y + button.height).toBeLessThan(tabBar.y);
});

test('each quick-log sheet opens, and a mood is logged and undone', async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  await preview.expectText(/Mood · /);

  await preview.pressButton('Log sleep');
  await preview.captureScreen('quick-log-sleep', 'A usual night?');
  await preview.pressControl('radio', 'By bedtime');
  await preview.captureScreen('quick-log-bedtime', 'Woke up at');
  await preview.pressButton('Dismiss');

  await preview.pressButton('Log food');
  await preview.captureScreen('quick-log-meal', 'Which meal?');
  await preview.pressButton('Dismiss');

  await preview.pressButton('Log behaviour');
  await preview.pressControl('radio', 'Meltdown');
  await preview.pressControl('radio', 'Noise');
  await preview.captureScreen('quick-log-behaviour', 'What happened?');
  await preview.pressButton('Dismiss');

  await preview.page.setViewportSize({ width: 320, height: 640 });
  await preview.pressButton('Log mood');
  await preview.captureScreen('quick-log-mood', "Maya's mood");
  await preview.pressButton('Good');
  await preview.captureScreen('quick-log-saved', 'Saved for Maya');
  await preview.pressButton('Undo');
  await preview.expectText('Note removed');
});
