import {
  countDaysBetween,
  DAYS_PER_WEEK,
  forecastGoal,
  getDeadlineStatus,
  getRemainingPaise,
  getWeekStart,
  isJarFull,
  suggestSaving,
  type SavingsJar,
  type SavingsPlan,
} from '@potli/common';
import {i18n} from '../../i18n/i18n';
import {getServerDate} from '../../services/api/serverTime';
import type {Tone} from '../../theme/theme';

export interface SavingAdvice {
  message: string;
  tone?: Tone;
  /** The amount that the advice's button saves every payday. */
  autoDepositPaise?: number | null;
}

function getDeadlineAdvice(
  plan: SavingsPlan,
  jar: SavingsJar,
  targetDate: string,
): SavingAdvice {
  const status = getDeadlineStatus(plan, jar, getServerDate(), targetDate);
  const values = {
    ...status,
    targetDate,
    remainingPaise: getRemainingPaise(jar),
  };
  if (status.weekCount === 0) {
    return {message: i18n.t('savingAdvice.dueSoon', values), tone: 'warning'};
  }
  if (!plan.allowance?.nextRunOn) {
    return {message: i18n.t('savingAdvice.deadline', values)};
  }
  return status.behindPaise === 0
    ? {message: i18n.t('savingAdvice.onTrack', values), tone: 'positive'}
    : {
        message: i18n.t('savingAdvice.behind', values),
        tone: 'warning',
        autoDepositPaise: status.autoDepositPaise,
      };
}

export function getSavingAdvice(
  plan: SavingsPlan,
  jar: SavingsJar,
  weeklyRewardPaise: number,
): SavingAdvice {
  if (jar.targetPaise === null) {
    return {message: i18n.t('savingAdvice.noTarget')};
  }
  if (isJarFull(jar)) {
    return {message: i18n.t('savingAdvice.reached'), tone: 'positive'};
  }
  if (jar.targetDate && jar.targetDate >= getServerDate()) {
    return getDeadlineAdvice(plan, jar, jar.targetDate);
  }
  const forecast = forecastGoal(plan, jar);
  if (forecast) {
    return {
      message: i18n.t('savingAdvice.paydays', {count: forecast.paydayCount}),
    };
  }
  const suggestion = suggestSaving(plan, jar, weeklyRewardPaise);
  if (!suggestion) {
    return {message: i18n.t('savingAdvice.noIncome')};
  }
  const {source, weeklyPaise, weekCount} = suggestion;
  return {
    message: i18n.t(`savingAdvice.${source}`, {weeklyPaise, count: weekCount}),
    autoDepositPaise: source === 'allowance' ? weeklyPaise : null,
  };
}

/** Says what a deposit (positive) or a withdrawal (negative) does to the goal's date. */
export function describeMoveEffect(
  plan: SavingsPlan,
  jar: SavingsJar,
  changePaise: number,
): string {
  const changedJar = {...jar, balancePaise: jar.balancePaise + changePaise};
  if (jar.targetPaise === null) {
    return i18n.t('savings.effectBalance', changedJar);
  }
  const remainingPaise = getRemainingPaise(changedJar);
  if (remainingPaise === 0) {
    return i18n.t('savings.effectReached');
  }
  const forecastDate = forecastGoal(plan, changedJar)?.forecastDate;
  if (!forecastDate || !jar.forecastDate || forecastDate === jar.forecastDate) {
    return i18n.t('savings.effectRemaining', {remainingPaise});
  }
  const count =
    Math.abs(
      countDaysBetween(
        getWeekStart(jar.forecastDate),
        getWeekStart(forecastDate),
      ),
    ) / DAYS_PER_WEEK;
  return i18n.t(
    forecastDate < jar.forecastDate
      ? 'savings.effectSooner'
      : 'savings.effectLater',
    {forecastDate, count},
  );
}
