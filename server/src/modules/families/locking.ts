import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/createDatabase';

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

/** A `QueryContext` whose transaction holds the lock of each family that it changes. */
export type LockedTransaction = QueryContext;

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
      return write({database, now: context.clock.getTime()});
    });
  context.eventBus.publish([familyId]);
  return result;
}
