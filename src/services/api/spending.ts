import {
  budgetSchema,
  cardDetailsSchema,
  familyMonthSchema,
  insightsSchema,
  limitsSchema,
  spendingCalendarSchema,
  type BudgetChange,
  type CalendarQuery,
  type InsightsQuery,
  type LimitsChange,
} from '@potli/common';
import {buildQuery, buildWrite} from './requests';

export const spendingApi = {
  saveLimits: (change: LimitsChange) =>
    buildWrite('PUT', '/limits', limitsSchema, change),
  /** Send this directly. It must never pass through the cache. */
  getCardDetails: () => buildQuery('/card/details', cardDetailsSchema),
  getInsights: (query: InsightsQuery) =>
    buildQuery('/insights', insightsSchema, query),
  getFamilyMonth: (month: string) =>
    buildQuery('/family-month', familyMonthSchema, {month}),
  getCalendar: (query: CalendarQuery) =>
    buildQuery('/spending-calendar', spendingCalendarSchema, query),
  getBudget: (childUserId: string) =>
    buildQuery('/budget', budgetSchema, {childUserId}),
  saveBudget: (change: BudgetChange) =>
    buildWrite('PUT', '/budget', budgetSchema, change),
};
