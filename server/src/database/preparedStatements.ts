import {PostgresDialect, type PostgresPoolClient} from 'kysely';
import pg from 'pg';
import {SnakeCaseDialect} from './nameCase';

const statementNames = new Map<string, string>();

function getStatementName(
  text: string,
  parameterCount: number,
): string | undefined {
  // A prepared `select *` fails once a newer release adds a column to its table.
  if (parameterCount === 0 || text.includes('*')) {
    return undefined;
  }
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/** Names the statement, so that a connection parses it once. Kysely does not do this itself. */
export async function executeQuery(
  client: pg.PoolClient,
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  // The statements of one tick share one write to the socket.
  const {stream} = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  try {
    return await client.query({
      text,
      values,
      name: getStatementName(text, values.length),
    });
  } catch (error) {
    // After a timeout the statement may still be running, so the connection must not be reused.
    if (!(error instanceof pg.DatabaseError)) {
      void client.end();
    }
    throw error;
  }
}

function adaptClient(
  client: pg.PoolClient,
  release: pg.PoolClient['release'],
): PostgresPoolClient {
  return {
    query: (text: string, values: unknown[]) =>
      executeQuery(client, text, values),
    release,
  } as unknown as PostgresPoolClient;
}

export function createPoolDialect(pool: pg.Pool): PostgresDialect {
  return new SnakeCaseDialect({
    pool: {
      connect: () =>
        pool.connect().then(client => adaptClient(client, client.release)),
      end: () => pool.end(),
    },
  });
}

/** Sends every statement to `client`, which the caller releases. */
export function createClientDialect(client: pg.PoolClient): PostgresDialect {
  const sharedClient = adaptClient(client, () => {});
  return new SnakeCaseDialect({
    pool: {connect: async () => sharedClient, end: async () => {}},
  });
}
