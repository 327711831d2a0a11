export const SAVINGS_GOALS_SQL = `
alter table savings_jars
  add column target_date date,
  add column auto_deposit_paise bigint not null default 0,
  add column match_paise bigint not null default 0,
  add column started_at timestamptz,
  add column price_paise bigint;
update savings_jars set started_at = coalesce(
  (select min(created_at) from ledger_transactions where jar_account_id = savings_jars.id),
  (select created_at from users where id = child_user_id)
);
alter table savings_jars alter column started_at set not null;

alter table limit_overrides add column savings_jar_id uuid;
alter table allowance_runs add column auto_deposit_paise bigint not null default 0;

alter table users
  add column avatar text,
  add column color text,
  add column answered_reward_sequence bigint not null default 0;
`;
