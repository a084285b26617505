import { expect, test } from 'vitest';

import { selectLocalReminders } from './local-reminders.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time/durations.ts';

const now = new Date('2027-02-01T12:00Z');
const device = { userId: 'dana', canReceivePush: true, now, previousIds: [] };
const dana = { userId: 'dana', canRecordDoses: true };

function buildReminder({ child, ...overrides } = {}) {
  return {
    id: 'reminder-id',
    kind: 'initial',
    remindAt: addMilliseconds(now, HOUR_MS),
    doses: [{ status: 'due' }],
    child: { contributors: [dana], accessExpiresAt: null, ...child },
    ...overrides,
  };
}

test('schedules the 60 earliest reminders', () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    buildReminder({ remindAt: addMilliseconds(now, (index + 1) * MINUTE_MS) }),
  );

  const { upcoming } = selectLocalReminders(reminders.toReversed(), device);

  expect(upcoming).toEqual(reminders.slice(0, 60));
});

test('omits a reminder whose doses are all recorded', () => {
  const reminder = buildReminder({ doses: [{ status: 'taken' }, { status: 'skipped' }] });

  expect(selectLocalReminders([reminder], device).upcoming).toEqual([]);
});

test("omits a reminder after the end of the user's membership", () => {
  const reminder = buildReminder({ child: { accessExpiresAt: '2027-02-01T12:30:00.000Z' } });

  expect(selectLocalReminders([reminder], device).upcoming).toEqual([]);
});

test.each([
  { canReceivePush: true, canRecordDoses: true, expectedCount: 0 },
  { canReceivePush: true, canRecordDoses: false, expectedCount: 1 },
  { canReceivePush: false, canRecordDoses: true, expectedCount: 1 },
])(
  'with canReceivePush=$canReceivePush and a member with canRecordDoses=$canRecordDoses, $expectedCount follow-up is local',
  ({ canReceivePush, canRecordDoses, expectedCount }) => {
    const contributors = [dana, { userId: 'sam', canRecordDoses }];
    const reminder = buildReminder({ kind: 'followUp', child: { contributors } });

    const { upcoming } = selectLocalReminders([reminder], { ...device, canReceivePush });

    expect(upcoming).toHaveLength(expectedCount);
  },
);

test('a past reminder stays selected only if the device had scheduled it', () => {
  const scheduledReminder = buildReminder({ id: 'scheduled', remindAt: now });
  const otherReminder = buildReminder({ id: 'other', remindAt: now });

  const selection = selectLocalReminders([scheduledReminder, otherReminder], {
    ...device,
    previousIds: ['scheduled'],
  });

  expect(selection).toEqual({ upcoming: [], elapsed: [scheduledReminder] });
});
