create table briefs (
  child_id uuid not null references children on delete cascade,
  user_id uuid not null default get_user_id() references users on delete cascade,
  id uuid not null,
  -- Not a foreign key: a brief outlives its event.
  event_id uuid not null,
  event_title text not null,
  event_date date not null,
  lookback_days integer not null check (lookback_days > 0),
  end_date date not null,
  content jsonb not null,
  version integer not null default 1,
  created_at timestamptz not null,
  primary key (child_id, user_id, id)
);
create index on briefs (user_id);

alter table briefs enable row level security;
grant select, insert, update (content, version), delete on briefs to care_request;
create policy author_access on briefs to care_request
  using (
    user_id = get_user_id()
    and child_id in (select get_permitted_child_ids('assistant', 'use'))
    and child_id in (select get_permitted_child_ids('calendar', 'view'))
  );

create trigger delete_briefs after update of status, rights or delete on memberships
  for each row when (old.status = 'active')
  execute function delete_member_ai_output('briefs');
