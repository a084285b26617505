-- While a subscription sets plan, the plan to which the user returns when it ends.
alter table users add granted_plan text not null default 'free'
  check (granted_plan in ('free', 'core', 'pro'));
create index on users (plan_expires_at) where plan_expires_at is not null;

create table subscriptions (
  store text not null check (store in ('appStore', 'googlePlay')),
  subscription_id text not null,
  user_id uuid not null references users on delete cascade,
  -- These three are null while the subscription grants nothing.
  product_id text,
  expires_at timestamptz,
  is_auto_renewing boolean,
  replaced_subscription_id text,
  -- When the request that returned this state was sent to the store.
  verified_at timestamptz not null,
  primary key (store, subscription_id),
  check (num_nulls(product_id, expires_at, is_auto_renewing) in (0, 3))
);
create index on subscriptions (user_id);
create index on subscriptions (expires_at) where expires_at is not null;
create index on subscriptions (replaced_subscription_id) where replaced_subscription_id is not null;

-- The request role cannot write here, so no request can grant a plan without the store's answer.
alter table subscriptions enable row level security;
grant select on subscriptions to care_request;
create policy own_subscriptions on subscriptions for select to care_request
  using (user_id = get_user_id());
