import AsyncLock from 'async-lock';
import {type RawBuilder, sql} from 'kysely';
import {ChangeDetector} from '../../database/ChangeDetector';
import {type Database, LOCK_TIMEOUT_MS} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import type {QueryContext, ServerContext} from '../context';

// Not exported, so only this file can create a `LockedTransaction`.
const LOCK_BRAND = Symbol('familyLock');

/** A `QueryContext` whose transaction holds the lock of each family that it changes. */
export interface LockedTransaction extends QueryContext {
  readonly [LOCK_BRAND]: true;
  /** The event topics to publish after a commit that changed a row. It starts with the family's, which reaches the parents. */
  topics: Set<string>;
  /** Statements that run last, in the round trip of the commit. */
  finalStatements: RawBuilder<unknown>[];
  /** The member whose request this is. Transactions and notifications record them. */
  actorUserId: string | null;
}

// Writes wait here for their family, so at most one of them holds a pool connection.
const familyQueues = new AsyncLock({timeout: LOCK_TIMEOUT_MS});

async function runWithLock<Locked extends {familyIds: string[]}, Result>(
  context: ServerContext,
  lockFamilies: (database: Database) => Promise<Locked>,
  write: (transaction: LockedTransaction, locked: Locked) => Promise<Result>,
): Promise<Result> {
  const topics = new Set<string>();
  const changeDetector = new ChangeDetector();
  const result = await context.database.runPipelinedTransaction(
    'read committed',
    async (database, finalStatements) => {
      const locked = await lockFamilies(database);
      locked.familyIds.forEach(familyId => topics.add(familyId));
      return write(
        {
          database: database.withPlugin(changeDetector),
          now: context.clock.getTime(),
          topics,
          finalStatements,
          actorUserId: null,
          [LOCK_BRAND]: true,
        },
        locked,
      );
    },
  );
  if (changeDetector.hasChanges) {
    context.eventBus.publish([...topics]);
  }
  return result;
}

/** Like `runInLockedFamily`. `read` shares the lock's round trip, and PostgreSQL runs it once the lock is held. */
export function readAndWriteFamily<State, Result>(
  context: ServerContext,
  familyId: string,
  read: (database: Database) => Promise<State>,
  write: (transaction: LockedTransaction, state: State) => Promise<Result>,
): Promise<Result> {
  async function lockFamily(
    database: Database,
  ): Promise<{familyIds: string[]; state: State}> {
    const [, state] = await Promise.all([
      // Nothing is joined here: such a read would see rows from before the lock.
      sql`select from families where id = ${familyId} for no key update`.execute(
        database,
      ),
      read(database),
    ]);
    return {familyIds: [familyId], state};
  }
  return familyQueues.acquire(familyId, () =>
    runWithLock(context, lockFamily, (transaction, {state}) =>
      write(transaction, state),
    ),
  );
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
  return readAndWriteFamily(context, familyId, async () => {}, write);
}

/** Like `runInLockedFamily`, for those of `candidateIds` that no other transaction has locked. */
export function runInAvailableFamilies(
  context: ServerContext,
  candidateIds: string[],
  write: (transaction: LockedTransaction, familyIds: string[]) => Promise<void>,
): Promise<void> {
  async function lockFamilies(
    database: Database,
  ): Promise<{familyIds: string[]}> {
    const families = await database
      .selectFrom('families')
      .select('id')
      .where(isAnyOf('id', candidateIds))
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    return {familyIds: families.map(family => family.id)};
  }
  return runWithLock(context, lockFamilies, (transaction, {familyIds}) =>
    write(transaction, familyIds),
  );
}
