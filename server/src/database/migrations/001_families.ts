// Deleting a user erases their personal data through `on delete cascade`.
// Financial records keep the user's id and have no foreign key to it.
export const FAMILIES_SQL = `
create table families (
  id uuid primary key,
  name text,
  owner_user_id uuid not null,
  created_at timestamptz not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  family_id uuid not null references families,
  role text not null check (role in ('parent', 'child')),
  name text not null,
  dob date not null,
  phone text unique,
  is_sms_enabled boolean not null default true,
  quiz_reward_paise bigint not null default 0,
  created_at timestamptz not null
);
create index on users (family_id);

create table accounts (
  id uuid primary key default gen_random_uuid(),
  family_id uuid not null references families,
  user_id uuid unique references users on delete set null,
  type text not null check (type in ('parent_wallet', 'child_account', 'savings_jar')),
  balance_paise bigint not null default 0 check (balance_paise >= 0),
  status text not null default 'active' check (status in ('active', 'frozen'))
) with (fillfactor = 80);
create unique index on accounts (family_id) where type = 'parent_wallet';

create table spending_limits (
  account_id uuid primary key references accounts,
  daily_cap_paise bigint not null,
  per_txn_cap_paise bigint not null,
  online_enabled boolean not null,
  in_store_enabled boolean not null
);

create table savings_jars (
  id uuid primary key references accounts,
  sequence bigint generated always as identity,
  child_user_id uuid not null references users on delete cascade,
  goal_name text not null,
  icon text not null,
  target_paise bigint check (target_paise > 0),
  is_primary boolean not null default false,
  reached_at timestamptz,
  closed_at timestamptz
);
create index on savings_jars (child_user_id);
create unique index on savings_jars (child_user_id) where is_primary;

create table invites (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  family_id uuid not null references families,
  child_name text not null,
  child_dob date not null,
  child_user_id uuid references users on delete cascade,
  consented_at timestamptz not null,
  expires_at timestamptz not null,
  used_at timestamptz
);
create index on invites (family_id);
create index on invites (child_user_id);

create table otp_codes (
  phone_hash bytea primary key,
  code_hash bytea not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);
create index on otp_codes (expires_at);

create table rate_limit_events (
  key text not null,
  created_at timestamptz not null
);
create index on rate_limit_events (key, created_at);
create index on rate_limit_events (created_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  phone text not null,
  last_used_token_id uuid,
  refreshed_at timestamptz not null
);
create index on sessions (phone);
create index on sessions (refreshed_at);

create table session_tokens (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null references sessions on delete cascade,
  previous_token_id uuid,
  access_token_hash bytea not null unique,
  refresh_token_hash bytea not null unique,
  created_at timestamptz not null
);
create index on session_tokens (session_id);
create index on session_tokens (created_at);

create table feedback (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity unique,
  user_id uuid not null references users on delete cascade,
  topic text not null,
  message text not null,
  created_at timestamptz not null
);
create index on feedback (user_id);
`;
