create table notes (
  category text not null check (category in ('sleep', 'food', 'mood', 'behaviour', 'moment')),
  occurred_at timestamptz not null,
  occurred_date date not null,
  text text not null,
  mood_score smallint,
  sleep_hours numeric,
  is_nap boolean,
  antecedent text,
  caregiver_response text,
  duration_minutes integer,
  is_milestone boolean not null,
  tags jsonb not null,
  source text not null check (source in ('manual', 'assistant'))
);
call define_collection('notes', 'notes', area => 'notes');
create index on notes (child_id, occurred_date);
