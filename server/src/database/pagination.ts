import type {Page, PageQuery} from '@potli/common';
import {sql, type SelectQueryBuilder, type SqlBool} from 'kysely';
import type {Tables} from './tables';

/**
 * Returns one page of `query`, in descending order of `sortColumns` of `table`.
 * A cursor is the id of the previous page's last row.
 */
export async function fetchPage<
  Schema,
  Table extends keyof Schema,
  Row extends {id: string},
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  table: keyof Tables,
  {cursor, limit}: PageQuery,
  sortColumns: string[] = ['sequence'],
): Promise<Page<Row>> {
  const sortKeys = sortColumns.map(column => sql.ref(`${table}.${column}`));
  let pageQuery = query.limit(limit + 1);
  for (const sortKey of sortKeys) {
    pageQuery = pageQuery.orderBy(sortKey, 'desc');
  }
  if (cursor) {
    const keys = sql.join(sortKeys);
    pageQuery = pageQuery.where(
      sql<SqlBool>`(${keys}) < (select ${keys} from ${sql.table(table)} where id = ${cursor})`,
    );
  }
  const rows: Row[] = await pageQuery.execute();
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null,
  };
}

/** Wraps a list whose length a product limit already bounds. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return {items, nextCursor: null};
}
