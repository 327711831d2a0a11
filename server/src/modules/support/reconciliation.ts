import type {Reconciliation} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../../database/createDatabase';

/** Checks the whole ledger. It is one statement, so it reads one snapshot. */
export async function reconcileLedger(
  database: Database,
): Promise<Reconciliation> {
  const report = await database
    .selectNoFrom([
      sql<number>`(
        select count(*) from (
          select from ledger_entries group by transaction_id having sum(amount_paise) <> 0
        ) as unbalanced
      )`.as('unbalancedTransactionCount'),
      sql<number>`(
        select count(*) from accounts
        left join (
          select account_id, sum(amount_paise) as total_paise from ledger_entries group by account_id
        ) as totals on account_id = accounts.id
        where balance_paise <> coalesce(total_paise, 0)
      )`.as('mismatchedAccountCount'),
      sql<number>`(
        select count(*) from (
          select
            balance_after_paise,
            sum(amount_paise) over (partition by account_id order by sequence) as running_paise
          from ledger_entries where account_id is not null
        ) as entries
        where balance_after_paise is distinct from running_paise
      )`.as('mismatchedRunningBalanceCount'),
      sql<number>`(select count(*) from accounts where balance_paise < 0)`.as(
        'negativeBalanceCount',
      ),
      sql<number>`(
        select count(*) from metal_holdings
        full join (
          select user_id, metal, sum(case side when 'buy' then milligrams else -milligrams end) as traded
          from metal_trades
          where status = 'done' or (status = 'pending' and side = 'sell')
          group by user_id, metal
        ) as totals using (user_id, metal)
        where coalesce(milligrams, 0) <> coalesce(traded, 0)
      )`.as('mismatchedHoldingCount'),
      sql<number>`(
        select count(*) from (
          select 'card_receivables' as name, -sum(outstanding_paise) as expected_paise from card_payments
          union all
          select 'pending_withdrawals', sum(amount_paise) from withdrawal_parts where status = 'pending'
        ) as expectations
        where coalesce(expected_paise, 0)
          <> (select coalesce(sum(amount_paise), 0) from ledger_entries where system_account = name)
      )`.as('mismatchedSystemAccountCount'),
      sql<number>`(select coalesce(sum(balance_paise), 0)::bigint from accounts)`.as(
        'customerBalancePaise',
      ),
      sql<number>`(
        select coalesce(sum(balance_paise), 0)::bigint from accounts
        where type = 'parent_wallet' and not exists (select from users where family_id = accounts.family_id)
      )`.as('unclaimedBalancePaise'),
      sql<Reconciliation['systemAccounts']>`(
        select coalesce(json_agg(totals), '[]') from (
          select system_account as name, sum(amount_paise) as "balancePaise"
          from ledger_entries where system_account is not null
          group by system_account order by system_account
        ) as totals
      )`.as('systemAccounts'),
    ])
    .executeTakeFirstOrThrow();
  const {
    customerBalancePaise,
    unclaimedBalancePaise,
    systemAccounts,
    ...faultCounts
  } = report;
  return {
    isConsistent: Object.values(faultCounts).every(count => count === 0),
    ...faultCounts,
    customerBalancePaise,
    unclaimedBalancePaise,
    systemAccounts,
  };
}
