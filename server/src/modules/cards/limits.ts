import {
  getIndiaDate,
  getPaymentId,
  hasFields,
  pickChangedFields,
  sumBy,
  type Limits,
  type LimitsChange,
  type SpendingState,
} from '@potli/common';
import {sql} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {getChild, type LockedScope} from '../../core/family/scope';
import {listActivity, type ActivityRow} from '../../core/ledger/activity';
import {createNotifications} from '../../core/notifications/service';
import type {Database} from '../../database/createDatabase';
import {requireFound} from '../../http/ApiError';

type CardControls = Limits & {isCardSuspended: boolean};

/** Lists the limits of `children`, who are of one family. */
export async function listCardControls(
  database: Database,
  children: Member[],
): Promise<CardControls[]> {
  const {rows} = await sql<CardControls>`
    select account_id, daily_cap_paise, per_txn_cap_paise, online_enabled, in_store_enabled,
      blocked_merchant_groups,
      exists (
        select from card_payments join cards on cards.id = card_id
        where card_payments.family_id = ${children[0]?.familyId} and outstanding_paise > 0
          and cards.account_id = spending_limits.account_id
      ) as is_card_suspended
    from spending_limits where account_id = any(${children.map(child => child.account.id)})
  `.execute(database);
  return rows;
}

export async function saveLimits(
  scope: LockedScope,
  {childUserId, ...change}: LimitsChange,
): Promise<Limits> {
  const child = getChild(scope, childUserId);
  const [controls] = await listCardControls(scope.database, [child]);
  const limits = requireFound(controls, 'limits');
  const changes = pickChangedFields(limits, change);
  if (hasFields(changes)) {
    await scope.database
      .updateTable('spendingLimits')
      .set(changes)
      .where('accountId', '=', child.account.id)
      .execute();
    await createNotifications(scope, [
      {recipients: [child], child, kind: 'limits_changed', values: changes},
    ]);
  }
  return {...limits, ...changes};
}

/** Sums the card payments and metal purchases made on `date` with no override. A refund does not restore the cap. */
function sumDailyCapUsage(activity: ActivityRow[], date: string): number {
  const rows = activity.filter(
    row =>
      row.date === date &&
      (row.kind === 'card_spend' || row.kind === 'metal_buy'),
  );
  const countedIds = new Set(
    rows.filter(row => !row.hasOverride).map(row => row.id),
  );
  return sumBy(rows, row =>
    countedIds.has(getPaymentId(row)) ? -row.amountPaise : 0,
  );
}

/** `activity` holds at least the child's rows of `today`. */
export function buildSpendingState(
  {account}: Member,
  familyControls: CardControls[],
  activity: ActivityRow[],
  today: string,
): SpendingState & {limits: Limits} {
  const {isCardSuspended, ...limits} = requireFound(
    familyControls.find(({accountId}) => accountId === account.id),
    'limits',
  );
  return {
    account,
    limits,
    isCardSuspended,
    dailyCapUsedPaise: sumDailyCapUsage(activity, today),
  };
}

export async function getSpendingState(
  {database, now}: QueryContext,
  child: Member,
): Promise<SpendingState> {
  const today = getIndiaDate(now);
  return buildSpendingState(
    child,
    await listCardControls(database, [child]),
    await listActivity(database, [child], {firstDate: today, lastDate: today}),
    today,
  );
}
