import { DEMO_EMERGENCY_CARD } from '@care/dev-server/demo/emergency-card';
import { getCardContent } from '@care/domain/emergency/card-content';
import { renderCardPage } from '@care/domain/emergency/card-page';
import { OWNER_RIGHTS } from '@care/domain/memberships/rights';
import {
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
} from '@care/domain/test/build-medication';
import { expect, test } from 'vitest';

import { openPreview } from './preview-page.ts';
import { renderPdf } from './render-pdf.ts';

const PHOTO_URI =
  'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1"><path d="M0 0h1v1H0z" fill="silver"/></svg>';

test('Get help shows the numbers and the card, and opens its editor', async () => {
  const preview = await openPreview({ email: 'dana@example.com' });
  await preview.expectText(/Mood · /);

  await preview.pressButton('Get help');
  await preview.captureScreen('help', 'Penicillin');
  await preview.page.getByText('Share as PDF').scrollIntoViewIfNeeded();
  await preview.captureScreen('emergency-card', 'Call Dr. Osei');

  await preview.pressButton('Edit the card');
  await preview.captureScreen('emergency-card-editor', 'Write for someone');
  await preview.page.getByText('Contact 2').scrollIntoViewIfNeeded();
  await preview.captureScreen('emergency-card-contacts', 'Contact 2');
});

test('a typical card prints on one Letter page', async () => {
  const child = {
    name: 'Maya',
    birthDate: '2018-09-02',
    diagnoses: ['Autism', 'ADHD'],
    emergencyCard: DEMO_EMERGENCY_CARD,
    rights: OWNER_RIGHTS,
  };
  const medications = ['Biphentin', 'Intuniv XR', 'Melatonin'].map((name) =>
    buildMedication({ name }),
  );
  const schedules = medications.map((medication) => buildSchedule(medication));
  const today = '2027-02-02';
  const content = getCardContent(child, buildMedicationRecords({ medications, schedules }), today);

  const { html } = renderCardPage(content, { photoUri: PHOTO_URI, today });

  expect(await renderPdf('emergency-card', html)).toEqual({ pageCount: 1 });
});
