import type { PushedRecord } from '@care/domain/sync/collections';
import { addDays } from '@care/domain/time/dates';

import { createRecordFields, type DemoFamily } from './demo-family.ts';

const VISITS = [
  { daysAgo: 350, weight: 24.1, height: 123, pulse: 84, systolic: 98, diastolic: 62 },
  { daysAgo: 260, weight: 24.9, height: 124.5, pulse: 82, systolic: 99, diastolic: 61 },
  { daysAgo: 170, weight: 25.8, height: 126, pulse: 86, systolic: 100, diastolic: 63 },
  { daysAgo: 80, weight: 26.2, height: 127.5, pulse: 90, systolic: 102, diastolic: 64 },
  { daysAgo: 9, weight: 25.9, height: 128.5, pulse: 92, systolic: 104, diastolic: 66 },
];

export async function seedMeasurements(family: DemoFamily): Promise<void> {
  const measurements = VISITS.flatMap((visit): PushedRecord<'measurements'>[] => {
    const readings = [
      { kind: 'weight', unit: 'kg', value: visit.weight },
      { kind: 'height', unit: 'cm', value: visit.height },
      { kind: 'pulse', unit: 'bpm', value: visit.pulse },
      {
        kind: 'bloodPressure',
        unit: 'mmHg',
        value: visit.systolic,
        diastolicValue: visit.diastolic,
      },
    ] as const;
    return readings.map((reading) => ({
      ...createRecordFields(family),
      measuredDate: addDays(family.today, -visit.daysAgo),
      diastolicValue: null,
      ...reading,
    }));
  });
  await family.owner.seedRecords('measurements', family.child.id, measurements);
}
