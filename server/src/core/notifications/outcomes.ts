import {
  addMilliseconds,
  DAY_MS,
  type ItemOutcome,
  MAX_PAGE_SIZE,
  type Outcome,
} from '@potli/common';
import type {NotNull} from 'kysely';
import {isAnyOf} from '../../database/expressions';
import {ApiError} from '../../http/ApiError';
import type {LockedTransaction} from '../family/locking';
import {findDisplayName} from '../family/members';
import type {FamilyScope} from '../family/scope';
import {signalChild} from '../family/signals';

/** Records how an item ended on every parent's notification. They become read, so no SMS follows. */
export async function recordOutcome(
  transaction: LockedTransaction,
  subjectId: string,
  outcome: Outcome,
): Promise<void> {
  const {database, now, actorUserId} = transaction;
  const notifications = await database
    .updateTable('notifications')
    .set(eb => ({
      outcome,
      outcomeUserId: actorUserId,
      handledAt: now,
      readAt: eb.fn.coalesce('readAt', eb.val(now)),
    }))
    .where('subjectId', '=', subjectId)
    .where('outcome', 'is', null)
    .returning('childUserId')
    .execute();
  notifications.forEach(({childUserId}) =>
    signalChild(transaction, childUserId),
  );
}

export async function listRecentOutcomes(
  scope: FamilyScope,
  childUserIds: string[],
): Promise<ItemOutcome[]> {
  const rows = await scope.database
    .selectFrom('notifications')
    .select(['subjectId as id', 'outcome', 'outcomeUserId'])
    .where(isAnyOf('childUserId', childUserIds))
    .where('handledAt', '>', addMilliseconds(scope.now, -DAY_MS))
    .orderBy('handledAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(MAX_PAGE_SIZE * scope.parents.length)
    .$narrowType<{id: NotNull; outcome: NotNull}>()
    .execute();
  return rows.map(row => ({
    ...row,
    actorName: findDisplayName(scope, row.outcomeUserId),
  }));
}

/** Throws a 409, which names who handled `item`, unless it is in one of `expectedStatuses`. */
export async function requireUnhandled<Status extends string>(
  scope: FamilyScope,
  {id, status}: {id: string; status: Status},
  expectedStatuses: NoInfer<Status>[],
): Promise<void> {
  if (expectedStatuses.includes(status)) {
    return;
  }
  const notification = await scope.database
    .selectFrom('notifications')
    .select('outcomeUserId')
    .where('subjectId', '=', id)
    .orderBy('sequence', 'desc')
    .executeTakeFirst();
  const actorName = findDisplayName(scope, notification?.outcomeUserId ?? null);
  throw new ApiError(
    'status_conflict',
    `status is ${status}, set by ${actorName ?? 'the system'}`,
    {values: {status, actorName}},
  );
}
