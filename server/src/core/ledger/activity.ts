import {
  addDays,
  getIndiaInstant,
  type Category,
  type LedgerKind,
} from '@potli/common';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/createDatabase';

/** The signed sum of one day's credits, or debits, of one kind and category. */
export interface DailyActivity {
  date: string;
  kind: LedgerKind;
  category: Category | null;
  amountPaise: number;
}

/** The net amount of the enclosing query's ledger transaction on the account in `accountColumn`. */
export function selectNetAmount(
  accountColumn: 'childAccountId' | 'jarAccountId',
): RawBuilder<number> {
  return sql`(
    select coalesce(sum(ledger_entries.amount_paise), 0) from ledger_entries
    where transaction_id = ledger_transactions.id and account_id = ${sql.ref(accountColumn)}
  )`;
}

/**
 * Sums the entries of a child's account from `firstDate` to `lastDate`, on the
 * day of their transaction. Every total and cap is computed from these rows.
 */
export async function listDailyActivity(
  database: Database,
  childAccountId: string,
  firstDate: string,
  lastDate: string,
): Promise<DailyActivity[]> {
  const {rows} = await sql<DailyActivity>`
    with movements as materialized (
      select
        (created_at at time zone 'Asia/Kolkata')::date as date, kind, category,
        ${selectNetAmount('childAccountId')} as net_paise
      from ledger_transactions
      where child_account_id = ${childAccountId}
        and created_at >= ${getIndiaInstant(firstDate)}
        and created_at < ${getIndiaInstant(addDays(lastDate, 1))}
        and status in ('pending', 'posted')
    )
    select date, kind, category, sum(net_paise)::bigint as amount_paise
    from movements
    group by date, kind, category, net_paise > 0
    order by date
  `.execute(database);
  return rows;
}
