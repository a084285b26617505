import { describe, expect, test } from 'vitest';

import { renderReport } from './report.ts';
import { buildBehaviourNote, buildSleepNote } from '../../test/build-dated-notes.ts';
import { buildMeasurement } from '../../test/build-measurement.ts';
import { buildMedication, buildSchedule, buildStop } from '../../test/build-medication.ts';
import { buildReportData } from '../../test/build-report-data.ts';
import { DISCLAIMER } from '../legal/disclaimer.ts';
import { OWNER_RIGHTS } from '../memberships/rights.ts';

const medication = buildMedication();
const medicationRecords = { medications: [medication], schedules: [buildSchedule(medication)] };

function buildBrief(sections) {
  return {
    appointmentText: 'Dr. Osei, Mar 3, 2027',
    sections: {
      questions: 'Why?',
      concerns: 'Lunch',
      changes: 'Bus',
      medications: 'Fine',
      ...sections,
    },
  };
}

function renderHtml(input, brief) {
  return renderReport(buildReportData(input), brief).html;
}

function listHeadings(html) {
  return [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map((match) => match[1]);
}

test('is labelled family-reported and carries the disclaimer', () => {
  const html = renderHtml();

  expect(html).toContain('Family-reported');
  expect(html).toContain(DISCLAIMER);
});

test('a report without a brief has no AI footer', () => {
  expect(renderHtml()).not.toContain('Not medical advice');
});

test('the title names the child and the date', () => {
  expect(renderReport(buildReportData()).title).toBe('Care report for Maya, Mar 1, 2027');
});

test("users' text is never markup", () => {
  const text = '<b>hi</b>';
  const namedMedication = buildMedication({ name: text, startDate: '2027-02-03' });

  const html = renderHtml(
    {
      child: { name: text, diagnoses: [text] },
      notes: [buildBehaviourNote('2027-02-01', { antecedent: text })],
      medicationRecords: {
        medications: [namedMedication],
        schedules: [buildSchedule(namedMedication, { unit: text, strength: text })],
      },
    },
    { ...buildBrief({ questions: text }), appointmentText: text },
  );

  expect(html).toContain('&lt;b&gt;hi&lt;/b&gt;');
  expect(html).not.toContain(text);
});

test("the sleep chart's line breaks at a night without data", () => {
  const notes = ['2027-02-01', '2027-02-02', '2027-02-04'].map((date) => buildSleepNote(date, 9));

  const [, path] = renderHtml({ notes }).match(/class="line" d="(.*?)"/);

  expect(path.match(/[ML]/g)).toEqual(['M', 'L', 'M']);
});

describe('a brief', () => {
  test("leads with the family's questions, then the figures", () => {
    expect(listHeadings(renderHtml({}, buildBrief()))).toEqual([
      'Our questions',
      'Current medications and changes',
      'Sleep by day',
      'Mood by day',
      'Behaviour',
      'Measurements',
      'Concerns',
      'What has changed',
      'About the medications',
    ]);
  });

  test('omits a blank section', () => {
    expect(listHeadings(renderHtml({}, buildBrief({ concerns: ' \n' })))).not.toContain('Concerns');
  });

  test('adds the AI footer', () => {
    expect(renderHtml({}, buildBrief())).toContain('Not medical advice');
  });
});

describe('rights', () => {
  const input = { medicationRecords, measurements: [buildMeasurement()] };

  test('without notes:view, only medications are printed', () => {
    const html = renderHtml({ ...input, child: { rights: { ...OWNER_RIGHTS, notes: 'none' } } });

    expect(listHeadings(html)).toEqual(['Current medications and changes']);
  });

  test('without meds:view, medications are neither named nor said to be absent', () => {
    const html = renderHtml({ ...input, child: { rights: { ...OWNER_RIGHTS, meds: 'none' } } });

    expect(html).not.toMatch(/Biphentin|No current medications/);
  });
});

describe('medications', () => {
  function renderWithStop(stop) {
    return renderHtml({
      medicationRecords: { ...medicationRecords, stops: [buildStop(medication, stop)] },
    });
  }

  function renderWithChangeTo15Mg(effectiveDate) {
    const schedule = buildSchedule(medication, { effectiveDate, dose: 15 });
    const schedules = [...medicationRecords.schedules, schedule];
    return renderHtml({ medicationRecords: { ...medicationRecords, schedules } });
  }

  test('a dose entered ahead is printed as planned, not as the current one', () => {
    const html = renderWithChangeTo15Mg('2027-03-08');

    expect(html).toContain('<td>10 mg · Every day at 8:00 a.m.</td>');
    expect(html).toContain('Planned for Mar 8, 2027: Biphentin changed from 10 mg to 15 mg');
  });

  test('a change between the end of the range and today is listed', () => {
    const html = renderWithChangeTo15Mg('2027-03-01');

    expect(html).toContain('<li>Mar 1, 2027: Biphentin changed from 10 mg to 15 mg</li>');
  });

  test('one that was stopped in the range is marked, with the date', () => {
    const html = renderWithStop({ startDate: '2027-02-10' });

    expect(html).toContain('<td>Stopped</td>');
    expect(html).toContain('Feb 10, 2027: Stopped Biphentin');
  });

  test('one that was stopped before the range is omitted', () => {
    expect(renderWithStop({ startDate: '2027-01-10' })).not.toContain('Biphentin');
  });

  test('one that restarts later shows that date', () => {
    const html = renderWithStop({ startDate: '2027-01-10', endDate: '2027-03-07' });

    expect(html).toContain('From Mar 8, 2027 · 10 mg');
  });
});

test('prints the first and the last weight of the range', () => {
  const weights = {
    '2027-01-05': 25,
    '2027-02-02': 26,
    '2027-02-10': 27,
    '2027-02-20': 28,
    '2027-03-01': 29,
  };
  const measurements = Object.entries(weights).map(([measuredDate, value]) =>
    buildMeasurement({ measuredDate, value }),
  );

  expect(renderHtml({ measurements }).match(/\d+ kg/g)).toEqual(['28 kg', '26 kg']);
});
