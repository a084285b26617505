create table children (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  time_zone text not null,
  avatar_key text,
  archived boolean not null default false,
  archived_periods jsonb not null default '[]',
  created_at timestamptz not null,
  -- Ends all access at once. A job then erases the rows and files.
  deleted_at timestamptz
);
create index on children (owner_id);

-- Separate from children, so that row-level security can hide it from a member.
create table child_profiles (
  child_id uuid primary key references children on delete cascade,
  birth_date date,
  diagnoses text[] not null,
  school text,
  notes text,
  emergency_card jsonb
);

create table memberships (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references children on delete cascade,
  user_id uuid references users on delete cascade,
  invite_email text not null,
  status text not null default 'pending' check (status in ('pending', 'active', 'revoked')),
  rights jsonb not null,
  invited_at timestamptz not null,
  expires_at timestamptz,
  -- Whether the member revoked the membership, rather than the owner or an expiry.
  has_left boolean not null default false,
  check (status <> 'active' or user_id is not null)
);
create unique index on memberships (child_id, invite_email) where status <> 'revoked';
create index on memberships (child_id);
create index on memberships (user_id);
create index on memberships (invite_email);
create index on memberships (expires_at) where status <> 'revoked';

-- The only definition of who has access to a child. care_request reads it through the functions
-- below, which restrict it to the current user. The union's branches have no where clause, because
-- PostgreSQL would then scan them whole in a join.
create view child_access as
  select children.id as child_id, children.owner_id, children.time_zone, children.archived,
    grants.user_id, grants.user_id = children.owner_id as is_owner, grants.rights, grants.expires_at
  from children
  join (
    select id as child_id, owner_id as user_id, 'active' as status, null::timestamptz as expires_at,
      '{"notes": "edit", "meds": "edit", "calendar": "edit", "vault": "edit", "insights": "view",
        "assistant": "use", "profile": "view"}'::jsonb as rights
    from children
    union all
    select child_id, user_id, status, expires_at, rights from memberships
  ) as grants on grants.child_id = children.id
  where children.deleted_at is null
    and grants.status = 'active'
    and (grants.expires_at is null or grants.expires_at > now());

create function has_right(rights jsonb, area text, level text) returns boolean
language sql immutable as $$
  select array_position('{none,view,use,log,edit}'::text[], rights ->> area)
    >= array_position('{none,view,use,log,edit}'::text[], level)
$$;

-- These functions are PL/pgSQL because it caches their plans on each connection.
create function get_child_access(target_child_id uuid) returns setof child_access
language plpgsql stable security definer rows 1 set search_path = public, pg_temp as $$
begin
  return query select * from child_access
    where user_id = get_user_id() and child_id = target_child_id;
end $$;

create function get_accessible_child_ids() returns setof uuid
language plpgsql stable security definer rows 4 set search_path = public, pg_temp as $$
begin
  return query select child_id from child_access where user_id = get_user_id();
end $$;

create function get_owned_child_ids() returns setof uuid
language plpgsql stable security definer rows 4 set search_path = public, pg_temp as $$
begin
  return query select id from children where owner_id = get_user_id() and deleted_at is null;
end $$;

create function get_permitted_child_ids(area text, level text) returns setof uuid
language plpgsql stable security definer rows 4 set search_path = public, pg_temp as $$
begin
  return query select child_id from child_access
    where user_id = get_user_id()
      and has_right(rights, area, level)
      and not (archived and level in ('log', 'edit'));
end $$;

alter table children enable row level security;
grant select, insert (id, owner_id, name, time_zone, created_at),
  update (name, time_zone, avatar_key) on children to care_request;
create policy owner_access on children to care_request
  using (owner_id = get_user_id() and deleted_at is null);
create policy member_select on children for select to care_request
  using (id in (select get_accessible_child_ids()));

alter table child_profiles enable row level security;
grant select, insert, update (birth_date, diagnoses, school, notes, emergency_card)
  on child_profiles to care_request;
create policy owner_access on child_profiles to care_request
  using (child_id in (select get_owned_child_ids()));
create policy member_select on child_profiles for select to care_request
  using (child_id in (select get_permitted_child_ids('profile', 'view')));

alter table memberships enable row level security;
grant select, insert (child_id, invite_email, rights, invited_at, expires_at),
  update (rights, invited_at, expires_at) on memberships to care_request;
create policy owner_access on memberships to care_request
  using (child_id in (select get_owned_child_ids()));
create policy member_select on memberships for select to care_request
  using (user_id = get_user_id());

-- The current user's children, with the fields of other users that every member may see.
create view accessible_children with (security_barrier) as
  select children.id, children.owner_id, children.name, children.time_zone, children.avatar_key,
    children.archived, children.archived_periods, children.created_at,
    access.is_owner, access.rights, access.expires_at as access_expires_at,
    owners.email as owner_email, owners.plan, owners.plan_expires_at,
    owners.ai_consent_at is not null as has_owner_ai_consent,
    (
      select jsonb_agg(jsonb_build_object(
        'userId', users.id,
        'displayName', users.display_name,
        'canRecordDoses', exists (
          select from child_access
          where child_id = children.id and user_id = users.id and has_right(rights, 'meds', 'log')
        )
      ) order by users.id)
      from users
      where users.id = any (
        children.owner_id || array(select user_id from memberships where child_id = children.id)
      )
    ) as contributors
  from child_access as access
  join children on children.id = access.child_id
  join users as owners on owners.id = children.owner_id
  where access.user_id = get_user_id();
grant select on accessible_children to care_request;
