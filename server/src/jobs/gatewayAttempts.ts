import {addMilliseconds, SECOND_MS} from '@potli/common';
import type {FastifyBaseLogger} from 'fastify';
import {sql} from 'kysely';
import type {Database} from '../database/createDatabase';
import type {Tables} from '../database/tables';
import type {Clock} from '../gateways/clock';

export const RETRY_DELAY_MS = 30 * SECOND_MS;

const CONCURRENT_ATTEMPT_COUNT = 32;

interface AttemptContext {
  database: Database;
  clock: Clock;
  logger: FastifyBaseLogger;
  shouldStop(): boolean;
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
 */
export async function runGatewayAttempts(
  context: AttemptContext,
  table: RetriedTable,
  attemptRow: (id: string) => Promise<void>,
): Promise<void> {
  while (!context.shouldStop()) {
    const rows = await claimDueRows(context, table);
    await Promise.all(
      rows.map(({id}) =>
        attemptRow(id).catch((error: unknown) =>
          context.logger.warn(
            {err: error, table, id},
            'gateway attempt failed',
          ),
        ),
      ),
    );
    if (rows.length < CONCURRENT_ATTEMPT_COUNT) {
      return;
    }
  }
}
