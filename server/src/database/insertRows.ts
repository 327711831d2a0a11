import type {InsertObject} from 'kysely';
import type {Database} from './createDatabase';
import type {Tables} from './tables';

// A statement takes at most 65,535 parameters, one for each value.
const ROWS_PER_STATEMENT = 1_000;

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: InsertObject<Tables, Table>[],
  {shouldSkipExisting = false} = {},
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    await database
      .insertInto(table)
      .values(rows.slice(index, index + ROWS_PER_STATEMENT))
      .$if(shouldSkipExisting, query =>
        query.onConflict(conflict => conflict.doNothing()),
      )
      .execute();
  }
}
