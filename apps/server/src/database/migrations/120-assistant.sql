create table chat_messages (
  child_id uuid not null references children on delete cascade,
  user_id uuid not null default get_user_id() references users on delete cascade,
  id uuid not null,
  sequence bigint not null generated always as identity,
  role text not null check (role in ('user', 'assistant')),
  content text not null,
  reply_to_id uuid,
  is_ai_generated boolean not null default false,
  emergency_services jsonb not null,
  note_proposals jsonb not null,
  dose_proposals jsonb not null,
  citations jsonb not null,
  created_at timestamptz not null,
  primary key (child_id, user_id, id),
  unique (child_id, user_id, reply_to_id)
);
create index on chat_messages (user_id, child_id, sequence);

alter table chat_messages enable row level security;
grant select, insert, delete on chat_messages to care_request;
create policy author_access on chat_messages to care_request
  using (
    user_id = get_user_id() and child_id in (select get_permitted_child_ids('assistant', 'use'))
  );

-- A trigger function for memberships. When a member loses an area or the membership, it deletes
-- their rows for that child from the table that the trigger's argument names. That table has the
-- columns child_id and user_id.
create function delete_member_ai_output() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op = 'DELETE' or new.status <> 'active' or exists (
    select from jsonb_each_text(old.rights) as previous (area, level)
    where level <> 'none' and coalesce(new.rights ->> area, 'none') = 'none'
  ) then
    execute format('delete from %I where child_id = $1 and user_id = $2', tg_argv[0])
      using old.child_id, old.user_id;
  end if;
  return null;
end $$;

create trigger delete_chat_messages after update of status, rights or delete on memberships
  for each row when (old.status = 'active')
  execute function delete_member_ai_output('chat_messages');

-- Makes a change of the current user's membership wait until this transaction ends, so that the
-- trigger above also deletes the AI output that this transaction stores.
create function lock_own_membership(target_child_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from memberships where child_id = target_child_id and user_id = get_user_id() for share;
end $$;

-- user_id is the owner whose quota was used. month is "YYYY-MM" in America/Toronto.
create table ai_usage (
  user_id uuid not null references users on delete cascade,
  month text not null,
  requests integer not null check (requests >= 0),
  -- The requests in progress: each reservation's id, and the instant at which it expires.
  reservations jsonb not null default '{}',
  primary key (user_id, month)
);

alter table ai_usage enable row level security;
grant select on ai_usage to care_request;
create policy owner_select on ai_usage for select to care_request using (user_id = get_user_id());
create policy member_select on ai_usage for select to care_request
  using (
    user_id in (
      select owner_id from children where id in (select get_permitted_child_ids('assistant', 'use'))
    )
  );

-- Reserves one request of the owner's quota. Returns false if the counted requests and the
-- unexpired reservations have reached maximum_count. The expiry frees the reservation of a process
-- that crashed, and is far longer than the timeout of an AI call.
create function reserve_ai_request(
  target_child_id uuid, quota_month text, reservation_id text, reserved_at timestamptz,
  maximum_count integer
) returns boolean language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into ai_usage (user_id, month, requests, reservations)
    select owner_id, quota_month, 0,
      jsonb_build_object(reservation_id, reserved_at + interval '5 minutes')
    from get_child_access(target_child_id) where has_right(rights, 'assistant', 'use')
  on conflict (user_id, month) do update
    set reservations = ai_usage.reservations || excluded.reservations
    where maximum_count > ai_usage.requests + (
      select count(*) from jsonb_each_text(ai_usage.reservations) as reservation (id, expires_at)
      where expires_at::timestamptz > reserved_at
    );
  return found;
end $$;

-- Turns a reservation into a counted request.
create function count_ai_request(target_child_id uuid, quota_month text, reservation_id text)
returns void language sql security definer set search_path = public, pg_temp as $$
  update ai_usage set requests = requests + 1, reservations = reservations - reservation_id
  where month = quota_month and reservations ? reservation_id and user_id in (
    select owner_id from get_child_access(target_child_id)
    where has_right(rights, 'assistant', 'use')
  )
$$;

-- AI output that a user reported, for the operator to review.
create table ai_reports (
  id bigint primary key generated always as identity,
  child_id uuid not null references children on delete cascade,
  user_id uuid not null default get_user_id() references users on delete cascade,
  output_kind text not null,
  reason text not null,
  content text not null,
  created_at timestamptz not null
);
create index on ai_reports (child_id);
create index on ai_reports (user_id);

alter table ai_reports enable row level security;
grant insert (child_id, output_kind, reason, content, created_at) on ai_reports to care_request;
create policy member_insert on ai_reports for insert to care_request
  with check (child_id in (select get_permitted_child_ids('assistant', 'use')));
