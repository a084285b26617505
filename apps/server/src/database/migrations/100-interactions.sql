create table interaction_flags (
  medication_id uuid not null,
  other_medication_id uuid not null,
  severity text not null check (severity in ('info', 'caution', 'serious')),
  summary text not null,
  checked_at timestamptz not null
);
call define_collection('interactionFlags', 'interaction_flags', area => 'meds');

-- One row for each child, whose id is the child's id.
create table interaction_checks (
  checked_medications jsonb not null,
  flag_ids uuid[] not null,
  checked_at timestamptz not null
);
call define_collection('interactionChecks', 'interaction_checks', area => 'meds');
