import { ensureTestDatabase, executeSql } from '@care/server/test/databases';
import { test } from 'vitest';

import { addChild } from './flows.ts';
import { openPreview } from './preview-page.ts';

test('an owner subscribes to add a child, and chooses the active one after expiry', async () => {
  const preview = await openPreview({ email: 'subscriber@example.com' });
  await addChild(preview, 'Noor');
  await preview.pressButton('Noor. Switch child');
  await preview.pressButton('Add child');
  await preview.captureScreen('plans', '0 of 30 assistant requests');

  await preview.pressButton('Core: Subscribe for $79.99 a year');
  await preview.captureScreen('plans-purchased', "You're on Core");
  await preview.pressButton('Done');
  await preview.page.getByRole('button', { name: 'Privacy policy' }).scrollIntoViewIfNeeded();
  await preview.captureScreen('plans-terms', 'Subscribed: $79.99 a year');
  await preview.pressButton('Back');
  await preview.pressButton('Noor. Switch child');
  await preview.pressButton('Add child');
  await addChild(preview, 'Sami');
  await preview.page.getByRole('button', { name: 'Sami. Switch child' }).waitFor();

  await executeSql(
    await ensureTestDatabase('preview'),
    `with expired as (
      update subscriptions set expires_at = '2020-01-01'
      where user_id = (select id from users where email = 'subscriber@example.com')
      returning user_id
    ) select enqueue_job('applyPlan', json_build_object('userId', user_id)) from expired`,
  );
  await preview.captureScreen('home-archived', "Sami's record is read-only");
  await preview.pressButton('See your options');
  await preview.pressButton('Choose who stays active');
  await preview.captureScreen('plans-active-children', 'Who stays active?');
});

test('a passkey is added on a small dark screen', async () => {
  const preview = await openPreview({
    email: 'passkey-user@example.com',
    colorScheme: 'dark',
    viewport: { width: 320, height: 700 },
  });
  await preview.pressButton('Settings');
  await preview.pressButton(/Passkeys/);
  await preview.captureScreen('passkeys-empty', 'Sign in without a code');

  await preview.pressButton('Add a passkey');
  await preview.captureScreen('passkeys', 'Passkey from Browser preview');
});
