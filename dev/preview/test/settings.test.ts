import { inject, test } from 'vitest';

import { openFromMore } from './flows.ts';
import { openPreview } from './preview-page.ts';

test('Settings and the screens that it links to open', async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  await openFromMore(preview, /^Settings/);
  await preview.captureScreen('settings', 'App lock');

  await preview.pressButton(/dana@example.com/);
  await preview.captureScreen('display-name-editor', 'Change your name');
  await preview.pressButton('Close');

  for (const [title, name, expectedText] of [
    ['Signed-in devices', 'devices', 'This phone'],
    ['Privacy policy', 'privacy-policy', 'In short'],
    ['Terms of use', 'terms-of-use', 'Who can use the app'],
    ['Data credits', 'data-credits', 'openFDA'],
  ]) {
    await preview.pressButton(title);
    await preview.captureScreen(name, expectedText);
    await preview.pressButton('Back');
  }

  await preview.pressButton('Sign out');
  await preview.captureScreen('sign-out', 'Sign out of this phone');
  await preview.pressButton('Cancel');

  await preview.pressButton('Delete account');
  await preview.captureScreen('delete-account', 'circle loses access');
  await preview.pressButton('Continue to delete');
  await preview.captureScreen('delete-account-confirmation', 'Type DELETE to confirm');
  await preview.pressButton('Dismiss');

  await preview.pressButton('Export your data');
  await preview.pressButton('Create export');
  await preview.captureScreen('export', 'Your export is ready');

  await preview.page.goto(`${inject('serverUrl')}/delete-account`);
  await preview.captureScreen('public-deletion-page', 'Without the app');
});

test("a child's deletion opens on a small screen in dark mode", async () => {
  const preview = await openPreview({
    email: 'dana@example.com',
    colorScheme: 'dark',
    viewport: { width: 320, height: 700 },
  });

  await openFromMore(preview, /^Child profile/);
  await preview.pressButton(/^Delete/);
  await preview.captureScreen('delete-child-dark', 'circle loses access');
});
