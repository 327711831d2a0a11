import {divideToStep, multiplyAndDivide} from '../values/arithmetic';
import {countDaysBetween, DAYS_PER_WEEK} from '../values/dates';
import {PAISE_PER_RUPEE} from '../values/money';
import {listRunDates} from './allowances';
import {
  forecastGoal,
  getRemainingPaise,
  getUnsavedAllowancePaise,
  MAX_FORECAST_WEEK_COUNT,
  simulatePaydays,
  splitNextPayday,
  type PaydayJar,
  type SavingsPlan,
} from './savings';

const SUGGESTED_WEEK_COUNT = 12;
const SUGGESTION_STEP_PAISE = 10_00;

export interface SavingSuggestion {
  /** `allowance` can be set as the jar's `autoDepositPaise`. */
  source: 'allowance' | 'tasks';
  weeklyPaise: number;
  weekCount: number;
}

export interface DeadlineStatus {
  /** What the jar needs each week to be full by the date. */
  weeklyPaise: number;
  weekCount: number;
  /** What the paydays up to the date leave missing. */
  behindPaise: number;
  /** An amount that meets the date, if the jar is behind and the allowance can pay it. */
  autoDepositPaise: number | null;
}

/** Suggests what fills `jar` in twelve weeks, but at most half of the child's weekly income. */
export function suggestSaving(
  plan: SavingsPlan,
  jar: PaydayJar,
  weeklyRewardPaise: number,
): SavingSuggestion | null {
  const remainingPaise = getRemainingPaise(jar);
  const allowancePaise = getUnsavedAllowancePaise(plan);
  const weeklyPaise = Math.min(
    remainingPaise,
    divideToStep(
      remainingPaise,
      SUGGESTED_WEEK_COUNT,
      SUGGESTION_STEP_PAISE,
      'up',
    ),
    divideToStep(
      allowancePaise + weeklyRewardPaise,
      2,
      PAISE_PER_RUPEE,
      'down',
    ),
  );
  const autoDepositPaise = Math.min(weeklyPaise, allowancePaise);
  const forecast = forecastGoal(plan, {...jar, autoDepositPaise});
  if (forecast) {
    return {
      source: 'allowance',
      weeklyPaise: autoDepositPaise,
      weekCount: forecast.paydayCount,
    };
  }
  const rewardPaise = Math.min(weeklyPaise, weeklyRewardPaise);
  return rewardPaise > 0 &&
    rewardPaise * MAX_FORECAST_WEEK_COUNT >= remainingPaise
    ? {
        source: 'tasks',
        weeklyPaise: rewardPaise,
        weekCount: multiplyAndDivide(remainingPaise, 1, rewardPaise, 'up'),
      }
    : null;
}

/** Counts the paydays up to `targetDate` or, with no allowance, the whole weeks. */
function countSavingWeeks(
  {allowance}: SavingsPlan,
  today: string,
  targetDate: string,
): number {
  if (!allowance?.nextRunOn) {
    return Math.floor(
      Math.max(countDaysBetween(today, targetDate), 0) / DAYS_PER_WEEK,
    );
  }
  return listRunDates(allowance.weekday, allowance.nextRunOn, targetDate)
    .length;
}

export function getDeadlineStatus(
  plan: SavingsPlan,
  jar: PaydayJar,
  today: string,
  targetDate: string,
): DeadlineStatus {
  const weekCount = countSavingWeeks(plan, today, targetDate);
  const weeklyPaise = divideToStep(
    getRemainingPaise(jar),
    Math.max(weekCount, 1),
    PAISE_PER_RUPEE,
    'up',
  );
  const getBehindPaise = (autoDepositPaise: number): number =>
    simulatePaydays(plan, {...jar, autoDepositPaise}, weekCount).remainingPaise;
  const behindPaise = getBehindPaise(jar.autoDepositPaise);
  const sharePaise =
    splitNextPayday(plan).find(deposit => deposit.jar.id === jar.id)
      ?.sharePaise ?? 0;
  const neededPaise = weeklyPaise - sharePaise;
  return {
    weeklyPaise,
    weekCount,
    behindPaise,
    autoDepositPaise:
      behindPaise > 0 && getBehindPaise(neededPaise) === 0 ? neededPaise : null,
  };
}
