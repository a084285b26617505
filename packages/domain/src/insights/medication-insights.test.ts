import { expect, test } from 'vitest';

import { describeAdherence } from './labels.ts';
import { formatUsage, getMedicationInsights } from './medication-insights.ts';
import {
  buildAsNeededLog,
  buildDoseLog,
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
} from '../../test/build-medication.ts';
import { getAdherence } from '../medications/adherence.ts';

const medication = buildMedication();

/** Monday 1 February to Sunday 7 February, seen before Sunday's 08:00 dose. */
function getWeekInsights({ asNeededLogs = [], ...overrides }) {
  const records = {
    ...buildMedicationRecords({ medications: [medication], ...overrides }),
    asNeededLogs,
  };
  return getMedicationInsights(records, {
    child: { timeZone: 'America/Toronto', archivedPeriods: [] },
    startDate: '2027-02-01',
    endDate: '2027-02-07',
    now: new Date('2027-02-07T12:00:00Z'),
  });
}

test('a range without doses reads "No doses scheduled", not 0%', () => {
  const { adherence, dueCount } = getWeekInsights({ medications: [] });

  expect(describeAdherence(adherence, dueCount).headline).toBe('No doses scheduled');
});

test('a range whose only dose is still due does not read "No doses scheduled"', () => {
  const schedule = buildSchedule(medication, { frequency: 'selectedDays', daysOfWeek: [7] });

  const { adherence, dueCount } = getWeekInsights({ schedules: [schedule] });

  expect(describeAdherence(adherence, dueCount).headline).toBe('No doses to count yet');
});

test("a medication's adherence states its counts, without the due dose", () => {
  const { usages } = getWeekInsights({
    schedules: [buildSchedule(medication)],
    doseLogs: [
      buildDoseLog(medication, { scheduledDate: '2027-02-01' }),
      buildDoseLog(medication, { scheduledDate: '2027-02-02' }),
      buildDoseLog(medication, { scheduledDate: '2027-02-03', status: 'skipped' }),
    ],
  });

  expect(usages.map(formatUsage)).toEqual(['33% · 2 of 6 doses taken, 1 skipped, 3 missed']);
});

test('a day without a scheduled dose is a gap, and a day of missed doses is 0', () => {
  const { adherenceChart } = getWeekInsights({
    schedules: [buildSchedule(medication, { frequency: 'selectedDays', daysOfWeek: [1, 3] })],
    doseLogs: [buildDoseLog(medication, { scheduledDate: '2027-02-01' })],
  });

  expect(adherenceChart.points.slice(0, 3).map((point) => point.values)).toEqual([[100], [], [0]]);
});

test('as-needed uses count by their local date, outside adherence', () => {
  const { usages } = getWeekInsights({
    schedules: [buildSchedule(medication, { frequency: 'asNeeded' })],
    asNeededLogs: [
      buildAsNeededLog(medication, '2027-02-01T02:00:00.000Z'),
      buildAsNeededLog(medication, '2027-02-02T02:00:00.000Z'),
    ],
  });

  expect(usages.map(formatUsage)).toEqual(['Given as needed 1 time']);
});

test('one missed dose in 1,000 does not round to 100%', () => {
  const doses = [...Array(999).fill({ status: 'taken' }), { status: 'missed' }];

  expect(describeAdherence(getAdherence(doses)).headline).toBe('99%');
});
