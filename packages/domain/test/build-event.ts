import { buildRecord } from './build-record.ts';

export function buildEvent(overrides = {}) {
  return buildRecord({
    type: 'appointment',
    title: 'Speech therapy',
    startAt: '2027-02-02T21:00:00.000Z',
    endAt: null,
    location: null,
    notes: null,
    done: false,
    seriesId: null,
    ...overrides,
  });
}
