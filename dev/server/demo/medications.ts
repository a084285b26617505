import { listDoses, type Dose } from '@care/domain/medications/doses';
import { listPublicHolidays } from '@care/domain/medications/public-holidays';
import type { PushedRecord } from '@care/domain/sync/collections';
import { addDays, isDateInRange, listDates } from '@care/domain/time/dates';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@care/domain/time/durations';
import { getInstant, getStartOfDay } from '@care/domain/time/time-zones';
import { loadMedicationRecords } from '@care/server/features/medications/queries';

import { createRecordFields, type DemoFamily } from './demo-family.ts';

type Medication = PushedRecord<'medications'>;
type Schedule = PushedRecord<'medicationSchedules'>;
type DoseLog = PushedRecord<'doseLogs'>;

interface DemoMedication {
  details: Pick<Medication, 'name' | 'instructions'> & Partial<Medication>;
  timing: Pick<Schedule, 'frequency' | 'times'> & Partial<Schedule>;
  /** Oldest first. The amounts are invented, and are not dosing guidance. */
  steps: [{ daysAgo: number; dose: number }, ...{ daysAgo: number; dose: number }[]];
}

const SCHOOL_DAY_MEDICATION: DemoMedication = {
  details: {
    name: 'Biphentin',
    instructions: 'With breakfast. Sprinkle on applesauce.',
    inventoryCount: 30,
  },
  timing: { frequency: 'schoolDays', times: ['07:45'] },
  steps: [
    { daysAgo: 365, dose: 10 },
    { daysAgo: 300, dose: 15 },
    { daysAgo: 24, dose: 20 },
  ],
};
const DAILY_MEDICATION: DemoMedication = {
  details: { name: 'Intuniv XR', instructions: 'Swallow whole, with water.' },
  timing: { frequency: 'daily', times: ['19:00'] },
  steps: [
    { daysAgo: 210, dose: 1 },
    { daysAgo: 160, dose: 2 },
  ],
};
const AS_NEEDED_MEDICATION: DemoMedication = {
  details: {
    name: 'Melatonin',
    instructions: 'When she is still awake at 8:30.',
    prescriber: null,
  },
  timing: { frequency: 'asNeeded', times: [], minimumIntervalMinutes: 720 },
  steps: [{ daysAgo: 365, dose: 1 }],
};

/** Returns the medication's id. */
async function seedMedication(
  family: DemoFamily,
  { details, timing, steps }: DemoMedication,
): Promise<string> {
  const { today, owner, child } = family;
  const startDate = addDays(today, -steps[0].daysAgo);
  const countedAt = getStartOfDay(addDays(today, -10), child.timeZone);

  const medication: Medication = {
    ...createRecordFields(family),
    startDate,
    endDate: null,
    prescriber: 'Dr. Okafor',
    reminders: true,
    createdAt: getStartOfDay(startDate, child.timeZone).toISOString(),
    inventoryCount: null,
    inventoryCountedAt: details.inventoryCount ? countedAt.toISOString() : null,
    ...details,
  };
  const schedules = steps.map(({ daysAgo, dose }) => ({
    ...createRecordFields(family),
    medicationId: medication.id,
    effectiveDate: addDays(today, -daysAgo),
    strength: `${dose} mg`,
    dose,
    doseOverrides: null,
    unit: 'mg',
    unitsPerDose: 1,
    daysOfWeek: [],
    minimumIntervalMinutes: null,
    maximumDosesPer24Hours: null,
    ...timing,
  }));
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('medicationSchedules', child.id, schedules);
  return medication.id;
}

async function seedSchoolBreaks(family: DemoFamily): Promise<void> {
  const { today, owner, child } = family;
  const startDate = addDays(today, -365);
  const vacations = [...new Set([startDate.slice(0, 4), today.slice(0, 4)])].flatMap((year) => [
    { startDate: `${year}-06-28`, endDate: `${year}-09-01` },
    { startDate: `${year}-12-22`, endDate: `${year}-12-31` },
  ]);
  const holidays = listPublicHolidays({ startDate, endDate: today })
    .filter(({ date }) => !vacations.some((vacation) => isDateInRange(date, vacation)))
    .map(({ date }) => ({ startDate: date, endDate: date }));

  const schoolBreaks = [...vacations, ...holidays]
    .filter((range) => range.startDate <= today)
    .map((range) => ({ ...createRecordFields(family), ...range }));
  await owner.seedRecords('schoolBreaks', child.id, schoolBreaks);
}

function createTakenLog(
  family: DemoFamily,
  dose: Pick<DoseLog, 'medicationId' | 'scheduledDate' | 'scheduledTime' | 'dose'>,
  approximateAt: Date,
): DoseLog {
  const offsetMs = family.faker.number.int({ min: -10, max: 20 }) * MINUTE_MS;
  const administeredAt = addMilliseconds(approximateAt, offsetMs).toISOString();
  return {
    ...createRecordFields(family),
    medicationId: dose.medicationId,
    scheduledDate: dose.scheduledDate,
    scheduledTime: dose.scheduledTime,
    status: 'taken',
    dose: dose.dose,
    unit: 'mg',
    unitsPerDose: 1,
    comment: null,
    administeredAt,
    recordedAt: administeredAt,
    sameDoseAsLogId: null,
  };
}

function createScheduledLog(family: DemoFamily, dose: Dose): DoseLog {
  const doseLog = createTakenLog(family, dose, dose.scheduledAt);
  if (family.faker.datatype.boolean(0.97)) return doseLog;
  const comment = family.faker.helpers.arrayElement(['Refused it', 'Upset stomach']);
  return { ...doseLog, status: 'skipped', administeredAt: null, comment };
}

export async function seedMedications(family: DemoFamily): Promise<void> {
  const { context, faker, now, today, child, owner, otherParent, caregiver } = family;
  await seedMedication(family, SCHOOL_DAY_MEDICATION);
  await seedMedication(family, DAILY_MEDICATION);
  const medicationId = await seedMedication(family, AS_NEEDED_MEDICATION);
  await seedSchoolBreaks(family);

  const startDate = addDays(today, -365);
  const records = await loadMedicationRecords(context.database, child);
  // The doses of the last three hours stay due, so that there is often one to try.
  const scheduledLogs = listDoses(records, { child, now, startDate, endDate: today })
    .filter(({ scheduledAt }) => scheduledAt < addMilliseconds(now, -3 * HOUR_MS))
    .filter(() => faker.datatype.boolean(0.96))
    .map((dose) => createScheduledLog(family, dose));
  const asNeededDose = {
    medicationId,
    scheduledDate: null,
    scheduledTime: null,
    dose: AS_NEEDED_MEDICATION.steps[0].dose,
  };
  const asNeededLogs = listDates({ startDate, endDate: addDays(today, -1) })
    .filter(() => faker.datatype.boolean(0.25))
    .map((date) =>
      createTakenLog(family, asNeededDose, getInstant({ date, time: '20:40' }, child.timeZone)),
    );

  const doseLogs = [...scheduledLogs, ...asNeededLogs];
  const recorders = [owner, otherParent, owner, caregiver];
  for (const [recorderIndex, recorder] of recorders.entries()) {
    const recorderLogs = doseLogs.filter((_, index) => index % recorders.length === recorderIndex);
    await recorder.seedRecords('doseLogs', child.id, recorderLogs);
  }
}
