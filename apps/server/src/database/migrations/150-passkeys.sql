create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  credential_id text not null unique,
  public_key bytea not null,
  signature_count bigint not null,
  device_name text,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index on passkeys (user_id);

alter table passkeys enable row level security;
grant select, insert, delete on passkeys to care_request;
create policy own_passkeys on passkeys to care_request using (user_id = get_user_id());

create table passkey_challenges (
  challenge text primary key,
  -- The user who is adding a passkey. Null for a sign-in.
  user_id uuid references users on delete cascade,
  expires_at timestamptz not null
);
create index on passkey_challenges (user_id);
alter table passkey_challenges enable row level security;
