import {type Selectable, sql} from 'kysely';
import type {Database} from './createDatabase';
import {convertToSnakeCase} from './nameCase';
import type {Tables} from './tables';

/** Inserts any number of rows, including none, as one JSON parameter. The first row's keys name the columns. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: Partial<Selectable<Tables[Table]>>[],
  {shouldSkipExisting = false} = {},
): Promise<void> {
  if (!rows[0]) {
    return;
  }
  const columns = Object.keys(rows[0]).map(key => ({
    key,
    name: convertToSnakeCase(key),
  }));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(({key, name}) => [name, row[key]])),
  );
  const columnList = sql.raw(columns.map(({name}) => name).join());
  await sql`
    insert into ${sql.table(table)} (${columnList})
    select ${columnList} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
    ${sql.raw(shouldSkipExisting ? 'on conflict do nothing' : '')}
  `.execute(database);
}
