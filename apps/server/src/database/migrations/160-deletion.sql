-- A deletion ends all access in the request, by setting deleted_at. A job then erases the rows.
alter table users add deleted_at timestamptz;
create index on users (deleted_at) where deleted_at is not null;
create index on children (deleted_at) where deleted_at is not null;

-- Marks a child of the current user as deleted. Returns its members and invited users.
create function mark_child_deleted(target_child_id uuid) returns setof uuid
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update children set deleted_at = now() where id = target_child_id and owner_id = get_user_id();
  if not found then
    raise insufficient_privilege using message = format('cannot delete childId=%s', target_child_id);
  end if;

  return query select users.id from memberships join users on users.email = memberships.invite_email
    where memberships.child_id = target_child_id and memberships.status <> 'revoked';
end $$;

-- Marks the current user and their children as deleted. Returns the users whose sync manifest
-- changes, possibly more than once.
create function mark_account_deleted() returns setof uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account_email text;
begin
  select email into strict account_email from users where id = get_user_id() for update;

  return query select mark_child_deleted(child_id) from get_owned_child_ids() as child_id;
  return query select user_id from child_access where child_id in (select get_accessible_child_ids());

  delete from memberships where user_id = get_user_id() or invite_email = account_email;
  delete from devices where user_id = get_user_id();
  -- Releasing the address makes a sign-in before the erasure create a new, empty account.
  update users set deleted_at = now(), email = id::text where id = get_user_id();
end $$;

-- Until the erasure, a credential such as a passkey still names the deleted user. The lock makes a
-- simultaneous sign-in wait for the deletion, or the deletion wait and then delete its device.
create function require_undeleted_user() returns trigger language plpgsql as $$
begin
  perform from users where id = new.user_id and deleted_at is null for key share;
  if not found then
    raise insufficient_privilege using message = format('userId=%s is deleted', new.user_id);
  end if;
  return new;
end $$;

create trigger require_undeleted_user before insert on devices
  for each row execute function require_undeleted_user();

-- The daily erasure of deleted records reads only the tombstones of the large collections.
create index on notes (updated_at) where deleted_at is not null;
create index on dose_logs (updated_at) where deleted_at is not null;
create index on events (updated_at) where deleted_at is not null;
