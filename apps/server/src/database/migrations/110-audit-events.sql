create table audit_events (
  id bigint primary key generated always as identity,
  child_id uuid not null references children on delete cascade,
  actor_id uuid default get_user_id() references users on delete set null,
  action text not null,
  -- The id of the membership or document that the action concerns.
  subject_id uuid,
  -- The rights and expiresAt that an invitation or a change of rights set.
  access_grant jsonb,
  created_at timestamptz not null default now()
);
create index on audit_events (child_id, id);
create index on audit_events (actor_id);

alter table audit_events enable row level security;
grant select, insert (child_id, action, subject_id, access_grant) on audit_events to care_request;
create policy owner_access on audit_events to care_request
  using (child_id in (select get_owned_child_ids()));
create policy member_insert on audit_events for insert to care_request
  with check (
    child_id in (select get_accessible_child_ids())
    and action in ('documentOpened', 'recordExported', 'aiRequested')
    and access_grant is null
  );
