import {sql} from 'kysely';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import type {ServerContext} from '../context';

/** A database and the instant at which a request or a job reads it. */
export interface QueryContext {
  database: Database;
  now: Date;
}

export function createQueryContext({
  database,
  clock,
}: ServerContext): QueryContext {
  return {database, now: clock.getTime()};
}

// Not exported, so only this file can create a `LockedTransaction`.
const LOCK_BRAND = Symbol('familyLock');

/** A `QueryContext` whose transaction holds the lock of each family that it changes. */
export interface LockedTransaction extends QueryContext {
  readonly [LOCK_BRAND]: true;
}

/**
 * Runs `write` in a transaction that first locks the family's row. That one
 * lock serializes the family's balances, limits and approvals. `write` must not
 * call a gateway.
 */
export async function runInLockedFamily<Result>(
  context: ServerContext,
  familyId: string,
  write: (transaction: LockedTransaction) => Promise<Result>,
): Promise<Result> {
  const result = await context.database
    .transaction()
    .execute(async database => {
      // Nothing is joined here: such a read would see rows from before the lock.
      await sql`select from families where id = ${familyId} for no key update`.execute(
        database,
      );
      return write({
        database,
        now: context.clock.getTime(),
        [LOCK_BRAND]: true,
      });
    });
  context.eventBus.publish([familyId]);
  return result;
}

/** Like `runInLockedFamily`, for those of `candidateIds` that no other transaction has locked. */
export async function runInAvailableFamilies(
  context: ServerContext,
  candidateIds: string[],
  write: (transaction: LockedTransaction, familyIds: string[]) => Promise<void>,
): Promise<void> {
  const familyIds = await context.database
    .transaction()
    .execute(async database => {
      const families = await database
        .selectFrom('families')
        .select('id')
        .where(isAnyOf('id', candidateIds))
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      const lockedIds = families.map(family => family.id);
      await write(
        {database, now: context.clock.getTime(), [LOCK_BRAND]: true},
        lockedIds,
      );
      return lockedIds;
    });
  context.eventBus.publish(familyIds);
}
