import { buildRecord } from './build-record.ts';

export function buildMeasurement(overrides = {}) {
  return buildRecord({
    kind: 'weight',
    value: 29.5,
    diastolicValue: null,
    unit: 'kg',
    measuredDate: '2027-02-01',
    ...overrides,
  });
}
