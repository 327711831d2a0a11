import {
  addMilliseconds,
  buildSearchText,
  countDaysBetween,
  DAY_MS,
  getIndiaDate,
  MAX_CASH_AGE_DAY_COUNT,
  type CashEntry,
  type NewCashEntry,
} from '@potli/common';
import type {Insertable} from 'kysely';
import type {LockedScope} from '../../core/family/scope';
import {isCreatedIn} from '../../core/ledger/activity';
import {countRows} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {requireCapacity, requireFound, requireValid} from '../../http/ApiError';

const MAX_DAILY_ENTRY_COUNT = 50;

/** Refuses a date that is out of range or full. Returns the entry's instant on it. */
async function reserveDate(
  {database, member, now}: LockedScope,
  occurredOn: string,
): Promise<Date> {
  const ageDayCount = countDaysBetween(occurredOn, getIndiaDate(now));
  requireValid(
    'occurredOn',
    ageDayCount < 0 || ageDayCount > MAX_CASH_AGE_DAY_COUNT
      ? {reason: 'cash_date_out_of_range', maxCount: MAX_CASH_AGE_DAY_COUNT}
      : null,
  );
  const {rowCount} = await database
    .selectFrom('cashEntries')
    .select(countRows().as('rowCount'))
    .where('childUserId', '=', member.id)
    .where(isCreatedIn({firstDate: occurredOn, lastDate: occurredOn}))
    .executeTakeFirstOrThrow();
  requireCapacity(rowCount, MAX_DAILY_ENTRY_COUNT, 'too_many_cash_entries');
  return addMilliseconds(now, -ageDayCount * DAY_MS);
}

function buildColumns(
  entry: NewCashEntry,
): Omit<Insertable<Tables['cashEntries']>, 'childUserId' | 'createdAt'> {
  return {
    ...entry,
    category: entry.direction === 'out' ? (entry.category ?? 'other') : null,
    note: entry.note || null,
    searchText: buildSearchText(entry.note),
  };
}

export async function createCashEntry(
  scope: LockedScope,
  entry: NewCashEntry,
): Promise<CashEntry> {
  const row = await scope.database
    .insertInto('cashEntries')
    .values({
      ...buildColumns(entry),
      childUserId: scope.member.id,
      createdAt: await reserveDate(scope, entry.occurredOn),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return {...row, kind: 'cash'};
}

export async function replaceCashEntry(
  scope: LockedScope,
  entryId: string,
  entry: NewCashEntry,
): Promise<CashEntry> {
  const {database, member} = scope;
  const previous = requireFound(
    await database
      .selectFrom('cashEntries')
      .select(['occurredOn', 'createdAt'])
      .where('id', '=', entryId)
      .where('childUserId', '=', member.id)
      .executeTakeFirst(),
    'cash entry',
  );
  const createdAt =
    entry.occurredOn === previous.occurredOn
      ? previous.createdAt
      : await reserveDate(scope, entry.occurredOn);
  const row = await database
    .updateTable('cashEntries')
    .set({...buildColumns(entry), createdAt})
    .where('id', '=', entryId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return {...row, kind: 'cash'};
}

export async function deleteCashEntry(
  {database, member}: LockedScope,
  entryId: string,
): Promise<{id: string}> {
  return requireFound(
    await database
      .deleteFrom('cashEntries')
      .where('id', '=', entryId)
      .where('childUserId', '=', member.id)
      .returning('id')
      .executeTakeFirst(),
    'cash entry',
  );
}
