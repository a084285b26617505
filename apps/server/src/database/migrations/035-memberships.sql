-- care_request cannot write the status or the user_id of a membership. These functions are the only
-- ways to change them.

-- The pending memberships that are addressed to the current user's verified address.
create view received_invitations with (security_barrier) as
  select memberships.id as membership_id, memberships.rights, memberships.expires_at,
    children.id as child_id, children.name as child_name, children.time_zone,
    owners.display_name as owner_name, owners.email as owner_email
  from users as invitees
  join memberships on memberships.invite_email = invitees.email
  join children on children.id = memberships.child_id
  join users as owners on owners.id = children.owner_id
  where invitees.id = get_user_id()
    and invitees.id <> owners.id
    and memberships.status = 'pending'
    and (memberships.expires_at is null or memberships.expires_at > now())
    and children.deleted_at is null;
grant select on received_invitations to care_request;

-- Does nothing unless the membership is one of the current user's received_invitations.
create function accept_invitation(target_membership_id uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- After waiting for a concurrent revocation, PostgreSQL rechecks status but not the subquery.
  with accepted_memberships as (
    update memberships set status = 'active', user_id = get_user_id()
    where id = target_membership_id
      and status = 'pending'
      and id in (select membership_id from received_invitations)
    returning id, child_id
  )
  insert into audit_events (child_id, action, subject_id)
    select child_id, 'invitationAccepted', id from accepted_memberships;
end $$;

-- Returns the account that has the invited address, so that the owner's request can notify it.
create function find_invitee_id(target_membership_id uuid) returns uuid
language sql stable security definer set search_path = public, pg_temp as $$
  select users.id
  from memberships join users on users.email = memberships.invite_email
  where memberships.id = target_membership_id
    and memberships.child_id in (select get_owned_child_ids())
$$;

-- Returns the membership's child_id, or null unless the current user is the child's owner, the
-- member or the invited user. user_id stays, so that the member's records keep their author's name.
create function revoke_membership(target_membership_id uuid) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  membership memberships;
  is_owner boolean;
  audit_action text;
begin
  select * into membership from memberships
  where id = target_membership_id and (
    child_id in (select get_owned_child_ids())
    or invite_email = (select email from users where id = get_user_id())
  )
  for update;
  if not found or membership.status = 'revoked' then
    return membership.child_id;
  end if;

  is_owner := membership.child_id in (select get_owned_child_ids());
  audit_action := case
    when membership.expires_at <= now() then 'membershipExpired'
    when is_owner and membership.status = 'pending' then 'invitationCancelled'
    when is_owner then 'memberRevoked'
    when membership.status = 'pending' then 'invitationDeclined'
    else 'memberLeft'
  end;

  update memberships set status = 'revoked', has_left = (audit_action = 'memberLeft')
  where id = membership.id;
  insert into audit_events (child_id, action, subject_id, actor_id) values (
    membership.child_id, audit_action, membership.id,
    case when audit_action not in ('membershipExpired', 'invitationDeclined') then get_user_id() end
  );
  return membership.child_id;
end $$;
