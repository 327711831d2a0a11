import {sql} from 'kysely';
import type {Database} from './createDatabase';

/** Waits for the advisory lock of `key`, and holds it until the transaction ends. */
export async function lockKey(database: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    database,
  );
}
