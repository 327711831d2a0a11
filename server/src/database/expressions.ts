import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {Database} from './createDatabase';

/** Matches any of `ids`. Unlike `in`, it accepts an empty list and is one parameter. */
export function isAnyOf(column: string, ids: string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** Sums an integer column, to 0 over no rows. */
export function sumColumn(column: string): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}), 0)::bigint`;
}

export function countRows(): RawBuilder<number> {
  return sql`count(1)`;
}

/** Evaluates named scalar subqueries in one statement. */
export async function selectScalars<Values>(
  database: Database,
  subqueries: {[Name in keyof Values]: RawBuilder<Values[Name]>},
): Promise<Values> {
  const columns = Object.entries<RawBuilder<unknown>>(subqueries).map(
    ([name, subquery]) => subquery.as(name),
  );
  const {rows} = await sql`select ${sql.join(columns)}`.execute(database);
  return rows[0] as Values;
}
