create table events (
  type text not null check (type in ('appointment', 'task')),
  title text not null,
  start_at timestamptz not null,
  end_at timestamptz check (end_at >= start_at),
  location text,
  notes text,
  done boolean not null,
  series_id uuid
);
call define_collection('events', 'events', area => 'calendar');
create index on events (child_id, start_at);
