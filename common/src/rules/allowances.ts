import {multiplyAndDivide} from '../values/arithmetic';
import {
  addDays,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaTime,
  getWeekday,
  getWeekStart,
} from '../values/dates';
import {PAISE_PER_RUPEE} from '../values/money';

export const ALLOWANCE_RUN_TIME = '06:00';
export const ALLOWANCE_WARNING_TIME = '18:00';

const WEEKS_PER_YEAR = 52;
const MONTHS_PER_YEAR = 12;

/** Returns the first `weekday` from `today` on whose week has no run yet. */
export function getNextRunDate(
  weekday: number,
  today: string,
  lastRunOn: string | null,
): string {
  const dayCount =
    (weekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const date = addDays(today, dayCount);
  const hasRunInWeek =
    lastRunOn !== null && getWeekStart(lastRunOn) === getWeekStart(date);
  return hasRunInWeek ? addDays(date, DAYS_PER_WEEK) : date;
}

/** Returns the latest date whose run time has been reached at `now`. */
export function getLatestDueDate(now: Date): string {
  const today = getIndiaDate(now);
  return getIndiaTime(now) >= ALLOWANCE_RUN_TIME ? today : addDays(today, -1);
}

/** Lists the weekly dates from `firstDate` to `lastDate`, both included. */
export function listRunDates(firstDate: string, lastDate: string): string[] {
  const dates: string[] = [];
  for (
    let date = firstDate;
    date <= lastDate;
    date = addDays(date, DAYS_PER_WEEK)
  ) {
    dates.push(date);
  }
  return dates;
}

export function getSavingsSharePaise(
  amountPaise: number,
  savingsPercent: number,
): number {
  return multiplyAndDivide(amountPaise, savingsPercent, 100, 'down');
}

/** Returns the average cost of a month, to the nearest rupee. */
export function getMonthlyCostPaise(amountPaise: number): number {
  return (
    multiplyAndDivide(
      amountPaise,
      WEEKS_PER_YEAR,
      MONTHS_PER_YEAR * PAISE_PER_RUPEE,
      'nearest',
    ) * PAISE_PER_RUPEE
  );
}

/** Returns the payday at `index`, where 0 is `nextRunOn`. That one alone can be on another weekday. */
export function getPayday(
  weekday: number,
  nextRunOn: string,
  index: number,
): string {
  return index === 0
    ? nextRunOn
    : addDays(getWeekStart(nextRunOn), index * DAYS_PER_WEEK + weekday - 1);
}
