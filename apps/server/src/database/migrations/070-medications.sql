create table medications (
  name text not null,
  start_date date not null,
  end_date date,
  prescriber text,
  instructions text,
  reminders boolean not null,
  created_at timestamptz not null,
  inventory_count numeric,
  inventory_counted_at timestamptz
);
call define_collection('medications', 'medications', area => 'meds');

create table medication_schedules (
  medication_id uuid not null,
  effective_date date not null,
  strength text,
  dose numeric not null,
  dose_overrides jsonb,
  unit text not null,
  units_per_dose numeric,
  times jsonb not null,
  frequency text not null,
  days_of_week jsonb not null,
  minimum_interval_minutes integer,
  maximum_doses_per_24_hours integer
);
call define_collection('medicationSchedules', 'medication_schedules', area => 'meds');

create table medication_stops (
  medication_id uuid not null,
  start_date date not null,
  end_date date,
  restarted_at timestamptz
);
call define_collection('medicationStops', 'medication_stops', area => 'meds');

create table school_breaks (start_date date not null, end_date date not null);
call define_collection('schoolBreaks', 'school_breaks', area => 'meds');

create table dose_logs (
  medication_id uuid not null,
  scheduled_date date,
  scheduled_time text,
  status text not null check (status in ('taken', 'skipped')),
  dose numeric not null,
  unit text not null,
  units_per_dose numeric,
  comment text,
  administered_at timestamptz,
  recorded_at timestamptz not null,
  same_dose_as_log_id uuid
);
call define_collection(
  'doseLogs', 'dose_logs', area => 'meds', write_level => 'log', author_column => 'recorded_by'
);
create index on dose_logs (child_id, scheduled_date, administered_at);

-- meds:log changes only the user's own logs.
create policy recorder_update on dose_logs as restrictive for update to care_request
  using (
    recorded_by = get_user_id() or child_id in (select get_permitted_child_ids('meds', 'edit'))
  );

-- The logs that a duplicate dose alert has covered, so that editing one does not repeat the alert.
create table duplicate_dose_alerts (
  child_id uuid not null references children on delete cascade,
  dose_log_id uuid not null,
  primary key (child_id, dose_log_id)
);
alter table duplicate_dose_alerts enable row level security;

create function get_sync_epoch() returns uuid language sql stable as
$$ select sync_epoch from public.sync_state $$;

-- Differs from the current epoch once the child has been restored from a backup.
alter table children add initial_sync_epoch uuid default get_sync_epoch();
