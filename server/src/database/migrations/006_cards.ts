export const CARDS_SQL = `
create table cards (
  id uuid primary key default gen_random_uuid(),
  family_id uuid not null references families,
  account_id uuid not null references accounts,
  child_user_id uuid not null,
  last_four text,
  closed_at timestamptz,
  next_attempt_at timestamptz
);
create unique index on cards (account_id) where closed_at is null;
create index on cards (next_attempt_at) where next_attempt_at is not null;

create table card_payments (
  authorization_id text primary key,
  transaction_id uuid not null references ledger_transactions,
  family_id uuid not null references families,
  card_id uuid not null references cards,
  captured_paise bigint not null default 0,
  loss_paise bigint not null default 0,
  refunded_paise bigint not null default 0 check (refunded_paise <= captured_paise),
  release_at timestamptz
);
create index on card_payments (release_at) where release_at is not null;
create index on card_payments (family_id) where release_at is not null;

create table card_events (
  event_id text primary key,
  content_hash bytea not null,
  result jsonb not null,
  created_at timestamptz not null
);

create table budgets (
  child_user_id uuid primary key references users on delete cascade,
  planned_paise jsonb not null
);
`;
