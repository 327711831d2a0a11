import {sql, type RawBuilder, type SqlBool} from 'kysely';

/** Matches any of `ids`. Unlike `in`, it accepts an empty list and is one parameter. */
export function isAnyOf(column: string, ids: string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** Sums an integer column, to 0 over no rows. */
export function sumColumn(column: string): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}), 0)::bigint`;
}

export function countRows(): RawBuilder<number> {
  return sql`count(*)`;
}
