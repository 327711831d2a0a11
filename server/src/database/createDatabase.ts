import {HOUR_MS} from '@potli/common';
import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import {createPreparingPool} from './preparedStatements';
import type {Tables} from './tables';

export type Database = Kysely<Tables>;

/** Longer than `LOCK_TIMEOUT_MS`, and shorter than the app's 15 s timeout. */
export const DEFAULT_DATABASE_TIMEOUT_MS = 12_000;
export const LOCK_TIMEOUT_MS = 10_000;

const POOL_SIZE = 16;

// PgBouncer refuses these as start-up parameters.
const SESSION_SETTINGS_SQL = `
  set lock_timeout = ${LOCK_TIMEOUT_MS};
  set idle_in_transaction_session_timeout = 15000`;

function parseSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`bigint ${text} is not a safe integer`);
  }
  return value;
}

/** The query that uses a broken connection fails, and the pool replaces it. */
function ignoreConnectionError(): void {}

/** `timeoutMs` bounds the wait for a connection, and for each statement's answer. */
export function createDatabase(
  databaseUrl: string,
  timeoutMs = DEFAULT_DATABASE_TIMEOUT_MS,
): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    max: POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: Math.min(timeoutMs, DEFAULT_DATABASE_TIMEOUT_MS),
    query_timeout: timeoutMs,
    onConnect: client =>
      client.on('error', ignoreConnectionError).query(SESSION_SETTINGS_SQL),
  });
  // An `error` event with no listener would end the process.
  pool.on('error', ignoreConnectionError);

  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool: createPreparingPool(pool)}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

/** Runs `operation` on its own pool, where a statement may take an hour. */
export async function runMaintenance<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(databaseUrl, HOUR_MS);
  try {
    return await operation(database);
  } finally {
    await database.destroy();
  }
}
