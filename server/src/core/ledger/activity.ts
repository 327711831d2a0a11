import {
  addDays,
  getIndiaInstant,
  type Category,
  type TotalledRow,
} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../../database/createDatabase';
import type {Member} from '../family/members';

/** A transaction with its signed amount on a child's account, which is 0 if it was declined. */
export interface ActivityRow extends TotalledRow {
  childUserId: string;
  date: string;
  category: Category | null;
  hasOverride: boolean;
}

/** Lists the rows of `children` from `firstDate` to `lastDate`. Every total and cap is computed from these. */
export async function listActivity(
  database: Database,
  children: Member[],
  firstDate: string,
  lastDate: string,
): Promise<ActivityRow[]> {
  const {rows} = await sql<ActivityRow>`
    select id, original_transaction_id, child_user_id, kind, category,
      (created_at at time zone 'Asia/Kolkata')::date as date,
      details ->> 'type' is not distinct from 'limit_override' as has_override,
      coalesce((
        select amount_paise from ledger_entries where transaction_id = id and account_id = child_account_id
      ), 0) as amount_paise
    from ledger_transactions
    where child_account_id = any(${children.map(child => child.account.id)})
      and created_at >= ${getIndiaInstant(firstDate)}
      and created_at < ${getIndiaInstant(addDays(lastDate, 1))}
  `.execute(database);
  return rows;
}
