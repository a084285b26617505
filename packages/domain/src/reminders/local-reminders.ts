import { compareRemindAt } from './list-reminders.ts';
import { countDueDoses, type Reminder } from './reminder.ts';
import type { Child } from '../children/child.ts';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '../time/durations.ts';

export const LOCAL_LOOKAHEAD_MS = 48 * HOUR_MS;
/** iOS keeps 64 pending notifications. */
const MAXIMUM_SCHEDULED_COUNT = 60;
export const MAXIMUM_REPORTED_REMINDER_COUNT = 2 * MAXIMUM_SCHEDULED_COUNT;
/** A trigger time must still be in the future when the system receives it. */
const SCHEDULING_MARGIN_MS = 5 * SECOND_MS;

export interface ChildReminder extends Reminder {
  child: Pick<Child, 'name' | 'contributors' | 'accessExpiresAt'>;
}

interface DeviceState {
  userId: string;
  /** True if the device is online and has a push token. */
  canReceivePush: boolean;
  now: Date;
  /** The ids of the previous selection. */
  previousIds: string[];
}

export interface LocalReminders {
  /** The reminders to schedule. */
  upcoming: ChildReminder[];
  /** Scheduled earlier, and now past. They stay reported, so that a late server repeats none. */
  elapsed: ChildReminder[];
}

/** A closed app cannot cancel a follow-up for a dose that another user records. */
function isPushedByServer({ kind, child }: ChildReminder, device: DeviceState): boolean {
  const canOthersRecord = child.contributors.some(
    ({ userId, canRecordDoses }) => canRecordDoses && userId !== device.userId,
  );
  return kind === 'followUp' && device.canReceivePush && canOthersRecord;
}

function isWithinMembership({ remindAt, child }: ChildReminder): boolean {
  return child.accessExpiresAt === null || remindAt < new Date(child.accessExpiresAt);
}

/** Selects the reminders that the device shows by itself. The server pushes the others. */
export function selectLocalReminders(
  reminders: ChildReminder[],
  device: DeviceState,
): LocalReminders {
  const cutoffAt = addMilliseconds(device.now, SCHEDULING_MARGIN_MS);
  const dueReminders = reminders
    .filter((reminder) => countDueDoses(reminder) > 0 && isWithinMembership(reminder))
    .sort(compareRemindAt);

  return {
    upcoming: dueReminders
      .filter((reminder) => reminder.remindAt > cutoffAt && !isPushedByServer(reminder, device))
      .slice(0, MAXIMUM_SCHEDULED_COUNT),
    elapsed: dueReminders
      .filter(({ id, remindAt }) => remindAt <= cutoffAt && device.previousIds.includes(id))
      .slice(-MAXIMUM_SCHEDULED_COUNT),
  };
}
