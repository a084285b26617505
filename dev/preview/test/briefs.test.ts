import { ensureTestDatabase, executeSql } from '@care/server/test/databases';
import { expect, onTestFinished, test } from 'vitest';

import { addChild, openFromMore } from './flows.ts';
import { openPreview } from './preview-page.ts';
import { renderPdf } from './render-pdf.ts';

async function resetDemoConsent() {
  await executeSql(
    await ensureTestDatabase('preview'),
    "update users set ai_consent_at = null where email = 'dana@example.com'",
  );
}

test("the demo family's brief is drafted, edited and shared as one page", async () => {
  onTestFinished(resetDemoConsent);
  const preview = await openPreview({ email: 'dana@example.com' });
  const { page } = preview;
  await openFromMore(preview, /Appointment briefs/);
  await preview.pressButton('Turn on AI features');
  await preview.pressButton('Allow');
  await preview.expectText('Look back over');
  await preview.pressButton(/[ap]\.m\./);
  await preview.captureScreen('briefs-appointments', 'Which appointment?');
  await page
    .getByRole('button', { name: /Paediatrician/ })
    .last()
    .click();
  await preview.pressButton('Draft the brief');

  await preview.pressButton('Edit our questions');
  await preview.captureScreen('brief-editor', 'Edit brief');
  await preview.typeText(
    'Our questions',
    '• Lunch often comes home uneaten. What can we try?\n• How can we help her fall asleep?',
  );
  await preview.pressButton('Save');
  await preview.captureScreen('brief', 'Share as PDF');
  await preview.pressButton('Share as PDF');
  const sharedPdf = await page.waitForFunction(() => globalThis.services.printing.sharedPdfs[0]);
  const { html } = await sharedPdf.jsonValue();
  expect(await renderPdf('demo-brief', html)).toEqual({ pageCount: 1 });

  await preview.pressButton('Back');
  await preview.captureScreen('briefs', 'Saved briefs');
  await preview.pressButton(/Covers/);
  await preview.pressButton('Delete brief');
  await preview.pressButton('Delete');
  await preview.expectText('Look back over');
  await page.getByText('Saved briefs').waitFor({ state: 'detached' });

  await preview.pressButton('Back');
  await preview.pressButton(/Charts and patterns/);
  await preview.pressButton('Write a summary');
  await page.getByText('Write it again').scrollIntoViewIfNeeded();
  await preview.captureScreen('insights-narrative', 'Not medical advice');
});

test('a user without consent finds how to turn briefs on', async () => {
  const preview = await openPreview({
    email: 'brief-parent@example.com',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  });
  await addChild(preview, 'Noor');
  await openFromMore(preview, /Appointment briefs/);
  await preview.captureScreen('briefs-consent', 'Briefs are turned off');

  await preview.pressButton('Turn on AI features');
  await preview.pressButton('Allow');

  await preview.captureScreen('briefs-plan-limit', 'New briefs need Core or Pro');
});
