export const WALLET_FUNDING_SQL = `
alter table allowance_runs drop constraint allowance_runs_status_check,
  add check (status in ('paid', 'skipped', 'dismissed'));
create index on allowance_runs (child_user_id) where status = 'skipped';
create index on allowance_runs (child_user_id, sequence);

create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null,
  token uuid not null default gen_random_uuid(),
  last_four text not null,
  expiry_month integer not null,
  expiry_year integer not null,
  status text not null check (status in ('pending', 'active', 'removed')),
  next_attempt_at timestamptz
);
create index on payment_methods (user_id);
create index on payment_methods (next_attempt_at) where next_attempt_at is not null;

alter table topups
  add column sequence bigint generated always as identity,
  add column payment_method_id uuid,
  add column noticed_at timestamptz;

create table auto_topups (
  family_id uuid primary key references families,
  payment_method_id uuid not null unique references payment_methods,
  amount_paise bigint not null,
  checked_on date not null,
  paused_until timestamptz,
  failure_count integer not null default 0,
  notice_id uuid,
  charge_at timestamptz
);
create index on auto_topups (checked_on);
create index on auto_topups (charge_at) where charge_at is not null;

create table wallet_withdrawals (
  id uuid primary key,
  sequence bigint generated always as identity,
  family_id uuid not null references families,
  user_id uuid not null,
  idempotency_key uuid not null,
  amount_paise bigint not null,
  created_at timestamptz not null
);
create index on wallet_withdrawals (family_id, sequence);

create table withdrawal_parts (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  withdrawal_id uuid not null references wallet_withdrawals,
  topup_id uuid references topups,
  amount_paise bigint not null check (amount_paise > 0),
  method text not null check (method in ('card', 'bank')),
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  next_attempt_at timestamptz
);
create index on withdrawal_parts (withdrawal_id);
create index on withdrawal_parts (topup_id);
create index on withdrawal_parts (sequence) where status = 'pending';
create index on withdrawal_parts (next_attempt_at) where next_attempt_at is not null;
`;
