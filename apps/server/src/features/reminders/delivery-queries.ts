import type { PushRegistration } from '@care/domain/notifications/push-registration';
import type { ReminderSummary } from '@care/domain/reminders/reminder-content';
import { addMilliseconds, SECOND_MS } from '@care/domain/time/durations';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';

const BATCH_SIZE = 500;
/** Longer than a gateway call with its retries, and shorter than the job's interval. */
const LEASE_DURATION_MS = 45 * SECOND_MS;

export interface RecipientDevice extends PushRegistration {
  deviceId: string;
}

export interface ClaimedReminder extends ReminderSummary {
  id: string;
  expiresAt: string;
  /** The recipients' devices that have neither reported nor received the reminder. */
  devices: RecipientDevice[];
}

const dueDoseCount = sql`(
  select count(*)
  from unnest(dose_medication_ids, dose_scheduled_times) as doses (medication_id, scheduled_time)
  where not exists (
    select from dose_logs
    where child_id = claimed.child_id and scheduled_date = claimed.scheduled_date
      and medication_id = doses.medication_id and scheduled_time = doses.scheduled_time
      and deleted_at is null
  )
)`;

const recipientDevices = sql`(
  select coalesce(json_agg(
    json_build_object('deviceId', devices.id, 'pushToken', push_token, 'platform', push_platform)
  ), '[]')
  from reminder_recipients join devices using (user_id)
  where child_id = claimed.child_id and push_token is not null
    and claimed.id <> all (local_reminder_ids) and devices.id <> all (notified_device_ids)
)`;

/**
 * Leases a batch of reminders whose time has come, in one statement. Unless `completeReminders`
 * follows, as after a crash or a gateway failure, they are claimed again when the lease ends.
 */
export async function claimReminders(database: Database, now: Date): Promise<ClaimedReminder[]> {
  const { rows } = await sql<ClaimedReminder>`
    with claimed as (
      update reminders set next_attempt_at = ${addMilliseconds(now, LEASE_DURATION_MS)}
      where id = any (array(
        select id from reminders where next_attempt_at <= ${now}
        order by next_attempt_at limit ${BATCH_SIZE} for update skip locked
      ))
      returning *
    )
    select claimed.id, child_id, children.name as child_name, kind, scheduled_date, scheduled_time,
      expires_at, ${dueDoseCount} as due_dose_count, ${recipientDevices} as devices
    from claimed join children on children.id = child_id
  `.execute(database);
  return rows;
}

export async function completeReminders(database: Database, reminderIds: string[]): Promise<void> {
  await sql`update reminders set next_attempt_at = null where id = any (${reminderIds})`.execute(
    database,
  );
}

/** Excludes each device from the retry of its reminder. */
export async function recordNotifiedDevices(
  database: Database,
  deliveries: { reminderId: string; deviceId: string }[],
): Promise<void> {
  if (deliveries.length === 0) return;
  const reminderIds = deliveries.map(({ reminderId }) => reminderId);
  const deviceIds = deliveries.map(({ deviceId }) => deviceId);

  await sql`
    update reminders set notified_device_ids = notified_device_ids || device_ids
    from (
      select reminder_id, array_agg(device_id) as device_ids
      from unnest(${reminderIds}::text[], ${deviceIds}::uuid[]) as pairs (reminder_id, device_id)
      group by reminder_id
    ) as deliveries
    where id = reminder_id
  `.execute(database);
}
