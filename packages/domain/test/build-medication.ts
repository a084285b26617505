import { buildRecord } from './build-record.ts';
import { getInstant, ONTARIO_TIME_ZONE } from '../src/time/time-zones.ts';

export function buildMedication(overrides = {}) {
  return buildRecord({
    name: 'Biphentin',
    startDate: '2027-01-01',
    endDate: null,
    prescriber: null,
    instructions: null,
    reminders: true,
    createdAt: '2020-01-01T00:00:00.000Z',
    inventoryCount: null,
    inventoryCountedAt: null,
    ...overrides,
  });
}

/** 10 mg daily at 08:00, from the medication's `startDate`. */
export function buildSchedule(medication, overrides = {}) {
  return buildRecord({
    medicationId: medication.id,
    effectiveDate: medication.startDate,
    strength: null,
    dose: 10,
    doseOverrides: null,
    unit: 'mg',
    unitsPerDose: null,
    times: overrides.frequency === 'asNeeded' ? [] : ['08:00'],
    frequency: 'daily',
    daysOfWeek: [],
    minimumIntervalMinutes: null,
    maximumDosesPer24Hours: null,
    ...overrides,
  });
}

export function buildStop(medication, overrides = {}) {
  return buildRecord({
    medicationId: medication.id,
    startDate: '2027-02-01',
    endDate: null,
    restartedAt: null,
    ...overrides,
  });
}

export function buildSchoolBreak(startDate, endDate = startDate) {
  return buildRecord({ startDate, endDate });
}

/** 10 mg, taken at the scheduled time in Toronto. */
export function buildDoseLog(
  medication,
  { scheduledDate = '2027-02-01', scheduledTime = '08:00', status = 'taken', ...overrides } = {},
) {
  const scheduledAt = getInstant({ date: scheduledDate, time: scheduledTime }, ONTARIO_TIME_ZONE);
  const recordedAt = overrides.administeredAt ?? scheduledAt.toISOString();
  return buildRecord({
    medicationId: medication.id,
    scheduledDate,
    scheduledTime,
    status,
    dose: 10,
    unit: 'mg',
    unitsPerDose: null,
    comment: null,
    administeredAt: status === 'taken' ? recordedAt : null,
    recordedAt,
    sameDoseAsLogId: null,
    ...overrides,
  });
}

export function buildAsNeededLog(medication, administeredAt, overrides = {}) {
  const doseLog = buildDoseLog(medication, { administeredAt, ...overrides });
  return { ...doseLog, scheduledDate: null, scheduledTime: null };
}

export function buildMedicationRecords(overrides = {}) {
  return {
    medications: [],
    schedules: [],
    stops: [],
    schoolBreaks: [],
    doseLogs: [],
    ...overrides,
  };
}
