import type pg from 'pg';

/**
 * Inserts `familyCount` owners, each with one device and one child who has a reminder at
 * `remindAt`. Each device's token is its user's id.
 */
export async function seedDueReminders(
  pool: pg.Pool,
  familyCount: number,
  remindAt: string,
): Promise<void> {
  await pool.query(
    `with new_users as (
       insert into users (email, birth_date, region, created_at)
       select gen_random_uuid() || '@example.com', '1988-04-12', 'CA-ON', $2
       from generate_series(1, $1) returning id
     ), new_devices as (
       insert into devices (
         user_id, refresh_token_hash, push_token, push_platform, created_at, refreshed_at, expires_at
       ) select id, id, id, 'ios', $2, $2, $2::timestamptz + '90 days' from new_users
     ), new_children as (
       insert into children (id, owner_id, name, time_zone, created_at)
       select gen_random_uuid(), id, 'Maya', 'America/Toronto', $2 from new_users returning id
     )
     insert into reminders (
       id, child_id, kind, scheduled_date, scheduled_time, dose_medication_ids,
       dose_scheduled_times, expires_at, next_attempt_at
     )
     select id || to_char($2 at time zone 'UTC', '":initial:"YYYY-MM-DD"T"HH24:MI"Z"'), id,
       'initial', $2, '08:00', array[gen_random_uuid()], '{08:00}', $2 + '30 minutes', $2
     from new_children`,
    [familyCount, remindAt],
  );
}
