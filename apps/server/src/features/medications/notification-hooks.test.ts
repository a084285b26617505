import { endpoints } from '@care/domain/api/endpoints';
import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
  buildSchoolBreak,
  buildStop,
} from '@care/domain/test/build-medication';
import { describe, expect, test } from 'vitest';

import { createMedicationContext } from '../../../test/medication-context.ts';
import { listPushTokens, registerPushToken } from '../../../test/push-tokens.ts';

const updatedAt = '2027-02-10T16:00:00.000Z';

/** Each user's push token is their key in `users`. */
async function createMembersContext() {
  const context = await createMedicationContext();
  const users = {
    owner: context.owner,
    recorder: await context.createMember({ meds: 'log' }),
    editor: await context.createMember({ meds: 'edit' }),
    viewer: await context.createMember({ meds: 'view' }),
  };
  for (const [pushToken, user] of Object.entries(users)) await registerPushToken(user, pushToken);

  async function listRecipients() {
    await context.runQueuedJobs();
    return listPushTokens(context.pushSender.sentMessages);
  }
  return { ...context, ...users, listRecipients };
}

describe('a change', () => {
  test.each([
    [
      'a dose',
      'medicationSchedules',
      (medication) => buildSchedule(medication, { effectiveDate: '2027-02-11', dose: 15 }),
    ],
    ['a stop', 'medicationStops', (medication) => buildStop(medication)],
    [
      'endDate',
      'medications',
      (medication) => ({ ...medication, updatedAt, endDate: '2027-02-10' }),
    ],
    [
      'deletedAt',
      'medications',
      (medication) => ({ ...medication, updatedAt, deletedAt: updatedAt }),
    ],
    ["today's school break", 'schoolBreaks', () => buildSchoolBreak('2027-02-10')],
  ])(
    'of %s notifies the others who give doses, once despite a retry',
    async (_, collectionName, buildRecord) => {
      const { owner, medication, pushRecord, listRecipients } = await createMembersContext();
      const record = buildRecord(medication);

      await pushRecord(owner, collectionName, record);
      await pushRecord(owner, collectionName, record);

      expect(await listRecipients()).toEqual(['editor', 'recorder']);
    },
  );

  test('notifies a member with meds:view who has turned reminders on', async () => {
    const { owner, viewer, child, medication, pushRecord, listRecipients } =
      await createMembersContext();
    await viewer.sendRequest(endpoints.setReminderSetting, {
      params: { childId: child.id },
      body: { isEnabled: true },
    });

    await pushRecord(owner, 'medicationStops', buildStop(medication));

    expect(await listRecipients()).toContain('viewer');
  });

  test('opens the medication without naming it', async () => {
    const { owner, child, medication, pushRecord, runQueuedJobs, pushSender } =
      await createMembersContext();

    await pushRecord(owner, 'medicationStops', buildStop(medication));
    await runQueuedJobs();

    expect(pushSender.sentMessages[0].target).toEqual({
      childId: child.id,
      route: `/medication?medicationId=${medication.id}`,
    });
    expect(JSON.stringify(pushSender.sentMessages)).not.toContain(medication.name);
  });
});

test('a new medication notifies nobody', async () => {
  const { owner, pushRecord, listRecipients } = await createMembersContext();
  const medication = buildMedication();

  await pushRecord(owner, 'medications', medication);
  await pushRecord(owner, 'medicationSchedules', buildSchedule(medication));

  expect(await listRecipients()).toEqual([]);
});

test('a school break next month notifies nobody', async () => {
  const { owner, pushRecord, listRecipients } = await createMembersContext();

  await pushRecord(owner, 'schoolBreaks', buildSchoolBreak('2027-03-15', '2027-03-19'));

  expect(await listRecipients()).toEqual([]);
});

describe('two taken logs of one dose, pushed at the same time', () => {
  async function createDuplicateContext() {
    const context = await createMembersContext();
    const { recorder, editor, medication, pushRecord } = context;
    const recorderLog = buildDoseLog(medication);
    await Promise.all([
      pushRecord(recorder, 'doseLogs', recorderLog),
      pushRecord(editor, 'doseLogs', buildDoseLog(medication)),
    ]);
    return { ...context, recorderLog };
  }

  test('alert both recorders and the owner', async () => {
    const { listRecipients } = await createDuplicateContext();

    expect(await listRecipients()).toEqual(['editor', 'owner', 'recorder']);
  });

  test("cause an alert with the poison centre's number", async () => {
    const { runQueuedJobs, pushSender } = await createDuplicateContext();

    await runQueuedJobs();

    expect(pushSender.sentMessages[0].body).toContain('1-844-764-7669');
  });

  test('do not alert again when a log is edited', async () => {
    const { recorder, recorderLog, pushRecord, listRecipients } = await createDuplicateContext();

    await pushRecord(recorder, 'doseLogs', {
      ...recorderLog,
      updatedAt,
      comment: 'Called the pharmacy',
    });

    expect(await listRecipients()).toHaveLength(3);
  });

  test('do not alert a recorder whose access has ended', async () => {
    const { recorder, executeSql, listRecipients } = await createDuplicateContext();

    await executeSql("update memberships set status = 'revoked' where id = $1", [
      recorder.membershipId,
    ]);

    expect(await listRecipients()).toEqual(['editor', 'owner']);
  });
});
