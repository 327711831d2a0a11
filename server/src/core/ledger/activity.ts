import {
  addDays,
  getIndiaInstant,
  type Category,
  type Period,
  type TotalledRow,
} from '@potli/common';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {Database} from '../../database/createDatabase';
import type {Member} from '../family/members';

/** A cash entry, or a transaction with its amount on a child's account, which is 0 if it was declined. */
export interface ActivityRow extends TotalledRow {
  childUserId: string;
  date: string;
  category: Category | null;
  merchantName: string | null;
  hasOverride: boolean;
}

export function isCreatedIn({
  firstDate,
  lastDate,
}: Period): RawBuilder<SqlBool> {
  return sql`created_at >= ${getIndiaInstant(firstDate)} and created_at < ${getIndiaInstant(addDays(lastDate, 1))}`;
}

/** Lists the rows of `children` in `period`. Every total and cap is computed from these. */
export async function listActivity(
  database: Database,
  children: Member[],
  period: Period,
): Promise<ActivityRow[]> {
  const {rows} = await sql<ActivityRow>`
    select id, original_transaction_id, child_user_id, kind, category, merchant_name,
      merchant_category_code, has_override, amount_paise,
      (created_at at time zone 'Asia/Kolkata')::date as date
    from (
      select id, original_transaction_id, child_user_id, kind, category, merchant_name,
        merchant_category_code, created_at,
        details ->> 'type' is not distinct from 'limit_override' as has_override,
        coalesce((
          select amount_paise from ledger_entries where transaction_id = id and account_id = child_account_id
        ), 0) as amount_paise
      from ledger_transactions where child_account_id = any(${children.map(child => child.account.id)})
      union all
      select id, null, child_user_id, 'cash', category, null, null, created_at, false,
        case direction when 'in' then amount_paise else -amount_paise end
      from cash_entries where child_user_id = any(${children.map(child => child.id)})
    ) as activity
    where ${isCreatedIn(period)}
  `.execute(database);
  return rows;
}

export function filterByPeriod(
  activity: ActivityRow[],
  {firstDate, lastDate}: Period,
): ActivityRow[] {
  return activity.filter(({date}) => date >= firstDate && date <= lastDate);
}
