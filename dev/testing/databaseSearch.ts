import {sql} from 'kysely';
import type {Database} from '../../server/src/database/createDatabase';

/** Lists the tables in which a row contains `text`, in any case or as bytes. */
export async function listTablesContaining(
  database: Database,
  text: string,
): Promise<string[]> {
  const tableNames: string[] = [];
  for (const {name} of await database.introspection.getTables()) {
    const {rows} = await sql`
      select 1 from ${sql.table(name)} as table_row
      where strpos(lower(table_row::text), lower(${text})) > 0
        or strpos(table_row::text, ${Buffer.from(text).toString('hex')}) > 0
      limit 1
    `.execute(database);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
