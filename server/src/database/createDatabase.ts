import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import {createPreparingPool} from './preparedStatements';
import type {Tables} from './tables';

export type Database = Kysely<Tables>;

const POOL_SIZE = 16;

function parseSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`bigint ${text} is not a safe integer`);
  }
  return value;
}

/** The query that uses a broken connection fails, and the pool replaces it. */
function ignoreConnectionError(): void {}

export function createDatabase(databaseUrl: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    max: POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    lock_timeout: 10_000,
    idle_in_transaction_session_timeout: 15_000,
  });
  // An `error` event with no listener would end the process.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool: createPreparingPool(pool)}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}
