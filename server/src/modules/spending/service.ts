import {
  addDays,
  addMonths,
  calculateTotals,
  categorySchema,
  DAYS_PER_WEEK,
  getIndiaDate,
  getWeekStart,
  sumBy,
  TOTAL_GROUPS,
  type Budget,
  type BudgetChange,
  type CalendarDay,
  type Category,
  type CategorySpend,
  type SpendingCalendar,
  type SpendingSummary,
} from '@potli/common';
import type {QueryContext} from '../../core/family/locking';
import type {Member} from '../../core/family/members';
import {
  listChildIds,
  type FamilyScope,
  type LockedScope,
} from '../../core/family/scope';
import {listActivity, type ActivityRow} from '../../core/ledger/activity';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import {requireFound} from '../../http/ApiError';

const SUMMARY_WEEK_COUNT = 8;

export function listWeekActivity(
  {database, now}: QueryContext,
  children: Member[],
): Promise<ActivityRow[]> {
  const today = getIndiaDate(now);
  return listActivity(database, children, getWeekStart(today), today);
}

function sumByCategory(activity: ActivityRow[]): CategorySpend[] {
  return categorySchema.options.map(category => ({
    category,
    spentPaise: calculateTotals(
      activity.filter(row => row.category === category),
    ).spentPaise,
  }));
}

export async function getSpendingSummary(
  {database, now}: QueryContext,
  child: Member,
): Promise<SpendingSummary> {
  const today = getIndiaDate(now);
  const firstDate = addDays(
    getWeekStart(today),
    (1 - SUMMARY_WEEK_COUNT) * DAYS_PER_WEEK,
  );
  const activity = await listActivity(database, [child], firstDate, today);
  const weeks = Array.from({length: SUMMARY_WEEK_COUNT}, (_, weekIndex) => {
    const weekStart = addDays(firstDate, weekIndex * DAYS_PER_WEEK);
    const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
    const weekActivity = activity.filter(
      ({date}) => date >= weekStart && date < nextWeekStart,
    );
    return {
      weekStart,
      ...calculateTotals(weekActivity),
      categories: sumByCategory(weekActivity),
    };
  });
  return {weeks};
}

function summarizeDay(date: string, activity: ActivityRow[]): CalendarDay {
  const dayActivity = activity.filter(row => row.date === date);
  const cashFlows = dayActivity.filter(
    row => TOTAL_GROUPS[row.kind] !== 'saved',
  );
  return {
    date,
    inPaise: sumBy(cashFlows, row => Math.max(row.amountPaise, 0)),
    outPaise: sumBy(cashFlows, row => Math.max(-row.amountPaise, 0)),
    savedPaise: calculateTotals(dayActivity).savedPaise,
  };
}

/** Lists the days of `month` (YYYY-MM) on which money moved. */
export async function getSpendingCalendar(
  database: Database,
  child: Member,
  month: string,
): Promise<SpendingCalendar> {
  const firstDate = `${month}-01`;
  const activity = await listActivity(
    database,
    [child],
    firstDate,
    addDays(addMonths(firstDate, 1), -1),
  );
  const dates = new Set(
    activity.filter(row => row.amountPaise !== 0).map(row => row.date),
  );
  return {days: [...dates].sort().map(date => summarizeDay(date, activity))};
}

/** The planned amounts apply to every week until the child changes them. */
export async function getBudget(
  scope: FamilyScope,
  child: Member,
): Promise<Budget> {
  const budget = await scope.database
    .selectFrom('budgets')
    .select('plannedPaise')
    .where('childUserId', '=', child.id)
    .executeTakeFirst();
  const spends = sumByCategory(await listWeekActivity(scope, [child]));
  return {
    categories: spends.map(spend => ({
      ...spend,
      plannedPaise: budget?.plannedPaise[spend.category] ?? null,
    })),
  };
}

export async function saveBudget(
  scope: LockedScope,
  change: BudgetChange,
): Promise<Budget> {
  const plannedPaise = JSON.stringify(change.plannedPaise);
  await scope.database
    .insertInto('budgets')
    .values({childUserId: scope.member.id, plannedPaise})
    .onConflict(conflict =>
      conflict.column('childUserId').doUpdateSet({plannedPaise}),
    )
    .execute();
  return getBudget(scope, scope.member);
}

/** Sets the category of a card payment and of its refunds. */
export async function setPaymentCategory(
  scope: LockedScope,
  transactionId: string,
  category: Category,
): Promise<{id: string}> {
  const categoryUpdate = scope.database
    .updateTable('ledgerTransactions')
    .set({category});
  const payment = await categoryUpdate
    .where('id', '=', transactionId)
    .where('kind', '=', 'card_spend')
    .where(isAnyOf('childUserId', listChildIds(scope)))
    .returning('id')
    .executeTakeFirst();
  const {id} = requireFound(payment, 'card payment');
  await categoryUpdate.where('originalTransactionId', '=', id).execute();
  return {id};
}
