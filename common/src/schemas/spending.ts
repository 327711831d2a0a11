import * as z from 'zod';
import {categorySchema} from './ledger';
import {
  amountSchema,
  childQuerySchema,
  createOpenEnum,
  dateSchema,
} from './primitives';

export const totalsSchema = z.object({
  earnedPaise: z.int(),
  savedPaise: z.int(),
  spentPaise: z.int(),
  /** Money returned for the payments of an earlier period. */
  refundedPaise: z.int().default(0),
  /** Money moved back to the wallet, beyond what the period earned. */
  movedBackPaise: z.int().default(0),
});
export type Totals = z.infer<typeof totalsSchema>;

const categorySpendSchema = z.object({
  category: createOpenEnum(categorySchema, 'other'),
  spentPaise: z.int(),
});
export type CategorySpend = z.infer<typeof categorySpendSchema>;

const weekSummarySchema = totalsSchema.extend({
  weekStart: dateSchema,
  categories: z.array(categorySpendSchema),
});
export type WeekSummary = z.infer<typeof weekSummarySchema>;

/** Eight weeks, the oldest first. */
export const spendingSummarySchema = z.object({
  weeks: z.array(weekSummarySchema),
});
export type SpendingSummary = z.infer<typeof spendingSummarySchema>;

export const calendarQuerySchema = childQuerySchema.extend({
  month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'expected YYYY-MM'),
});
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;

/** Jar moves and metal trades count in `savedPaise` only. */
const calendarDaySchema = z.object({
  date: dateSchema,
  inPaise: z.int(),
  outPaise: z.int(),
  savedPaise: z.int(),
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;

export const spendingCalendarSchema = z.object({
  days: z.array(calendarDaySchema),
});
export type SpendingCalendar = z.infer<typeof spendingCalendarSchema>;

/** Replaces the budget. A category that is omitted has no planned amount. */
export const budgetChangeSchema = z.object({
  plannedPaise: z.partialRecord(categorySchema, amountSchema),
});
export type BudgetChange = z.infer<typeof budgetChangeSchema>;

export const budgetSchema = z.object({
  categories: z.array(
    categorySpendSchema.extend({plannedPaise: z.int().nullable()}),
  ),
});
export type Budget = z.infer<typeof budgetSchema>;
