import {
  getIndiaDate,
  hasFields,
  pickChangedFields,
  sumBy,
  type Limits,
  type LimitsChange,
  type SpendingState,
} from '@potli/common';
import type {QueryContext} from '../../core/family/locking';
import type {Member} from '../../core/family/members';
import {getChild, type LockedScope} from '../../core/family/scope';
import {
  listDailyActivity,
  type DailyActivity,
} from '../../core/ledger/activity';
import {createNotifications} from '../../core/notifications/service';
import type {Database} from '../../database/createDatabase';

export function getLimits(database: Database, child: Member): Promise<Limits> {
  return database
    .selectFrom('spendingLimits')
    .selectAll()
    .where('accountId', '=', child.account.id)
    .executeTakeFirstOrThrow();
}

export async function saveLimits(
  scope: LockedScope,
  {childUserId, ...change}: LimitsChange,
): Promise<Limits> {
  const child = getChild(scope, childUserId);
  const limits = await getLimits(scope.database, child);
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

/** Sums the card payments and metal purchases of `date`. A refund does not restore the cap. */
export function sumDailyCapUsage(
  activity: DailyActivity[],
  date: string,
): number {
  return sumBy(activity, row =>
    row.date === date && (row.kind === 'card_spend' || row.kind === 'metal_buy')
      ? -row.amountPaise
      : 0,
  );
}

export async function getSpendingState(
  {database, now}: QueryContext,
  child: Member,
): Promise<SpendingState> {
  const today = getIndiaDate(now);
  const activity = await listDailyActivity(
    database,
    child.account.id,
    today,
    today,
  );
  return {
    account: child.account,
    limits: await getLimits(database, child),
    dailyCapUsedPaise: sumDailyCapUsage(activity, today),
  };
}
