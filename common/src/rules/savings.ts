import type {SavingsJar} from '../schemas/savings';
import {multiplyAndDivide} from '../values/arithmetic';
import {addDays, DAYS_PER_WEEK} from '../values/dates';

export const SAVINGS_AVERAGE_WEEK_COUNT = 4;

const MAX_FORECAST_DAY_COUNT = 10 * 365;
const SUGGESTED_WEEK_COUNT = 12;
const SUGGESTION_STEP_PAISE = 10_00;

export type SavingsProgress = Pick<
  SavingsJar,
  | 'balancePaise'
  | 'targetPaise'
  | 'recentNetDepositsPaise'
  | 'allowanceSharePaise'
>;

export function getRemainingPaise(jar: SavingsProgress): number {
  return Math.max((jar.targetPaise ?? 0) - jar.balancePaise, 0);
}

/** Returns 0 to 100, rounded down. A jar with no target has no progress. */
export function getProgressPercent(jar: SavingsProgress): number {
  return jar.targetPaise === null
    ? 0
    : Math.min(
        multiplyAndDivide(jar.balancePaise, 100, jar.targetPaise, 'down'),
        100,
      );
}

/** Returns the larger of the recent weekly average and the allowance share. */
export function getWeeklySavingPaise(jar: SavingsProgress): number {
  const averagePaise = multiplyAndDivide(
    Math.max(jar.recentNetDepositsPaise, 0),
    1,
    SAVINGS_AVERAGE_WEEK_COUNT,
    'down',
  );
  return Math.max(averagePaise, jar.allowanceSharePaise);
}

/**
 * Returns the date on which saving `weeklyPaise` reaches the target, or null
 * if nothing remains, nothing is saved, or it is over ten years away.
 */
export function forecastGoalDate(
  jar: SavingsProgress,
  today: string,
  weeklyPaise: number = getWeeklySavingPaise(jar),
): string | null {
  const remainingPaise = getRemainingPaise(jar);
  if (remainingPaise === 0 || weeklyPaise === 0) {
    return null;
  }
  const dayCount = multiplyAndDivide(
    remainingPaise,
    DAYS_PER_WEEK,
    weeklyPaise,
    'up',
  );
  return dayCount > MAX_FORECAST_DAY_COUNT ? null : addDays(today, dayCount);
}

/** Rounds the quotient up to a multiple of `SUGGESTION_STEP_PAISE`. */
function divideAndRoundUp(amountPaise: number, divisor: number): number {
  return (
    multiplyAndDivide(amountPaise, 1, divisor * SUGGESTION_STEP_PAISE, 'up') *
    SUGGESTION_STEP_PAISE
  );
}

/** Returns a round weekly amount that reaches the target in twelve weeks. */
export function suggestWeeklySavingPaise(jar: SavingsProgress): number {
  return divideAndRoundUp(getRemainingPaise(jar), SUGGESTED_WEEK_COUNT);
}

/** Returns a round increase of about a quarter of the current weekly saving. */
export function suggestExtraSavingPaise(jar: SavingsProgress): number {
  return divideAndRoundUp(getWeeklySavingPaise(jar), 4);
}

/** Returns the jar after a deposit (positive) or a withdrawal (negative). */
export function applyJarMove(
  jar: SavingsProgress,
  amountPaise: number,
): SavingsProgress {
  return {
    ...jar,
    balancePaise: jar.balancePaise + amountPaise,
    recentNetDepositsPaise: jar.recentNetDepositsPaise + amountPaise,
  };
}
