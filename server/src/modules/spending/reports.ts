import {
  calculateTotals,
  categorySchema,
  getIndiaDate,
  getMonthPeriod,
  getPeriod,
  getTotalGroup,
  groupBy,
  sumCredits,
  sumDebits,
  type CalendarDay,
  type Category,
  type CategorySpend,
  type Insights,
  type InsightsQuery,
  type Period,
  type PeriodTotals,
  type SpendingCalendar,
  type SpendingSummary,
} from '@potli/common';
import type {QueryContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {
  filterByPeriod,
  listActivity,
  type ActivityRow,
} from '../../core/ledger/activity';
import type {Database} from '../../database/createDatabase';

const SUMMARY_WEEK_COUNT = 8;
const EARLIER_PERIOD_COUNT = 3;
const TOP_MERCHANT_COUNT = 5;

export function sumCategory(
  activity: ActivityRow[],
  category: Category,
): number {
  return calculateTotals(activity.filter(row => row.category === category))
    .spentPaise;
}

function sumByCategory(activity: ActivityRow[]): CategorySpend[] {
  return categorySchema.options.map(category => ({
    category,
    spentPaise: sumCategory(activity, category),
  }));
}

function listTopMerchants(activity: ActivityRow[]): Insights['topMerchants'] {
  return [...groupBy(activity, row => row.merchantName)]
    .flatMap(([merchantName, rows]) =>
      merchantName
        ? {merchantName, spentPaise: calculateTotals(rows).spentPaise}
        : [],
    )
    .filter(merchant => merchant.spentPaise > 0)
    .sort((first, second) => second.spentPaise - first.spentPaise)
    .slice(0, TOP_MERCHANT_COUNT);
}

export async function getSpendingSummary(
  {database, now}: QueryContext,
  child: Member,
): Promise<SpendingSummary> {
  const getWeek = (index: number): Period =>
    getPeriod('week', getIndiaDate(now), index + 1 - SUMMARY_WEEK_COUNT);
  const activity = await listActivity(database, [child], {
    ...getWeek(0),
    lastDate: getIndiaDate(now),
  });
  const weeks = Array.from({length: SUMMARY_WEEK_COUNT}, (_, index) => {
    const rows = filterByPeriod(activity, getWeek(index));
    return {
      weekStart: getWeek(index).firstDate,
      ...calculateTotals(rows),
      categories: sumByCategory(rows),
    };
  });
  return {weeks};
}

export async function getInsights(
  database: Database,
  child: Member,
  query: InsightsQuery,
): Promise<Insights> {
  const getEarlierPeriod = (count: number): Period =>
    getPeriod(query.period, query.date, -count);
  const period = getEarlierPeriod(0);
  const activity = await listActivity(database, [child], {
    ...getEarlierPeriod(EARLIER_PERIOD_COUNT),
    lastDate: period.lastDate,
  });
  const sumPeriod = (range: Period): PeriodTotals => ({
    ...range,
    ...calculateTotals(filterByPeriod(activity, range)),
  });
  const rows = filterByPeriod(activity, period);
  const listKind = (kind: ActivityRow['kind']): ActivityRow[] =>
    rows.filter(row => row.kind === kind);
  return {
    totals: sumPeriod(period),
    earlierPeriods: Array.from({length: EARLIER_PERIOD_COUNT}, (_, index) =>
      sumPeriod(getEarlierPeriod(index + 1)),
    ),
    income: {
      allowancePaise: sumCredits(listKind('allowance')),
      rewardPaise: sumCredits(listKind('reward')),
      transferPaise: sumCredits(listKind('transfer')),
      cashPaise: sumCredits(listKind('cash')),
    },
    returnedPaise: sumDebits(listKind('transfer')),
    categories: sumByCategory(rows),
    topMerchants: listTopMerchants(rows),
  };
}

function summarizeDay(date: string, rows: ActivityRow[]): CalendarDay {
  const flows = rows.filter(
    row => getTotalGroup(row) !== 'saved' && getTotalGroup(row) !== 'withdrawn',
  );
  return {
    date,
    ...calculateTotals(rows),
    inPaise: sumCredits(flows),
    outPaise: sumDebits(flows),
  };
}

/** Lists the days of `month` on which money moved. */
export async function getSpendingCalendar(
  database: Database,
  child: Member,
  month: string,
): Promise<SpendingCalendar> {
  const activity = await listActivity(database, [child], getMonthPeriod(month));
  const days = [
    ...groupBy(
      activity.filter(row => row.amountPaise !== 0),
      row => row.date,
    ),
  ].map(([date, rows]) => summarizeDay(date, rows));
  return {
    days: days.sort((first, second) => first.date.localeCompare(second.date)),
  };
}
