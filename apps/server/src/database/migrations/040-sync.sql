-- One row. Restoring a backup sets a new epoch, which makes every device sync from the start.
create table sync_state (sync_epoch uuid not null);
insert into sync_state values (gen_random_uuid());

alter table sync_state enable row level security;
grant select on sync_state to care_request;
create policy user_select on sync_state for select to care_request
  using (get_user_id() is not null);

create table collections (name text primary key, area text not null, write_level text not null);
alter table collections enable row level security;

create table collection_versions (
  child_id uuid not null references children on delete cascade,
  collection text not null references collections,
  version bigint not null,
  -- The counter in the last restored backup. A row above it was written after the restore.
  backup_version bigint not null default 0,
  primary key (child_id, collection)
);
alter table collection_versions enable row level security;

create view visible_collection_versions with (security_barrier) as
  select child_id, collection, version, backup_version
  from collection_versions
  join collections on collections.name = collection
  join child_access using (child_id)
  where user_id = get_user_id() and has_right(rights, area, 'view');
grant select on visible_collection_versions to care_request;

-- Returns the counter after adding version_count. Its row stays locked until the transaction ends,
-- so the versions of a collection commit in order and a cursor skips no row.
create function advance_collection_version(
  target_child_id uuid, collection_name text, version_count integer
) returns bigint language plpgsql security definer set search_path = public, pg_temp as $$
declare
  new_version bigint;
begin
  insert into collection_versions
    select child_id, name, version_count
    from child_access join collections on name = collection_name
    where child_id = target_child_id and user_id = get_user_id()
      and has_right(rights, area, write_level)
  on conflict (child_id, collection)
    do update set version = collection_versions.version + version_count
  returning version into new_version;

  if not found then
    raise insufficient_privilege
      using message = format('cannot write %s of childId=%s', collection_name, target_child_id);
  end if;
  return new_version;
end $$;

-- Adds the sync columns, their indexes and row-level security to table_name, which holds only
-- the record's own fields. The primary key includes child_id, so ids never collide across children.
create procedure define_collection(
  collection_name text, table_name regclass, area text,
  write_level text default 'edit', author_column text default 'author_id'
) language plpgsql as $$
declare
  field_columns text := (
    select string_agg(quote_ident(attname), ', ')
    from pg_attribute where attrelid = table_name and attnum > 0
  );
begin
  insert into collections values (collection_name, area, write_level);

  execute format($statements$
    alter table %1$s
      add child_id uuid not null references children on delete cascade,
      add id uuid not null,
      add %4$I uuid references users on delete set null,
      add updated_by uuid references users on delete set null,
      add updated_at timestamptz not null,
      add deleted_at timestamptz,
      add version bigint not null,
      add primary key (child_id, id),
      enable row level security;
    create index on %1$s (child_id, version);
    create index on %1$s (%4$I);
    create index on %1$s (updated_by);

    grant select, insert, update (%5$s, updated_by, updated_at, deleted_at, version)
      on %1$s to care_request;
    create policy permitted_select on %1$s for select to care_request
      using (child_id in (select get_permitted_child_ids(%2$L, 'view')));
    create policy permitted_insert on %1$s for insert to care_request
      with check (
        child_id in (select get_permitted_child_ids(%2$L, %3$L))
        and %4$I = get_user_id() and updated_by = get_user_id()
      );
    create policy permitted_update on %1$s for update to care_request
      using (child_id in (select get_permitted_child_ids(%2$L, %3$L)))
      with check (updated_by = get_user_id());
  $statements$, table_name, area, write_level, author_column, field_columns);
end $$;
