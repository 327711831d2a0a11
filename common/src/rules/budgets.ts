import type {Category} from '../schemas/ledger';
import type {Budget} from '../schemas/spending';
import {divideToStep, multiplyAndDivide, sumBy} from '../values/arithmetic';
import {DAYS_PER_WEEK, getWeekday} from '../values/dates';
import {PAISE_PER_RUPEE} from '../values/money';

export const RECENT_WEEK_COUNT = 4;
const SUGGESTION_STEP_PAISE = 5_00;
const DEFAULT_WEIGHTS: Partial<Record<Category, number>> = {
  food: 2,
  entertainment: 1,
  travel: 1,
  other: 1,
};

/**
 * Splits `incomePaise` in the proportions of recent spending. With no income,
 * it splits the recent weekly average. Returns the paise of each category, in order.
 */
export function suggestBudget(
  {categories}: Budget,
  incomePaise: number,
): number[] {
  const recentPaise = sumBy(categories, row => row.recentSpentPaise);
  const totalPaise = incomePaise || Math.floor(recentPaise / RECENT_WEEK_COUNT);
  const weights = categories.map(row =>
    recentPaise > 0
      ? row.recentSpentPaise
      : (DEFAULT_WEIGHTS[row.category] ?? 0),
  );
  const divisor = sumBy(weights, weight => weight) * SUGGESTION_STEP_PAISE;
  return weights.map(
    weight =>
      multiplyAndDivide(totalPaise, weight, divisor, 'down') *
      SUGGESTION_STEP_PAISE,
  );
}

/** Compares the whole plan with all of the week's spending. `dayCount` includes `today`. */
export function getBudgetStatus(
  {categories}: Budget,
  today: string,
): {
  plannedPaise: number;
  spentPaise: number;
  remainingPaise: number;
  dailyPaise: number;
  dayCount: number;
} {
  const plannedPaise = sumBy(categories, row => row.plannedPaise ?? 0);
  const spentPaise = sumBy(categories, row => row.spentPaise);
  const remainingPaise = plannedPaise - spentPaise;
  const dayCount = DAYS_PER_WEEK + 1 - getWeekday(today);
  return {
    plannedPaise,
    spentPaise,
    remainingPaise,
    dayCount,
    dailyPaise: divideToStep(
      Math.max(remainingPaise, 0),
      dayCount,
      PAISE_PER_RUPEE,
      'down',
    ),
  };
}
