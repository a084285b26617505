import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
  buildStop,
} from '@care/domain/test/build-medication';
import { describe, expect, test } from 'vitest';

import { createMedicationContext } from '../../../test/medication-context.ts';

const TODAY_AT = '2027-02-10T13:15:00.000Z';
const DELETION = { updatedAt: TODAY_AT, deletedAt: TODAY_AT };
const RESTORE_STATEMENT = 'update sync_state set sync_epoch = gen_random_uuid()';

describe('an unknown medication', () => {
  test.each([
    ['medicationSchedules', buildSchedule],
    ['medicationStops', buildStop],
    ['doseLogs', buildDoseLog],
  ])('is rejected in %s', async (collectionName, buildRecord) => {
    const { owner, pushRecord } = await createMedicationContext();

    expect(await pushRecord(owner, collectionName, buildRecord(buildMedication()))).toBe(
      'UNKNOWN_MEDICATION',
    );
  });

  test("is accepted after a restore, when its author's device may not have synced yet", async () => {
    const { owner, pushRecord, executeSql } = await createMedicationContext();
    await executeSql(RESTORE_STATEMENT);

    expect(await pushRecord(owner, 'doseLogs', buildDoseLog(buildMedication()))).toBe('applied');
  });
});

describe('with logs on 1, 6 and 10 February', () => {
  async function createLoggedContext() {
    const context = await createMedicationContext();
    const doseLogs = ['2027-02-01', '2027-02-06', '2027-02-10'].map((scheduledDate) =>
      buildDoseLog(context.medication, { scheduledDate }),
    );
    await context.owner.seedRecords('doseLogs', context.child.id, doseLogs);
    return context;
  }

  test.each([
    ['a back-dated amount', 'SCHEDULE_BACKDATED', { effectiveDate: '2027-02-09', dose: 15 }],
    ['a new amount from today', 'applied', { effectiveDate: '2027-02-10', dose: 15 }],
    [
      'a new time from today',
      'SCHEDULE_BACKDATED',
      { effectiveDate: '2027-02-10', times: ['09:00'] },
    ],
    ['a new time from tomorrow', 'applied', { effectiveDate: '2027-02-11', times: ['09:00'] }],
    [
      'a change entered offline on the evening of the 5th',
      'applied',
      { effectiveDate: '2027-02-05', updatedAt: '2027-02-06T03:00:00Z' },
    ],
  ])('%s is answered with %s', async (_, expectedResult, overrides) => {
    const { owner, medication, pushRecord } = await createLoggedContext();
    const schedule = buildSchedule(medication, { updatedAt: TODAY_AT, ...overrides });

    expect(await pushRecord(owner, 'medicationSchedules', schedule)).toBe(expectedResult);
  });

  test.each([{ deletedAt: TODAY_AT }, { effectiveDate: '2027-03-01' }])(
    'a past schedule cannot be given %o',
    async (changes) => {
      const { owner, schedule, pushRecord } = await createLoggedContext();

      expect(
        await pushRecord(owner, 'medicationSchedules', {
          ...schedule,
          ...changes,
          updatedAt: TODAY_AT,
        }),
      ).toBe('SCHEDULE_BACKDATED');
    },
  );

  test('a schedule pushed again after a restore is accepted', async () => {
    const { owner, medication, pushRecord, executeSql } = await createLoggedContext();
    await executeSql(RESTORE_STATEMENT);

    expect(
      await pushRecord(
        owner,
        'medicationSchedules',
        buildSchedule(medication, { updatedAt: TODAY_AT }),
      ),
    ).toBe('applied');
  });
});

test('a retried schedule is not rejected because of a log that arrived in between', async () => {
  const { owner, child, medication, pushRecord } = await createMedicationContext();
  const schedule = buildSchedule(medication, { updatedAt: TODAY_AT });
  await owner.seedRecords('medicationSchedules', child.id, [schedule]);
  await owner.seedRecords('doseLogs', child.id, [buildDoseLog(medication)]);

  expect(await pushRecord(owner, 'medicationSchedules', schedule)).toBe('superseded');
});

test('an amount can be corrected from the start on the day that the medication was entered', async () => {
  const { owner, child, pushRecord } = await createMedicationContext();
  const medication = buildMedication({ createdAt: '2027-02-10T12:00:00Z' });
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('doseLogs', child.id, [
    buildDoseLog(medication, { scheduledDate: '2027-02-10' }),
  ]);

  expect(
    await pushRecord(
      owner,
      'medicationSchedules',
      buildSchedule(medication, { updatedAt: TODAY_AT }),
    ),
  ).toBe('applied');
});

describe('meds:log', () => {
  async function createRecorderContext() {
    const context = await createMedicationContext();
    const ownerLog = buildDoseLog(context.medication);
    await context.owner.seedRecords('doseLogs', context.child.id, [ownerLog]);
    return { ...context, ownerLog, member: await context.createMember({ meds: 'log' }) };
  }

  test.each(['medications', 'medicationSchedules', 'medicationStops', 'schoolBreaks'])(
    'cannot write %s',
    async (collectionName) => {
      const { member, child } = await createRecorderContext();

      expect((await member.pushRecords(collectionName, child.id, [{}])).statusCode).toBe(403);
    },
  );

  test('can undo their own log', async () => {
    const { member, child, medication, pushRecord } = await createRecorderContext();
    const doseLog = buildDoseLog(medication, { scheduledDate: '2027-02-02' });
    await member.seedRecords('doseLogs', child.id, [doseLog]);

    expect(await pushRecord(member, 'doseLogs', { ...doseLog, ...DELETION })).toBe('applied');
  });

  test("cannot undo another user's log", async () => {
    const { member, ownerLog, pushRecord } = await createRecorderContext();

    expect(await pushRecord(member, 'doseLogs', { ...ownerLog, ...DELETION })).toBe('FORBIDDEN');
  });

  test("can push another user's log unchanged, as a retry after losing meds:edit does", async () => {
    const { member, ownerLog, pushRecord } = await createRecorderContext();

    expect(await pushRecord(member, 'doseLogs', ownerLog)).toBe('superseded');
  });

  test("is kept from another user's log by row-level security too", async () => {
    const { member, executeSqlAs } = await createRecorderContext();

    expect(
      await executeSqlAs(
        member,
        'update dose_logs set deleted_at = now(), updated_by = get_user_id() returning id',
      ),
    ).toEqual([]);
  });
});
