import { buildMedicationRecords } from './build-medication.ts';
import { groupNotesByDate } from './group-notes-by-date.ts';
import { OWNER_RIGHTS } from '../src/memberships/rights.ts';
import { getReportData } from '../src/reports/report-data.ts';
import { ONTARIO_TIME_ZONE } from '../src/time/time-zones.ts';

/** Maya's February 2027 as her owner sees it on 1 March. */
export function buildReportData({ child, notes = [], medicationRecords, ...overrides } = {}) {
  const records = buildMedicationRecords(medicationRecords);
  return getReportData({
    child: {
      name: 'Maya',
      birthDate: '2018-09-02',
      diagnoses: ['Autism', 'ADHD'],
      timeZone: ONTARIO_TIME_ZONE,
      archivedPeriods: [],
      rights: OWNER_RIGHTS,
      ...child,
    },
    range: { startDate: '2027-02-01', endDate: '2027-02-28' },
    now: new Date('2027-03-01T17:00:00Z'),
    noteDays: groupNotesByDate(notes),
    measurements: [],
    medicationRecords: { ...records, asNeededLogs: records.doseLogs },
    ...overrides,
  });
}
