import { buildMedicationRecords } from './build-medication.ts';
import { getCareSummary } from '../src/care-summary/care-summary.ts';
import { getSummaryPeriod } from '../src/care-summary/summary-section.ts';
import { OWNER_RIGHTS } from '../src/memberships/rights.ts';
import { ONTARIO_TIME_ZONE } from '../src/time/time-zones.ts';

/** Maya's summary, by default of the 24 hours around 09:00 on 2 February 2027. */
export function buildCareSummary({
  child,
  medicationRecords,
  hourCount = 24,
  now = '2027-02-02T09:00-05:00',
  ...overrides
} = {}) {
  return getCareSummary({
    child: {
      name: 'Maya',
      timeZone: ONTARIO_TIME_ZONE,
      rights: OWNER_RIGHTS,
      archivedPeriods: [],
      ownerId: 'dana',
      contributors: [
        { userId: 'dana', displayName: 'Dana' },
        { userId: 'sam', displayName: 'Sam' },
      ],
      ...child,
    },
    period: getSummaryPeriod(hourCount, new Date(now), ONTARIO_TIME_ZONE),
    excludedAreas: [],
    notes: [],
    events: [],
    medicationRecords: buildMedicationRecords(medicationRecords),
    ...overrides,
  });
}
