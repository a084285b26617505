import { endpoints } from '@care/domain/api/endpoints';
import { describe, expect, test } from 'vitest';

import { listPushTokens, registerPushToken } from '../../../test/push-tokens.ts';
import { createReminderContext } from '../../../test/reminder-context.ts';

function setReminderSetting(user, child, isEnabled) {
  return user.sendRequest(endpoints.setReminderSetting, {
    params: { childId: child.id },
    body: { isEnabled },
  });
}

function reportLocalReminders(user, reminderIds) {
  return user.sendRequest(endpoints.reportLocalReminders, { body: { reminderIds } });
}

async function createContextWithMember(rights, membershipOptions) {
  const context = await createReminderContext();
  const member = await context.createMember(rights, membershipOptions);
  await registerPushToken(member, 'member');
  return { ...context, member };
}

describe('recipients', () => {
  test.each([
    { meds: 'edit', expectedTokens: ['member', 'owner'] },
    { meds: 'log', expectedTokens: ['member', 'owner'] },
    { meds: 'view', expectedTokens: ['owner'] },
    { meds: 'none', expectedTokens: ['owner'] },
  ])(
    'with meds:$meds, the default recipients are $expectedTokens',
    async ({ meds, expectedTokens }) => {
      const { runJobsAt } = await createContextWithMember({ meds });

      expect(listPushTokens(await runJobsAt('08:00'))).toEqual(expectedTokens);
    },
  );

  test.each([{ status: 'pending' }, { status: 'revoked' }, { expiresAt: '2020-01-01T00:00:00Z' }])(
    'a membership with %o gives no reminder',
    async (membershipOptions) => {
      const { runJobsAt } = await createContextWithMember({ meds: 'edit' }, membershipOptions);

      expect(listPushTokens(await runJobsAt('08:00'))).toEqual(['owner']);
    },
  );

  test('a member with meds:view can turn reminders on', async () => {
    const { member, child, runJobsAt } = await createContextWithMember({ meds: 'view' });

    await setReminderSetting(member, child, true);

    expect(listPushTokens(await runJobsAt('08:00'))).toEqual(['member', 'owner']);
  });

  test('turning reminders off affects only that user', async () => {
    const { owner, child, runJobsAt } = await createContextWithMember({ meds: 'log' });

    await setReminderSetting(owner, child, false);

    expect(listPushTokens(await runJobsAt('08:00'))).toEqual(['member']);
  });

  test('a member who turned reminders on gets none after losing meds:view', async () => {
    const { member, child, executeSql, runJobsAt } = await createContextWithMember({
      meds: 'view',
    });
    await setReminderSetting(member, child, true);

    await executeSql(`update memberships set rights = rights || '{"meds": "none"}'`);

    expect(listPushTokens(await runJobsAt('08:00'))).toEqual(['owner']);
  });

  test('a member without meds:view cannot turn reminders on', async () => {
    const { member, child } = await createContextWithMember({ notes: 'edit' });

    const response = await setReminderSetting(member, child, true);

    expect(response.statusCode).toBe(403);
  });
});

describe('reports of local reminders', () => {
  test("a reported reminder is pushed only to the user's other devices", async () => {
    const { owner, child, createUser, runJobsAt } = await createReminderContext();
    await registerPushToken(await createUser({ email: owner.email }), 'second-device');

    await reportLocalReminders(owner, [`${child.id}:initial:2027-02-01T13:00Z`]);

    expect(listPushTokens(await runJobsAt('08:00'))).toEqual(['second-device']);
  });

  test('each report replaces the last', async () => {
    const { owner, child, runJobsAt } = await createReminderContext();
    await reportLocalReminders(owner, [`${child.id}:initial:2027-02-01T13:00Z`]);

    await reportLocalReminders(owner, []);

    expect(listPushTokens(await runJobsAt('08:00'))).toEqual(['owner']);
  });

  test('rejects a malformed id', async () => {
    const { owner } = await createReminderContext();

    const response = await reportLocalReminders(owner, ['\u0000']);

    expect(response.statusCode).toBe(400);
  });
});
