import { buildDoseLog } from '@care/domain/test/build-medication';
import { describe, expect, test, vi } from 'vitest';

import { listPushTokens, registerPushToken } from '../../../test/push-tokens.ts';
import { createReminderContext, getTorontoInstant } from '../../../test/reminder-context.ts';
import { seedDueReminders } from '../../../test/seed-due-reminders.ts';
import { createTestContext, startServerForTest } from '../../../test/test-context.ts';

const SCHEDULED_AT = getTorontoInstant('08:00');

/** Starts the job on a second server, and returns once its gateway holds a message unanswered. */
async function startHangingRun() {
  const gatewayResponse = Promise.withResolvers();
  const sendNotification = vi.fn(() => gatewayResponse.promise);
  const server = await startServerForTest({ pushSender: { sendNotification } });
  server.clock.setTime(SCHEDULED_AT);

  const run = server.runJob('sendReminders');
  await expect.poll(() => sendNotification).toHaveBeenCalled();

  /** Answers the gateway calls, and returns their messages when the job ends. */
  async function finishRun() {
    gatewayResponse.resolve('sent');
    await run;
    return sendNotification.mock.calls.flat();
  }
  return { pool: server.pool, finishRun };
}

describe('timing', () => {
  test('sends one reminder at the scheduled time', async () => {
    const { runJobsAt } = await createReminderContext();

    expect(await runJobsAt('07:59')).toHaveLength(0);
    expect(await runJobsAt('08:00')).toHaveLength(1);
    expect(await runJobsAt('08:01')).toHaveLength(0);
  });

  test('a reminder names the child and the time, and opens its doses', async () => {
    const { child, runJobsAt } = await createReminderContext();

    expect(await runJobsAt('08:00')).toEqual([
      {
        pushToken: 'owner',
        platform: 'ios',
        notificationId: `${child.id}:initial:2027-02-01T13:00Z`,
        expiresAt: getTorontoInstant('08:30'),
        title: 'Reminder for Maya',
        body: '1 medication scheduled for 8:00 a.m.',
        channel: 'doses',
        target: { route: '/doses?date=2027-02-01&time=08:00', childId: child.id },
      },
    ]);
  });

  test('sends one follow-up after 30 minutes', async () => {
    const { runJobsAt } = await createReminderContext();
    await runJobsAt('08:00');

    expect(await runJobsAt('08:30')).toMatchObject([{ title: 'Follow-up for Maya' }]);
    expect(await runJobsAt('09:00')).toEqual([]);
  });

  test('after an outage of an hour, sends only the follow-up', async () => {
    const { clock, runJob, pushSender } = await createReminderContext();

    clock.setTime(getTorontoInstant('09:00'));
    await runJob('sendReminders');

    expect(pushSender.sentMessages).toMatchObject([{ title: 'Follow-up for Maya' }]);
  });

  test('after an outage, sends nothing for a dose that is already missed', async () => {
    const { clock, runJob, pushSender } = await createReminderContext();

    clock.setTime(getTorontoInstant('12:00'));
    await runJob('sendReminders');

    expect(pushSender.sentMessages).toEqual([]);
  });
});

describe('dose status', () => {
  test.each(['taken', 'skipped'])('nobody is reminded of a dose that is %s', async (status) => {
    const { medication, createMember, seedRecord, runJobsAt } = await createReminderContext();
    await registerPushToken(await createMember({ meds: 'log' }), 'member');

    await seedRecord('doseLogs', buildDoseLog(medication, { status }));

    expect(await runJobsAt('08:00')).toEqual([]);
    expect(await runJobsAt('08:30')).toEqual([]);
  });

  test('a dose whose log was undone gets its reminder', async () => {
    const { medication, seedRecord, runJobsAt } = await createReminderContext();
    const deletedAt = getTorontoInstant('07:00');

    await seedRecord('doseLogs', buildDoseLog(medication, { deletedAt }));

    expect(await runJobsAt('08:00')).toHaveLength(1);
  });

  test("a log of Monday's dose leaves Tuesday's reminder", async () => {
    const { medication, seedRecord, runJobsAt } = await createReminderContext();

    await seedRecord('doseLogs', buildDoseLog(medication, { scheduledDate: '2027-02-01' }));

    expect(await runJobsAt('08:00', '2027-02-02')).toHaveLength(1);
  });

  test('two medications at 08:00 share one reminder', async () => {
    const { addMedication, runJobsAt } = await createReminderContext();

    await addMedication({ times: ['08:00'] });

    expect(await runJobsAt('08:00')).toMatchObject([
      { body: '2 medications scheduled for 8:00 a.m.' },
    ]);
  });

  test('the follow-up covers only the medication that was not given', async () => {
    const { addMedication, seedRecord, runJobsAt } = await createReminderContext();

    await seedRecord('doseLogs', buildDoseLog(await addMedication({ times: ['08:00'] })));

    expect(await runJobsAt('08:30')).toMatchObject([
      { body: expect.stringMatching(/^1 medication /) },
    ]);
  });

  test("an archived child's reminders continue, without follow-ups", async () => {
    const { executeSql, runJobsAt } = await createReminderContext();

    await executeSql('update children set archived = true');

    expect(await runJobsAt('08:00')).toHaveLength(1);
    expect(await runJobsAt('08:30')).toHaveLength(0);
  });

  test('a deleted child has no reminders', async () => {
    const { executeSql, runJobsAt } = await createReminderContext();

    await executeSql('update children set deleted_at = now()');

    expect(await runJobsAt('08:00')).toEqual([]);
  });
});

describe('faults', () => {
  test('the next run retries only the device that failed', async () => {
    const { createMember, pushSender, runJobsAt } = await createReminderContext();
    await registerPushToken(await createMember({ meds: 'log' }), 'member');
    pushSender.failingTokens.add('member');
    await runJobsAt('08:00');

    pushSender.failingTokens.clear();

    expect(listPushTokens(await runJobsAt('08:01'))).toEqual(['member']);
  });

  test('removes a token that the gateway rejects', async () => {
    const { pushSender, executeSql, runJobsAt } = await createReminderContext();
    pushSender.invalidTokens.add('owner');

    await runJobsAt('08:00');

    expect(await executeSql('select push_token from devices')).toEqual([{ push_token: null }]);
  });

  test('another server leaves a claimed reminder alone during its lease', async () => {
    const { runJobsAt } = await createReminderContext();
    const { finishRun } = await startHangingRun();

    expect(await runJobsAt('08:00')).toHaveLength(0);
    expect(await finishRun()).toHaveLength(1);
  });

  test('a hanging gateway holds no database connection', async () => {
    const context = await createTestContext();
    await seedDueReminders(context.pool, 2000, SCHEDULED_AT);

    const { pool, finishRun } = await startHangingRun();

    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
    await finishRun();
  });

  test('a hanging gateway does not block a dose log', async () => {
    const { owner, child, medication } = await createReminderContext();
    const { finishRun } = await startHangingRun();

    const response = await owner.pushRecords('doseLogs', child.id, [buildDoseLog(medication)]);

    expect(response.body.results).toMatchObject([{ status: 'applied' }]);
    await finishRun();
  });
});
