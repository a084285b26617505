import { renderSummaryPage } from '@care/domain/care-summary/summary-page';
import { buildCareSummary } from '@care/domain/test/build-care-summary';
import { buildBehaviourNote, buildSleepNote } from '@care/domain/test/build-dated-notes';
import { buildEvent } from '@care/domain/test/build-event';
import {
  buildAsNeededLog,
  buildDoseLog,
  buildMedication,
  buildSchedule,
} from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { expect, test } from 'vitest';

import { openFromMore } from './flows.ts';
import { openPreview } from './preview-page.ts';
import { renderPdf } from './render-pdf.ts';

/** Two medications with a planned change and a duplicate dose, an event and three notes. */
function buildTypicalDay() {
  const biphentin = buildMedication({ instructions: 'Sprinkle on yogurt. Do not chew.' });
  const melatonin = buildMedication({ name: 'Melatonin' });

  return buildCareSummary({
    events: [buildEvent({ endAt: '2027-02-02T21:45:00Z', location: 'Maple Grove Clinic' })],
    notes: [
      buildSleepNote('2027-02-02', 7.5, { text: 'Awake from 3 to 4:30, then back to sleep.' }),
      buildNote({
        category: 'food',
        occurredAt: '2027-02-01T23:00:00Z',
        text: 'Dinner: ate well.',
      }),
      buildBehaviourNote('2027-02-01', {
        text: 'Meltdown.',
        antecedent: 'Noise',
        caregiverResponse: 'Headphones',
      }),
    ].map((note) => ({ ...note, authorId: 'dana' })),
    medicationRecords: {
      medications: [biphentin, melatonin],
      schedules: [
        buildSchedule(biphentin),
        buildSchedule(biphentin, { effectiveDate: '2027-02-03', dose: 15 }),
        buildSchedule(melatonin, { dose: 3, frequency: 'asNeeded', maximumDosesPer24Hours: 1 }),
      ],
      doseLogs: [
        buildDoseLog(biphentin, { scheduledDate: '2027-02-02', recordedBy: 'dana' }),
        buildDoseLog(biphentin, { scheduledDate: '2027-02-02', recordedBy: 'sam' }),
        buildAsNeededLog(melatonin, '2027-02-02T02:00:00Z', { dose: 3, recordedBy: 'sam' }),
      ],
    },
  });
}

test("the demo family's care summary opens", async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  await preview.expectText(/Mood · /);

  await openFromMore(preview, /Handoff/);
  await preview.captureScreen('care-summary', 'Doses due');

  await preview.pressControl('checkbox', 'Meds');
  await preview.captureScreen('care-summary-notes', 'Meals');
});

test('a typical day prints on one Letter page', async () => {
  const { html } = renderSummaryPage(buildTypicalDay(), '2027-02-02T13:58:00Z');

  expect(await renderPdf('care-summary', html)).toEqual({ pageCount: 1 });
});
