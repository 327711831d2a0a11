export const METALS_SQL = `
create table metal_prices (
  quote_id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  metal text not null,
  buy_per_gram_paise bigint not null,
  sell_per_gram_paise bigint not null check (sell_per_gram_paise <= buy_per_gram_paise),
  published_at timestamptz not null,
  valid_until timestamptz not null
);
create index on metal_prices (metal, published_at, sequence);

create table metal_holdings (
  user_id uuid not null references users on delete cascade,
  metal text not null,
  milligrams bigint not null check (milligrams >= 0),
  primary key (user_id, metal)
);

create table metal_trades (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  family_id uuid not null references families,
  user_id uuid not null,
  account_user_id uuid not null,
  metal text not null,
  side text not null check (side in ('buy', 'sell')),
  milligrams bigint not null check (milligrams > 0),
  amount_paise bigint not null,
  gst_paise bigint not null,
  quote_id uuid not null,
  status text not null check (status in ('pending', 'done', 'failed')),
  created_at timestamptz not null
);
create index on metal_trades (user_id, sequence);
create index on metal_trades (status, sequence);

create table metal_requests (
  id uuid primary key default gen_random_uuid(),
  child_user_id uuid not null references users on delete cascade,
  metal text not null,
  side text not null,
  size_unit text not null,
  size bigint not null,
  status text not null,
  created_at timestamptz not null
);
create index on metal_requests (child_user_id, status);
`;
