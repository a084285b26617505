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
