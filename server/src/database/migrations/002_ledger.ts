export const LEDGER_SQL = `
create table ledger_transactions (
  id uuid primary key,
  sequence bigint generated always as identity,
  family_id uuid not null references families,
  kind text not null,
  status text not null,
  amount_paise bigint not null,
  child_user_id uuid,
  wallet_account_id uuid,
  child_account_id uuid,
  jar_account_id uuid,
  note text,
  merchant_name text,
  channel text,
  category text,
  decline_code text,
  refunded_transaction_id uuid,
  created_at timestamptz not null
);
create index on ledger_transactions (wallet_account_id, created_at, sequence)
  where wallet_account_id is not null;
create index on ledger_transactions (child_account_id, created_at, sequence)
  where child_account_id is not null;
create index on ledger_transactions (wallet_account_id, kind, created_at, sequence)
  where wallet_account_id is not null;
create index on ledger_transactions (child_account_id, kind, created_at, sequence)
  where child_account_id is not null;
create index on ledger_transactions (jar_account_id, created_at, sequence)
  where jar_account_id is not null;
create index on ledger_transactions (refunded_transaction_id)
  where refunded_transaction_id is not null;

create table ledger_entries (
  transaction_id uuid not null references ledger_transactions,
  sequence bigint generated always as identity,
  account_id uuid references accounts,
  system_account text,
  amount_paise bigint not null check (amount_paise <> 0),
  balance_after_paise bigint check (balance_after_paise >= 0),
  created_at timestamptz not null,
  primary key (transaction_id, sequence),
  check ((account_id is null) <> (system_account is null))
);

create function reject_ledger_change() returns trigger language plpgsql as
  $$ begin raise exception 'ledger_entries is append-only'; end $$;
create trigger append_only before update or delete on ledger_entries
  execute function reject_ledger_change();

create table idempotency_records (
  user_id uuid not null,
  key uuid not null,
  status text not null,
  request_hash bytea,
  status_code integer,
  body_json text,
  created_at timestamptz not null,
  primary key (user_id, key)
) with (fillfactor = 90);

create table topups (
  id uuid primary key,
  family_id uuid not null references families,
  idempotency_key uuid not null,
  amount_paise bigint not null,
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  next_attempt_at timestamptz,
  created_at timestamptz not null
);
create index on topups (family_id, status);
create index on topups (next_attempt_at) where next_attempt_at is not null;

create table money_requests (
  id uuid primary key default gen_random_uuid(),
  child_user_id uuid not null references users on delete cascade,
  amount_paise bigint not null,
  reason text not null,
  status text not null,
  created_at timestamptz not null
);
create index on money_requests (child_user_id, status);
`;
