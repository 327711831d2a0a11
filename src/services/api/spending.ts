import {
  budgetSchema,
  cardDetailsSchema,
  limitsSchema,
  spendingCalendarSchema,
  spendingSummarySchema,
  type BudgetChange,
  type CalendarQuery,
  type LimitsChange,
} from '@potli/common';
import {buildQuery, buildWrite} from './requests';

export const spendingApi = {
  saveLimits: (change: LimitsChange) =>
    buildWrite('PUT', '/limits', limitsSchema, change),
  /** Send this directly. It must never pass through the cache. */
  getCardDetails: () => buildQuery('/card/details', cardDetailsSchema),
  getSummary: (childUserId: string) =>
    buildQuery('/spending-summary', spendingSummarySchema, {childUserId}),
  getCalendar: (query: CalendarQuery) =>
    buildQuery('/spending-calendar', spendingCalendarSchema, query),
  getBudget: (childUserId: string) =>
    buildQuery('/budget', budgetSchema, {childUserId}),
  saveBudget: (change: BudgetChange) =>
    buildWrite('PUT', '/budget', budgetSchema, change),
};
