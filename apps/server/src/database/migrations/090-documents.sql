create table documents (
  title text not null,
  kind text not null check (kind in ('report', 'form', 'other')),
  doc_date date,
  storage_key text not null,
  mime_type text not null,
  size_bytes integer not null check (size_bytes >= 0),
  has_thumbnail boolean not null default false
);
call define_collection('documents', 'documents', area => 'vault', author_column => 'uploaded_by');

-- An upload that has a signed URL and has not ended. It uses no quota. The row is deleted in the
-- transaction that stores the file, so a row that remains tells the cleanup job what to delete.
create table pending_uploads (
  id uuid primary key,
  child_id uuid not null references children on delete cascade,
  storage_key text not null unique check (starts_with(storage_key, 'child/' || child_id || '/')),
  size_bytes integer not null,
  -- Null for an avatar.
  document_details jsonb,
  thumbnail bytea,
  has_started boolean not null,
  created_at timestamptz not null
);
create index on pending_uploads (child_id);

alter table pending_uploads enable row level security;
grant select, insert, update, delete on pending_uploads to care_request;
create policy editor_access on pending_uploads to care_request
  using (child_id in (select get_permitted_child_ids('vault', 'edit')));

-- Row-level security applies, so a request gets the full total only for its own user.
create function get_used_storage_bytes(target_owner_id uuid) returns bigint
language sql stable as $$
  select coalesce(sum(size_bytes), 0)
  from documents join children on children.id = documents.child_id
  where children.owner_id = target_owner_id
    and children.deleted_at is null and documents.deleted_at is null
$$;

-- Returns the plan and the storage use of the child's owner. Other uploads to that owner's children
-- wait here until the transaction ends, which keeps the quota exact.
create function lock_owner_storage(target_child_id uuid)
returns table (plan text, plan_expires_at timestamptz, used_bytes bigint)
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target_owner_id uuid := (
    select owner_id from children
    where id = target_child_id and id in (select get_permitted_child_ids('vault', 'edit'))
  );
begin
  if target_owner_id is null then
    raise insufficient_privilege
      using message = format('cannot upload to childId=%s', target_child_id);
  end if;

  perform pg_advisory_xact_lock(hashtextextended('storage:' || target_owner_id, 0));
  return query select users.plan, users.plan_expires_at, get_used_storage_bytes(users.id)
    from users where users.id = target_owner_id;
end $$;
