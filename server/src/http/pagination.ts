import type {Page, PageQuery} from '@potli/common';
import {sql, type SelectQueryBuilder, type SqlBool} from 'kysely';
import {ApiError} from './ApiError';

export type SortColumns = ['sequence'] | ['createdAt', 'sequence'];

function decodeCursor(
  cursor: string,
  sortColumns: SortColumns,
): (number | Date)[] {
  const values = cursor.slice(1).split('_').map(Number);
  if (values.length !== sortColumns.length) {
    throw new ApiError('invalid_request', 'cursor: belongs to another list', {
      field: 'cursor',
    });
  }
  return values.map((value, index) =>
    sortColumns[index] === 'createdAt' ? new Date(value) : value,
  );
}

/** A cursor holds its row's sort values, so it stays valid if that row is deleted. */
function encodeCursor(
  row: {sequence: number; createdAt?: Date},
  sortColumns: SortColumns,
): string {
  return `c${sortColumns.map(column => Number(row[column])).join('_')}`;
}

/** Returns one page of `query`, in descending order of `sortColumns` of `table`. */
export async function fetchPage<
  Schema,
  Table extends keyof Schema & string,
  Row,
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  table: NoInfer<Table>,
  {cursor, limit}: PageQuery,
  sortColumns: SortColumns = ['sequence'],
): Promise<Page<Row>> {
  const sortKeys = sortColumns.map(column => sql.ref(`${table}.${column}`));
  let pageQuery = query
    .select(sql.ref<number>(`${table}.sequence`).as('sequence'))
    .$castTo<Row & {sequence: number}>()
    .limit(limit + 1);
  for (const sortKey of sortKeys) {
    pageQuery = pageQuery.orderBy(sortKey, 'desc');
  }
  if (cursor) {
    pageQuery = pageQuery.where(
      sql<SqlBool>`(${sql.join(sortKeys)}) < (${sql.join(decodeCursor(cursor, sortColumns))})`,
    );
  }

  const rows: (Row & {sequence: number})[] = await pageQuery.execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor(lastRow, sortColumns) : null,
  };
}

/** Merges pages that were fetched with the same cursor and `limit`, by `createdAt` and one shared `sequence`. */
export function mergePages<Row extends {sequence: number; createdAt: Date}>(
  pages: Page<Row>[],
  limit: number,
): Page<Row> {
  const rows = pages
    .flatMap(page => page.items)
    .sort(
      (first, second) =>
        Number(second.createdAt) - Number(first.createdAt) ||
        second.sequence - first.sequence,
    );
  const lastRow = rows[limit - 1];
  const hasMore =
    rows.length > limit || pages.some(page => page.nextCursor !== null);
  return {
    items: rows.slice(0, limit),
    nextCursor:
      hasMore && lastRow
        ? encodeCursor(lastRow, ['createdAt', 'sequence'])
        : null,
  };
}

/** Wraps a list whose length a product limit already bounds. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return {items, nextCursor: null};
}
