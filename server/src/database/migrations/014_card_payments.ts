// Each later change to a hold becomes a transaction of its own, which refers to the hold.
const SPLIT_POSTINGS_SQL = `
-- The entries of one posting are consecutive and sum to zero. Index 0 is the hold.
create temporary table later_postings on commit drop as
select gen_random_uuid() as id, transaction_id, posting_index, min(created_at) as created_at,
  min(sequence) as first_sequence, max(sequence) as last_sequence,
  coalesce(sum(amount_paise) filter (where account_id is not null), 0) as account_paise
from (
  select *, (decline_code is not null)::int - 1
    + count(*) filter (where running_paise = amount_paise)
      over (partition by transaction_id order by sequence) as posting_index
  from (
    select ledger_entries.*, decline_code, sum(ledger_entries.amount_paise)
      over (partition by transaction_id order by ledger_entries.sequence) as running_paise
    from ledger_entries join ledger_transactions on id = transaction_id
    where kind in ('card_spend', 'metal_buy')
  ) as entries
) as indexed_entries
where posting_index > 0
group by transaction_id, posting_index;

update ledger_transactions set status = 'declined' where decline_code is not null and status <> 'declined';
update ledger_transactions set status = 'reversed'
from later_postings where transaction_id = ledger_transactions.id and account_paise = amount_paise;

insert into ledger_transactions (
  id, original_transaction_id, family_id, kind, status, amount_paise, child_user_id,
  wallet_account_id, child_account_id, merchant_name, channel, category, details, created_at
)
select later_postings.id, transaction_id, family_id, kind,
  case when account_paise = amount_paise then 'reversed' else 'posted' end,
  abs(account_paise), child_user_id,
  case when account_paise <> 0 then wallet_account_id end,
  case when account_paise <> 0 then child_account_id end,
  merchant_name, channel, category,
  case when kind = 'metal_buy' then details else jsonb_build_object('type', case
    when account_paise = amount_paise then 'hold_released'
    when account_paise > 0 then 'capture_lower'
    when status = 'posted' then 'capture_higher'
    else 'capture_late'
  end) end,
  later_postings.created_at
from later_postings join ledger_transactions on ledger_transactions.id = transaction_id;

alter table ledger_entries disable trigger append_only;
update ledger_entries set transaction_id = later_postings.id
from later_postings
where ledger_entries.transaction_id = later_postings.transaction_id
  and sequence between first_sequence and last_sequence;
alter table ledger_entries enable trigger append_only;

-- Transactions of one instant are renumbered in the order of their entries.
do $$
declare renumbered_id uuid;
begin
  for renumbered_id in
    select peers.id
    from later_postings
    join ledger_transactions as steps using (id)
    join ledger_transactions as peers on (peers.family_id, peers.created_at) = (steps.family_id, steps.created_at)
    join ledger_entries on ledger_entries.transaction_id = peers.id and ledger_entries.sequence >= first_sequence
    group by peers.id order by min(ledger_entries.sequence)
  loop
    update ledger_transactions set sequence = default where id = renumbered_id;
  end loop;
end $$;
`;

export const CARD_PAYMENTS_SQL = `
alter table ledger_transactions rename column refunded_transaction_id to original_transaction_id;
alter table ledger_transactions add column merchant_category_code text, add column decline_values jsonb;
${SPLIT_POSTINGS_SQL}
-- A refund that only repaid a loss leaves the family's history.
update ledger_transactions set child_account_id = null, wallet_account_id = null
where kind = 'card_refund'
  and not exists (select from ledger_entries where transaction_id = id and account_id is not null);

alter table spending_limits add column blocked_merchant_groups text[] not null default '{}';

alter table card_payments
  add column wallet_paise bigint not null default 0 check (wallet_paise >= 0),
  add column outstanding_paise bigint not null default 0 check (outstanding_paise >= 0);
create index card_payments_outstanding on card_payments (family_id) where outstanding_paise > 0;

create table limit_overrides (
  id uuid primary key default gen_random_uuid(),
  sequence bigint not null default nextval('request_sequence'),
  child_user_id uuid not null references users on delete cascade,
  amount_paise bigint not null,
  reason text not null,
  merchant_name text,
  declined_transaction_id uuid,
  status text not null,
  reject_reason text,
  expires_at timestamptz,
  used_transaction_id uuid unique,
  created_at timestamptz not null
);
create index on limit_overrides (child_user_id, status, expires_at);
`;
