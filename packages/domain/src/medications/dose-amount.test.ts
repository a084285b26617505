import { describe, expect, test } from 'vitest';

import { getDoseAmount } from './dose-amount.ts';
import { formatDosage } from './labels.ts';
import { formatMedicationChange, listMedicationChanges } from './medication-changes.ts';
import { listScheduledDoses } from './scheduled-doses.ts';
import { buildMedication, buildSchedule } from '../../test/build-medication.ts';

describe('10 mg at 08:00 and 5 mg at 12:00', () => {
  const medication = buildMedication({ name: 'Ritalin' });
  const times = ['08:00', '12:00'];
  const schedule = buildSchedule(medication, {
    effectiveDate: '2027-02-01',
    times,
    doseOverrides: [{ time: '12:00', dose: 5 }],
    unitsPerDose: 1,
  });

  test('schedules each time with its own amount', () => {
    const doses = listScheduledDoses({
      medication,
      schedules: [schedule],
      startDate: '2027-02-01',
      endDate: '2027-02-01',
    });

    expect(doses.map(({ dose }) => dose)).toEqual([10, 5]);
  });

  test('takes half a tablet from the inventory at 12:00', () => {
    expect(getDoseAmount(schedule, '12:00').unitsPerDose).toBe(0.5);
  });

  test('is formatted with each amount beside its time', () => {
    expect(formatDosage(schedule)).toBe('Every day at 8:00 a.m. (10 mg) and 12:00 p.m. (5 mg)');
  });

  test('after 10 mg at both times, is a change of the 12:00 dose only', () => {
    const schedules = [buildSchedule(medication, { times }), schedule];

    const [, change] = listMedicationChanges({ medications: [medication], schedules, stops: [] });

    expect(formatMedicationChange(change)).toBe('Ritalin changed from 10 mg to 5 mg at 12:00 p.m.');
  });

  test('after other times, is a change that quotes both schedules', () => {
    const schedules = [buildSchedule(medication, { times: ['08:00'] }), schedule];

    const [, change] = listMedicationChanges({ medications: [medication], schedules, stops: [] });

    expect(formatMedicationChange(change)).toMatch(/^Ritalin changed from “10 mg .* \(5 mg\)”$/);
  });
});
