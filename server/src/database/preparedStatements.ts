import type {PostgresPool, PostgresPoolClient} from 'kysely';
import pg from 'pg';

// A multi-row insert has a different text for each row count, so a long one is not prepared.
const MAX_PARAMETER_COUNT = 16;

const statementNames = new Map<string, string>();

function getStatementName(
  text: string,
  parameterCount: number,
): string | undefined {
  // A prepared `select *` fails once a newer release adds a column to its table.
  if (
    parameterCount === 0 ||
    parameterCount > MAX_PARAMETER_COUNT ||
    text.includes('*')
  ) {
    return undefined;
  }
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

async function executeQuery(
  client: pg.PoolClient,
  text: string,
  values: unknown[],
): Promise<pg.QueryResult> {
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

/** Names each statement, so that a connection parses and plans it once. Kysely does not do this itself. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      return {
        query: (text: string, values: unknown[]) =>
          executeQuery(client, text, values),
        release: client.release,
      } as unknown as PostgresPoolClient;
    },
  };
}
