import AsyncLock from 'async-lock';
import {sql} from 'kysely';
import {LOCK_TIMEOUT_MS, type Database} from '../../database/createDatabase';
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
  /** The event topics to publish after the commit. */
  topics: Set<string>;
  /** The member whose request this is. Transactions and notifications record them. */
  actorUserId: string | null;
}

// Writes wait here for their family, so at most one of them holds a pool connection.
const familyQueues = new AsyncLock({timeout: LOCK_TIMEOUT_MS});

async function runWithLock<Result>(
  context: ServerContext,
  lockFamilies: (database: Database) => Promise<string[]>,
  write: (
    transaction: LockedTransaction,
    familyIds: string[],
  ) => Promise<Result>,
): Promise<Result> {
  const topics = new Set<string>();
  const result = await context.database
    .transaction()
    .execute(async database => {
      const familyIds = await lockFamilies(database);
      familyIds.forEach(familyId => topics.add(familyId));
      return write(
        {
          database,
          now: context.clock.getTime(),
          topics,
          actorUserId: null,
          [LOCK_BRAND]: true,
        },
        familyIds,
      );
    });
  context.eventBus.publish([...topics]);
  return result;
}

/**
 * Runs `write` in a transaction that first locks the family's row. That one
 * lock serializes the family's balances, limits and approvals. `write` must not
 * call a gateway.
 */
export function runInLockedFamily<Result>(
  context: ServerContext,
  familyId: string,
  write: (transaction: LockedTransaction) => Promise<Result>,
): Promise<Result> {
  async function lockFamily(database: Database): Promise<string[]> {
    // Nothing is joined here: such a read would see rows from before the lock.
    await sql`select from families where id = ${familyId} for no key update`.execute(
      database,
    );
    return [familyId];
  }
  return familyQueues.acquire(familyId, () =>
    runWithLock(context, lockFamily, write),
  );
}

/** Like `runInLockedFamily`, for those of `candidateIds` that no other transaction has locked. */
export function runInAvailableFamilies(
  context: ServerContext,
  candidateIds: string[],
  write: (transaction: LockedTransaction, familyIds: string[]) => Promise<void>,
): Promise<void> {
  async function lockFamilies(database: Database): Promise<string[]> {
    const families = await database
      .selectFrom('families')
      .select('id')
      .where(isAnyOf('id', candidateIds))
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    return families.map(family => family.id);
  }
  return runWithLock(context, lockFamilies, write);
}
