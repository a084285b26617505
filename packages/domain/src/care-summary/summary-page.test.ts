import { expect, test } from 'vitest';

import { renderSummaryPage } from './summary-page.ts';
import { buildCareSummary } from '../../test/build-care-summary.ts';
import { buildNote } from '../../test/build-note.ts';

const notes = [buildNote({ occurredAt: '2027-02-02T13:00:00Z', text: '<b>hi</b>' })];

test("a note's markup stays text", () => {
  expect(renderSummaryPage(buildCareSummary({ notes }), null).html).toContain(
    '&lt;b&gt;hi&lt;/b&gt;',
  );
});

test("today's entries carry their date", () => {
  expect(renderSummaryPage(buildCareSummary({ notes }), null).html).toContain(
    'Tue, Feb 2, 8:00 a.m.',
  );
});

test('the page says when the device last synced', () => {
  const { html } = renderSummaryPage(buildCareSummary(), '2027-02-02T02:30:00Z');

  expect(html).toContain('Last synced Feb 1, 2027 at 9:30 p.m.');
});

test('a page prepared before the first sync ends says that records may be missing', () => {
  expect(renderSummaryPage(buildCareSummary(), null).html).toContain('records may be missing');
});

test('a page without medications says so', () => {
  const { html } = renderSummaryPage(buildCareSummary({ excludedAreas: ['meds'] }), null);

  expect(html).toContain('Medications are not included');
});
