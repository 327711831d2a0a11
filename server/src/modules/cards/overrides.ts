import type {LimitOverride} from '@potli/common';
import {sql, type RawBuilder} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {LockedTransaction} from '../../core/family/locking';
import {listChildIds, type FamilyScope} from '../../core/family/scope';
import {recordOutcome} from '../../core/notifications/outcomes';
import {requireFound} from '../../http/ApiError';

/** Lists the overrides of `childUserIds` that match `condition`, the oldest first. */
async function listOverrides(
  {database, now}: QueryContext,
  childUserIds: string[],
  condition: RawBuilder<unknown>,
): Promise<LimitOverride[]> {
  const {rows} = await sql<LimitOverride>`
    select overrides.id, overrides.child_user_id, amount_paise, reason, merchant_name,
      declined_transaction_id, expires_at, overrides.created_at,
      case
        when used_transaction_id is not null then 'used'
        when overrides.status = 'approved' and expires_at <= ${now} then 'expired'
        else overrides.status
      end as status,
      savings_jar_id, coalesce(goal.match_paise, 0) as match_paise,
      coalesce(goal.is_short, false) as is_jar_short,
      greatest(amount_paise - accounts.balance_paise - coalesce(goal.balance_paise + goal.match_paise, 0), 0)
        as shortfall_paise
    from limit_overrides as overrides
    join accounts on accounts.user_id = overrides.child_user_id
    left join lateral (
      select balance_paise, least(match_paise, amount_paise) as match_paise,
        match_paise > 0 and balance_paise + match_paise < target_paise as is_short
      from savings_jars join accounts using (id)
      where id = savings_jar_id and overrides.status = 'open'
    ) as goal on true
    where overrides.child_user_id = any(${childUserIds}) and (${condition})
    order by overrides.sequence
  `.execute(database);
  return rows;
}

/** Lists the overrides that are open, or approved and still usable. */
export function listCurrentOverrides(
  context: QueryContext,
  childUserIds: string[],
): Promise<LimitOverride[]> {
  return listOverrides(
    context,
    childUserIds,
    sql`overrides.status = 'open'
      or (overrides.status = 'approved' and expires_at > ${context.now} and used_transaction_id is null)`,
  );
}

/** Returns an override that the caller may see, or throws a 404. */
export async function getOverride(
  scope: FamilyScope,
  overrideId: string,
): Promise<LimitOverride> {
  const [override] = await listOverrides(
    scope,
    listChildIds(scope),
    sql`overrides.id = ${overrideId}`,
  );
  return requireFound(override, 'limit override');
}

export async function consumeOverride(
  transaction: LockedTransaction,
  overrideId: string,
  usedTransactionId: string,
): Promise<void> {
  await transaction.database
    .updateTable('limitOverrides')
    .set({usedTransactionId})
    .where('id', '=', overrideId)
    .execute();
  await recordOutcome(transaction, overrideId, 'used');
}

/** Makes the override that `transactionId` used, if any, usable again until its `expiresAt`. */
export async function restoreOverride(
  {database}: LockedTransaction,
  transactionId: string,
): Promise<void> {
  await database
    .updateTable('limitOverrides')
    .set({usedTransactionId: null})
    .where('usedTransactionId', '=', transactionId)
    .execute();
}
