import { renderReport } from '@care/domain/reports/report';
import {
  buildBehaviourNote,
  buildMoodNote,
  buildSleepNote,
} from '@care/domain/test/build-dated-notes';
import { buildMeasurement } from '@care/domain/test/build-measurement';
import {
  buildAsNeededLog,
  buildDoseLog,
  buildMedication,
  buildSchedule,
} from '@care/domain/test/build-medication';
import { buildReportData } from '@care/domain/test/build-report-data';
import { listDates } from '@care/domain/time/dates';
import { expect, test } from 'vitest';

import { renderPdf } from './render-pdf.ts';

const ANTECEDENTS = ['Transition', 'Noise', 'Screen time ending', 'Transition', 'Hunger'];

const brief = {
  appointmentText: 'Paediatrician, Dr. Osei, Mar 3, 2027',
  sections: {
    questions: [
      '1. Lunch comes home uneaten most school days. Is her weight a concern?',
      '2. Late afternoons are the hardest time. Is there anything that we should try?',
      '3. She wakes at 3 a.m. about twice a week. What should we track for next time?',
      '4. The school asked for a letter for her education plan. Can you write one?',
    ].join('\n'),
    concerns:
      'Appetite at lunch was low on 11 school days, and she often asks for food at bedtime. Most meltdowns came between 4 and 6 p.m., around transitions and the end of screen time. She complained of a stomach ache on three mornings, and stayed home from school once.',
    changes:
      'Her teacher reports that she finishes more seat work before noon. She said "I need a break" before getting upset for the first time on February 24. She moved to a new bus route on February 8, and the mornings of that week were harder than usual.',
    medications:
      'Biphentin went from 10 mg to 15 mg on February 8, and to 20 mg on February 22. Melatonin was started on February 3 and is given on nights when she is still awake at 9 p.m. The doses that nobody recorded were on weekends at her grandmother’s.',
  },
};

/** Three medications, three changes, notes on most days, and two sets of measurements. */
function buildTypicalMonth() {
  const dates = listDates({ startDate: '2027-02-01', endDate: '2027-02-28' }).filter(
    (_, index) => index % 14 !== 5,
  );
  const biphentin = buildMedication();
  const intuniv = buildMedication({ name: 'Intuniv XR' });
  const melatonin = buildMedication({ name: 'Melatonin', startDate: '2027-02-03' });

  return buildReportData({
    notes: dates.flatMap((date, index) => [
      buildSleepNote(date, [9.5, 10, 7, 9, 10.5, 6.5, 9.5][index % 7]),
      buildMoodNote(date, [4, 5, 2, 3, 4, 3][index % 6]),
      ...(index % 2
        ? [buildBehaviourNote(date, { antecedent: ANTECEDENTS[index % 5], durationMinutes: 15 })]
        : []),
    ]),
    measurements: ['2026-11-20', '2027-02-20'].flatMap((measuredDate, index) =>
      [
        index === 0 ? { value: 66, unit: 'lb' } : { value: 29.5, unit: 'kg' },
        { kind: 'height', unit: 'cm', value: 127.5 + index },
        { kind: 'pulse', unit: 'bpm', value: 88 + index },
        { kind: 'bloodPressure', unit: 'mmHg', value: 103 + index, diastolicValue: 66 },
      ].map((fields) => buildMeasurement({ ...fields, measuredDate })),
    ),
    medicationRecords: {
      medications: [biphentin, intuniv, melatonin],
      schedules: [
        buildSchedule(biphentin),
        buildSchedule(biphentin, { effectiveDate: '2027-02-08', dose: 15 }),
        buildSchedule(biphentin, { effectiveDate: '2027-02-22', dose: 20 }),
        buildSchedule(intuniv, { dose: 2, strength: '2 mg tablet' }),
        buildSchedule(melatonin, { dose: 3, frequency: 'asNeeded', maximumDosesPer24Hours: 1 }),
      ],
      doseLogs: [
        ...dates.map((scheduledDate) => buildDoseLog(biphentin, { scheduledDate })),
        ...dates.map((scheduledDate) => buildDoseLog(intuniv, { scheduledDate })),
        buildAsNeededLog(melatonin, '2027-02-10T02:00:00.000Z'),
      ],
    },
  });
}

test('the brief of a typical month fits one Letter page', async () => {
  const { html } = renderReport(buildTypicalMonth(), brief);

  expect(await renderPdf('report-brief', html)).toEqual({ pageCount: 1 });
});

test('the same brief still fits where a phone prints 7% larger', async () => {
  const { html } = renderReport(buildTypicalMonth(), brief);

  expect(await renderPdf('report-scaled-brief', html, { scale: 1.07 })).toEqual({ pageCount: 1 });
});

test('a long section continues on a second page', async () => {
  const sections = { ...brief.sections, concerns: `${brief.sections.concerns}\n`.repeat(12) };
  const { html } = renderReport(buildTypicalMonth(), { ...brief, sections });

  expect(await renderPdf('report-long-brief', html)).toEqual({ pageCount: 2 });
});
