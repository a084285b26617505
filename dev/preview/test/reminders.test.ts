import { inject, test } from 'vitest';

import { openPreview } from './preview-page.ts';

test('notification settings send a test', async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  await preview.expectText('Recent notes');

  await preview.page.goto(`${inject('previewUrl')}/notification-settings`);
  await preview.pressButton('Send a test');

  await preview.captureScreen('notification-settings', 'is on its way');
});
