create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text,
  birth_date date not null,
  region text not null,
  ai_consent_at timestamptz,
  plan text not null default 'free' check (plan in ('free', 'core', 'pro')),
  plan_expires_at timestamptz,
  created_at timestamptz not null
);

alter table users enable row level security;
grant select, update (display_name, ai_consent_at) on users to care_request;
create policy own_user on users to care_request using (id = get_user_id());

create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  name text,
  refresh_token_hash text not null unique,
  previous_refresh_token_hash text unique,
  push_token text unique,
  push_platform text check (push_platform in ('ios', 'android')),
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  expires_at timestamptz not null
);
create index on devices (user_id);

alter table devices enable row level security;
grant select (id, user_id, name, push_platform, created_at, refreshed_at, expires_at), delete
  on devices to care_request;
create policy own_devices on devices to care_request using (user_id = get_user_id());

create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);
alter table sign_in_codes enable row level security;

-- The layout that rate-limiter-flexible requires. `expire` is in epoch milliseconds.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
alter table rate_limits enable row level security;
