import * as z from 'zod';
import {categorySchema} from './ledger';
import {
  childQuerySchema,
  createAmountSchema,
  createOpenEnum,
  dateSchema,
  idSchema,
  monthSchema,
} from './primitives';

export const totalsSchema = z.object({
  earnedPaise: z.int(),
  savedPaise: z.int(),
  spentPaise: z.int(),
  /** Money returned for the payments of an earlier period. */
  refundedPaise: z.int().default(0),
  /** Money moved back to the wallet, beyond what the period earned. */
  movedBackPaise: z.int().default(0),
  /** Cash-machine withdrawals, which are outside `spentPaise`. */
  cashWithdrawnPaise: z.int().default(0),
  /** The parts of `earnedPaise` and `spentPaise` that are cash entries. */
  cashEarnedPaise: z.int().default(0),
  cashSpentPaise: z.int().default(0),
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

/** Eight weeks, the oldest first. */
export const spendingSummarySchema = z.object({
  weeks: z.array(weekSummarySchema),
});
export type SpendingSummary = z.infer<typeof spendingSummarySchema>;

export const calendarQuerySchema = childQuerySchema.extend({
  month: monthSchema,
});
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;

/** Jar moves and metal trades count in `savedPaise` only, and cash machines in `cashWithdrawnPaise` only. */
const calendarDaySchema = z.object({
  date: dateSchema,
  inPaise: z.int(),
  outPaise: z.int(),
  cashWithdrawnPaise: z.int().default(0),
  savedPaise: z.int(),
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;

export const spendingCalendarSchema = z.object({
  days: z.array(calendarDaySchema),
});
export type SpendingCalendar = z.infer<typeof spendingCalendarSchema>;

/** Replaces the budget. A category that is omitted, or 0, has no planned amount. */
export const budgetChangeSchema = z.object({
  plannedPaise: z.partialRecord(categorySchema, createAmountSchema(0)),
});
export type BudgetChange = z.infer<typeof budgetChangeSchema>;

export const budgetSchema = z.object({
  categories: z.array(
    categorySpendSchema.extend({
      plannedPaise: z.int().nullable(),
      /** Spent in the last four weeks. */
      recentSpentPaise: z.int().default(0),
    }),
  ),
  /** Null unless a plan applied last week. */
  lastWeek: z
    .object({plannedPaise: z.int(), spentPaise: z.int()})
    .nullable()
    .default(null),
});
export type Budget = z.infer<typeof budgetSchema>;

export const insightsQuerySchema = childQuerySchema.extend({
  period: z.enum(['week', 'month']),
  /** Any date of the period. */
  date: dateSchema,
});
export type InsightsQuery = z.infer<typeof insightsQuerySchema>;

const periodTotalsSchema = totalsSchema.extend({
  firstDate: dateSchema,
  lastDate: dateSchema,
});
export type PeriodTotals = z.infer<typeof periodTotalsSchema>;

export const insightsSchema = z.object({
  totals: periodTotalsSchema,
  /** The three periods before, the newest first. */
  earlierPeriods: z.array(periodTotalsSchema),
  /** Before `returnedPaise`, which parents moved back, is subtracted. */
  income: z.object({
    allowancePaise: z.int(),
    rewardPaise: z.int(),
    transferPaise: z.int(),
    cashPaise: z.int(),
  }),
  returnedPaise: z.int(),
  categories: z.array(categorySpendSchema),
  topMerchants: z.array(
    z.object({merchantName: z.string(), spentPaise: z.int()}),
  ),
});
export type Insights = z.infer<typeof insightsSchema>;

/** `addedPaise` less the other amounts is the month's change of the wallet. */
export const familyMonthSchema = z.object({
  addedPaise: z.int(),
  withdrawnPaise: z.int(),
  /** Net, for the parents' own gold and silver. */
  metalPaise: z.int(),
  /** Net, to children who have since been deleted. */
  formerChildrenPaise: z.int(),
  /** `receivedPaise` is what the wallet paid for the child, less what came back. */
  children: z.array(
    z.object({
      childUserId: idSchema,
      receivedPaise: z.int(),
      totals: totalsSchema,
    }),
  ),
});
export type FamilyMonth = z.infer<typeof familyMonthSchema>;
