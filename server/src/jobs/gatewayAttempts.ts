import {addMilliseconds, SECOND_MS} from '@potli/common';
import {sql} from 'kysely';
import type {Database} from '../database/createDatabase';
import type {Tables} from '../database/tables';
import type {Clock} from '../gateways/clock';

export const RETRY_DELAY_MS = 30 * SECOND_MS;

const CONCURRENT_ATTEMPT_COUNT = 8;
const MAX_ROUND_COUNT = 50;

interface AttemptContext {
  database: Database;
  clock: Clock;
}

/** Any table that has a `nextAttemptAt` column. */
type RetriedTable = {
  [Name in keyof Tables]: Tables[Name] extends {nextAttemptAt: unknown}
    ? Name
    : never;
}[keyof Tables];

/** Moving `nextAttemptAt` forward claims a row and schedules its retry. */
function claimDueRows(
  {database, clock}: AttemptContext,
  table: RetriedTable,
): Promise<{id: string}[]> {
  const now = clock.getTime();
  const dueIds = database
    .selectFrom(table)
    .select('id')
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt')
    .limit(CONCURRENT_ATTEMPT_COUNT)
    .forNoKeyUpdate()
    .skipLocked();
  // `array` runs the subquery once. With `in`, the planner may run it for each row, which defeats the limit.
  return database
    .updateTable(table)
    .set({nextAttemptAt: addMilliseconds(now, RETRY_DELAY_MS)})
    .where('id', '=', sql<string>`any(array${dueIds})`)
    .returning('id')
    .execute();
}

/**
 * Calls `attemptRow` for the rows of `table` whose `nextAttemptAt` is due.
 * `attemptRow` clears that column when it is done; otherwise the row is retried.
 * A failure ends the run, so an unresponsive gateway costs one timeout.
 */
export async function runGatewayAttempts(
  context: AttemptContext,
  table: RetriedTable,
  attemptRow: (id: string) => Promise<void>,
): Promise<void> {
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const rows = await claimDueRows(context, table);
    const results = await Promise.allSettled(
      rows.map(row => attemptRow(row.id)),
    );
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    if (rows.length < CONCURRENT_ATTEMPT_COUNT) {
      return;
    }
  }
}
