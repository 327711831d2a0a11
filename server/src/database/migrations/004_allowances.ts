export const ALLOWANCES_SQL = `
create table allowances (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  family_id uuid not null references families,
  child_user_id uuid not null unique references users on delete cascade,
  amount_paise bigint not null,
  weekday integer not null check (weekday between 1 and 7),
  savings_percent integer not null check (savings_percent between 0 and 100),
  next_run_on date,
  last_run_on date,
  warning_due_at timestamptz
);
create index on allowances (family_id);
create index on allowances (next_run_on);
create index on allowances (warning_due_at);

create table allowance_runs (
  id uuid primary key,
  sequence bigint generated always as identity,
  child_user_id uuid not null references users on delete cascade,
  due_on date not null,
  amount_paise bigint not null,
  savings_paise bigint not null,
  status text not null check (status in ('paid', 'skipped')),
  skip_reason text,
  paid_at timestamptz
);
create unique index allowance_runs_one_per_week
  on allowance_runs (child_user_id, date_trunc('week', due_on::timestamp));
`;
