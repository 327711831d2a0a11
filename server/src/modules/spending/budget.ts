import {
  addDays,
  calculateTotals,
  categorySchema,
  DAYS_PER_WEEK,
  getIndiaDate,
  getPeriod,
  getWeekStart,
  RECENT_WEEK_COUNT,
  sumBy,
  type Budget,
  type BudgetChange,
} from '@potli/common';
import type {Selectable} from 'kysely';
import type {Member} from '../../core/family/members';
import type {FamilyScope, LockedScope} from '../../core/family/scope';
import {
  filterByPeriod,
  listActivity,
  type ActivityRow,
} from '../../core/ledger/activity';
import type {Database} from '../../database/createDatabase';
import type {Tables} from '../../database/tables';
import {sumCategory} from './reports';

type BudgetRow = Selectable<Tables['budgets']>;

function findBudget(
  database: Database,
  child: Member,
): Promise<BudgetRow | undefined> {
  return database
    .selectFrom('budgets')
    .selectAll()
    .where('childUserId', '=', child.id)
    .executeTakeFirst();
}

/** Returns the total of the plan as it was at the end of the week before that of `today`. */
function getLastWeekPlanPaise(
  budget: BudgetRow | undefined,
  today: string,
): number {
  return budget?.updatedOn && budget.updatedOn >= getWeekStart(today)
    ? (budget.previousTotalPaise ?? 0)
    : sumBy(Object.values(budget?.plannedPaise ?? {}), paise => paise);
}

/** The planned amounts apply to every week until the child changes them. */
export async function getBudget(
  {database, now}: FamilyScope,
  child: Member,
): Promise<Budget> {
  const today = getIndiaDate(now);
  const budget = await findBudget(database, child);
  const activity = await listActivity(database, [child], {
    firstDate: addDays(today, 1 - RECENT_WEEK_COUNT * DAYS_PER_WEEK),
    lastDate: today,
  });
  const listWeek = (offset: number): ActivityRow[] =>
    filterByPeriod(activity, getPeriod('week', today, offset));
  const lastWeekPlanPaise = getLastWeekPlanPaise(budget, today);
  return {
    categories: categorySchema.options.map(category => ({
      category,
      plannedPaise: budget?.plannedPaise[category] || null,
      spentPaise: sumCategory(listWeek(0), category),
      recentSpentPaise: sumCategory(activity, category),
    })),
    lastWeek:
      lastWeekPlanPaise > 0
        ? {
            plannedPaise: lastWeekPlanPaise,
            spentPaise: calculateTotals(listWeek(-1)).spentPaise,
          }
        : null,
  };
}

export async function saveBudget(
  scope: LockedScope,
  change: BudgetChange,
): Promise<Budget> {
  const {database, member, now} = scope;
  const updatedOn = getIndiaDate(now);
  const columns = {
    plannedPaise: JSON.stringify(change.plannedPaise),
    previousTotalPaise: getLastWeekPlanPaise(
      await findBudget(database, member),
      updatedOn,
    ),
    updatedOn,
  };
  await database
    .insertInto('budgets')
    .values({childUserId: member.id, ...columns})
    .onConflict(conflict => conflict.column('childUserId').doUpdateSet(columns))
    .execute();
  return getBudget(scope, member);
}
