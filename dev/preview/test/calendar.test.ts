import { test } from 'vitest';

import { openPreview } from './preview-page.ts';

test("the demo family's calendar, an appointment and the editor open", async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  await preview.page.getByText(/earlier tasks? still to do/).scrollIntoViewIfNeeded();
  await preview.captureScreen('home-events', 'Coming up');

  await preview.pressButton('See all events');
  await preview.captureScreen('calendar-agenda', 'Submit OAP expense form');

  await preview.pressButton(/Occupational therapy/);
  await preview.captureScreen('event', 'Added by Sam');
  await preview.pressControl('switch', "Sync to my phone's calendar");
  await preview.captureScreen('event-calendar-picker', 'Choose a calendar');
  await preview.pressButton(/Personal/);
  await preview.pressButton('Delete event');
  await preview.captureScreen('event-series-scope', 'Delete a repeating event');
  await preview.pressButton('Cancel');
  await preview.pressButton('Back');

  await preview.pressControl('radio', 'Month');
  await preview.pressControl('radio', /, 1 event$/);
  await preview.captureScreen('calendar-month', 'Add event');

  await preview.pressButton('Add event');
  await preview.typeText('Title', 'Social skills group');
  await preview.pressControl('radio', 'Weekly');
  await preview.captureScreen('event-editor', 'Repeat until');
});

test('a caregiver sees the month on a small screen in dark mode', async () => {
  const preview = await openPreview({
    email: 'rose@example.com',
    colorScheme: 'dark',
    viewport: { width: 320, height: 700 },
  });

  await preview.pressControl('tab', 'Calendar');
  await preview.pressControl('radio', /, 1 event$/);
  await preview.captureScreen('calendar-month-dark', 'Agenda');
});
