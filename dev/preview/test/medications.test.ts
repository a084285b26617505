import { getLocalDate, ONTARIO_TIME_ZONE } from '@care/domain/time/time-zones';
import { inject, test } from 'vitest';

import { addChild } from './flows.ts';
import { openPreview } from './preview-page.ts';

test("the demo family's medications, history and school breaks open", async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  await preview.captureScreen('medications-home', 'Melatonin · 1 mg');

  await preview.pressButton(/^Change or undo Melatonin/);
  await preview.captureScreen('dose-log-editor', 'Undo this record');
  await preview.pressButton('Close');

  await preview.pressControl('tab', 'Meds');
  await preview.captureScreen('medications', 'Check another medicine');
  await preview.pressButton(/School breaks and holidays/);
  await preview.captureScreen('school-breaks', 'Days with no school');
  await preview.pressButton('Add a break');
  await preview.captureScreen('school-break-editor', 'First day off');
  await preview.pressButton('Close');
  await preview.pressButton('Back');

  await preview.pressButton(/^Intuniv XR.*Every day/);
  await preview.captureScreen('medication', 'Prescriber');
  await preview.pressButton('Dose history');
  await preview.pressButton('Previous month');
  await preview.captureScreen('dose-history', /scheduled doses taken/);
  await preview.pressButton('Back');
  await preview.pressButton(/^Supply/);
  await preview.captureScreen('inventory-editor', 'How many are left now?');
  await preview.pressButton('Close');
  await preview.pressButton('Edit medication');
  await preview.typeText('Dose', '3');
  await preview.captureScreen('medication-editor-change', 'This change starts on');
  await preview.pressButton('Add a time');
  await preview.pressButton('Set');
  await preview.pressControl('switch', 'The amount varies by time');
  await preview.typeText('Dose at 12:00 p.m.', '1');
  await preview.captureScreen('medication-editor-amounts', 'Dose at 7:00 p.m.');

  const today = getLocalDate(new Date(), ONTARIO_TIME_ZONE);
  await preview.page.goto(new URL(`/doses?date=${today}&time=19:00`, inject('previewUrl')).href);
  await preview.expectText('Reminder for Maya');
  await preview.captureScreen('doses', 'Intuniv XR · 2 mg');
});

test('a new user adds, stops and restarts a medication', async () => {
  const preview = await openPreview({
    email: 'medication-parent@example.com',
    colorScheme: 'dark',
    viewport: { width: 320, height: 693 },
  });
  await addChild(preview, 'Noor');
  await preview.pressControl('tab', 'Meds');
  await preview.captureScreen('medications-empty', 'No active medications');

  await preview.pressButton('Add medication');
  await preview.typeText('Name', 'Advil');
  await preview.typeText('Dose', '100');
  await preview.captureScreen('medication-editor', 'New medication for Noor');
  await preview.pressControl('radio', 'As needed');
  await preview.typeText('Hours between doses', '6');
  await preview.pressButton('Save');
  await preview.pressButton('Done');

  await preview.pressButton(/^Advil.*As needed/);
  await preview.pressButton('Record a dose of Advil');
  await preview.expectText('recorded as taken');
  await preview.pressButton('Record a dose of Advil');
  await preview.captureScreen('dose-confirmation', 'Before you record Advil');
  await preview.pressButton("Don't record");

  await preview.pressButton('Stop medication');
  await preview.captureScreen('medication-stop-editor', 'No more doses from');
  await preview.pressButton('Stop');
  await preview.pressButton('Restart medication');
  await preview.captureScreen('medication-restart-editor', 'Doses start again on');
});
