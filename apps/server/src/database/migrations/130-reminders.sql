-- Push notifications

-- A token identifies an installation of the app. When another user signs in on it, the token moves,
-- so that the previous user's notifications stop.
create function set_push_token(device_id uuid, new_token text, new_platform text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(new_token, 0));
  update devices set push_token = null where push_token = new_token and id <> device_id;
  update devices set push_token = new_token, push_platform = new_platform
    where id = device_id and user_id = get_user_id();

  if not found then
    raise insufficient_privilege using message = format('cannot write deviceId=%s', device_id);
  end if;
end $$;

-- One job for each device, so that a retry repeats no other device's notification.
-- Ten attempts span about 3.5 hours.
create function enqueue_push_notifications(user_ids uuid[], content json) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.add_job(
    'notifyDevice', json_build_object('deviceId', id, 'content', content), max_attempts => 10
  ) from devices where user_id = any (user_ids) and push_token is not null;
end $$;

-- Recipients of reminders

alter table devices add local_reminder_ids text[] not null default '{}';
grant update (local_reminder_ids) on devices to care_request;

create table reminder_settings (
  child_id uuid not null references children on delete cascade,
  user_id uuid not null references users on delete cascade,
  is_enabled boolean not null,
  primary key (child_id, user_id)
);
create index on reminder_settings (user_id);

alter table reminder_settings enable row level security;
grant select, insert, update (is_enabled) on reminder_settings to care_request;
create policy own_settings on reminder_settings to care_request
  using (user_id = get_user_id() and child_id in (select get_permitted_child_ids('meds', 'view')));

-- Without a setting, reminders are on for the users who can record doses.
create view reminder_recipients as
  select child_id, user_id
  from child_access left join reminder_settings using (child_id, user_id)
  where case
    when is_enabled is null then has_right(rights, 'meds', 'log')
    else is_enabled and has_right(rights, 'meds', 'view')
  end;

create function are_reminders_enabled(target_child_id uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (
    select from reminder_recipients where child_id = target_child_id and user_id = get_user_id()
  );
end $$;

-- Upcoming reminders

create table reminders (
  id text collate "C" primary key,
  child_id uuid not null references children on delete cascade,
  kind text not null check (kind in ('initial', 'followUp')),
  scheduled_date date not null,
  scheduled_time text not null,
  -- Parallel arrays, with one element for each dose.
  dose_medication_ids uuid[] not null,
  dose_scheduled_times text[] not null,
  expires_at timestamptz not null,
  -- Null once sent. The row stays until it expires, so that a refresh does not insert it again.
  next_attempt_at timestamptz,
  -- The devices that a partly failed attempt reached.
  notified_device_ids uuid[] not null default '{}'
);
create index on reminders (child_id);
create index on reminders (next_attempt_at) where next_attempt_at is not null;
alter table reminders enable row level security;

-- When each child's rows in reminders are next computed.
create table reminder_refreshes (
  child_id uuid primary key references children on delete cascade,
  refresh_at timestamptz not null
);
create index on reminder_refreshes (refresh_at);
alter table reminder_refreshes enable row level security;

-- The trigger's argument names the column that holds the child's id. The upsert waits for a refresh
-- in progress, which has read the old records, and then requests another.
create function request_reminder_refresh() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into reminder_refreshes values ((to_jsonb(new) ->> tg_argv[0])::uuid, 'epoch')
  on conflict (child_id)
    do update set refresh_at = 'epoch' where reminder_refreshes.refresh_at <> 'epoch';

  if found then
    perform enqueue_job('refreshReminders', '{}');
  end if;
  return null;
end $$;

create trigger request_reminder_refresh after insert or update on medications
  for each row execute function request_reminder_refresh('child_id');
create trigger request_reminder_refresh after insert or update on medication_schedules
  for each row execute function request_reminder_refresh('child_id');
create trigger request_reminder_refresh after insert or update on medication_stops
  for each row execute function request_reminder_refresh('child_id');
create trigger request_reminder_refresh after insert or update on school_breaks
  for each row execute function request_reminder_refresh('child_id');
create trigger request_reminder_refresh after update on children
  for each row when (old.time_zone <> new.time_zone or old.archived <> new.archived)
  execute function request_reminder_refresh('id');
