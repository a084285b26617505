import { expect, test } from 'vitest';

import { openFromMore } from './flows.ts';
import { openPreview } from './preview-page.ts';
import { renderPdf } from './render-pdf.ts';

function scrollToHeading({ page }, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((node) => node.scrollIntoView());
}

test("the demo family's insights open from Home, and share as one page", async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  const { page } = preview;
  await preview.expectText('Hours of sleep, and mood');
  await scrollToHeading(preview, 'The last 7 days');
  await preview.captureScreen('home-week-chart', 'Hours of sleep, and mood');

  await preview.pressButton(/^Open insights/);
  await page.getByLabel('Sleep chart').click();
  await preview.captureScreen('insights', /, \d{4}: ([\d.]+ hours|no data)/);
  await scrollToHeading(preview, 'Doses taken');
  await preview.captureScreen('insights-doses', 'Notes by category');

  await preview.pressButton('Share as PDF');
  const sharedPdf = await page.waitForFunction(() => globalThis.services.printing.sharedPdfs[0]);
  expect(await renderPdf('report', (await sharedPdf.jsonValue()).html)).toEqual({ pageCount: 1 });

  await preview.pressControl('radio', '1 year');
  await page.getByLabel('Mood chart').hover();
  await page.mouse.down();
  await preview.expectText(/out of 5, average of \d+ days/);
  await page.mouse.up();
  await preview.captureScreen('insights-year', 'by month');
  await preview.expectText('Mood was lower after shorter nights');
  await scrollToHeading(preview, 'Patterns');
  await preview.captureScreen('insights-patterns', 'Mood was lower after shorter nights');

  await preview.pressButton(/more common from 3 to 6/);
  await preview.captureScreen('pattern', 'What helped');
});

test("the demo family's timeline and measurements open on a small dark screen", async () => {
  const preview = await openPreview({
    email: 'dana@example.com',
    colorScheme: 'dark',
    viewport: { width: 320, height: 700 },
  });
  await openFromMore(preview, /Timeline/);
  await preview.captureScreen('timeline', 'Sat through a haircut');
  await preview.pressButton('Back');

  await preview.pressButton(/Measurements/);
  await preview.captureScreen('measurements', 'Weight (kg)');
  await preview.pressControl('radio', 'Blood pressure');
  await preview.captureScreen('measurements-blood-pressure', '104/66 mmHg');
  await preview.pressControl('radio', 'Height');
  await preview.pressButton('Add height');
  await preview.captureScreen('measurement-editor', 'Height in centimetres');
});
