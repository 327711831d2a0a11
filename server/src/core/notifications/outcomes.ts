import {
  addMilliseconds,
  DAY_MS,
  MAX_PAGE_SIZE,
  type ItemOutcome,
  type Outcome,
} from '@potli/common';
import type {NotNull} from 'kysely';
import {isAnyOf} from '../../database/expressions';
import type {LockedTransaction, QueryContext} from '../family/locking';

/** Records how an item ended on its notifications. They become read, so no SMS follows. */
export async function recordOutcome(
  {database, now}: LockedTransaction,
  subjectId: string,
  outcome: Outcome,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set(eb => ({
      outcome,
      handledAt: now,
      readAt: eb.fn.coalesce('readAt', eb.val(now)),
    }))
    .where('subjectId', '=', subjectId)
    .where('outcome', 'is', null)
    .execute();
}

export function listRecentOutcomes(
  {database, now}: QueryContext,
  childUserIds: string[],
): Promise<ItemOutcome[]> {
  return database
    .selectFrom('notifications')
    .select(['subjectId as id', 'outcome'])
    .where(isAnyOf('childUserId', childUserIds))
    .where('handledAt', '>', addMilliseconds(now, -DAY_MS))
    .orderBy('handledAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(MAX_PAGE_SIZE)
    .$narrowType<{id: NotNull; outcome: NotNull}>()
    .execute();
}
