import type {Allowance} from '../schemas/allowances';
import {multiplyAndDivide, sumBy} from '../values/arithmetic';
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

/** Returns the first `weekday` from `today` on whose week has no run yet, or `scheduledOn` if its week would otherwise go unpaid. */
export function getNextRunDate(
  weekday: number,
  today: string,
  lastRunOn: string | null,
  scheduledOn: string | null = null,
): string {
  const dayCount =
    (weekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const date = addDays(today, dayCount);
  const hasRunInWeek =
    lastRunOn !== null && getWeekStart(lastRunOn) === getWeekStart(date);
  const nextRunOn = hasRunInWeek ? addDays(date, DAYS_PER_WEEK) : date;
  return scheduledOn !== null && scheduledOn < getWeekStart(nextRunOn)
    ? scheduledOn
    : nextRunOn;
}

/** Returns the latest date whose run time has been reached at `now`. */
export function getLatestDueDate(now: Date): string {
  const today = getIndiaDate(now);
  return getIndiaTime(now) >= ALLOWANCE_RUN_TIME ? today : addDays(today, -1);
}

/** Lists the paydays from `nextRunOn` to `lastDate`, both included. */
export function listRunDates(
  weekday: number,
  nextRunOn: string,
  lastDate: string,
): string[] {
  const dates: string[] = [];
  for (
    let date = nextRunOn;
    date <= lastDate;
    date = getPayday(weekday, date, 1)
  ) {
    dates.push(date);
  }
  return dates;
}

/** Returns the earliest payday of `rules`, with what all of them pay on it. */
export function findNextPayday(
  rules: Pick<Allowance, 'amountPaise' | 'nextRunOn'>[],
): {dueOn: string; amountPaise: number} | null {
  const [dueOn] = rules.flatMap(rule => rule.nextRunOn ?? []).sort();
  return dueOn
    ? {
        dueOn,
        amountPaise: sumBy(rules, rule =>
          rule.nextRunOn === dueOn ? rule.amountPaise : 0,
        ),
      }
    : null;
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
