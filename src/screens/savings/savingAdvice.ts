import {
  applyJarMove,
  countDaysBetween,
  DAYS_PER_WEEK,
  forecastGoalDate,
  getRemainingPaise,
  getWeeklySavingPaise,
  multiplyAndDivide,
  suggestExtraSavingPaise,
  suggestWeeklySavingPaise,
  type SavingsProgress,
} from '@potli/common';
import {i18n} from '../../i18n/i18n';
import {getServerDate} from '../../services/api/serverTime';

/** Says how saving more each week would move the goal's date. */
export function describeSavingAdvice(jar: SavingsProgress): string {
  if (jar.targetPaise === null) {
    return i18n.t('savings.adviceNoTarget');
  }
  if (getRemainingPaise(jar) === 0) {
    return i18n.t('savings.adviceReached');
  }
  const today = getServerDate();
  const currentDate = forecastGoalDate(jar, today);
  if (currentDate === null) {
    const weeklyPaise = suggestWeeklySavingPaise(jar);
    return i18n.t('savings.adviceStart', {
      weeklyPaise,
      goalDate: forecastGoalDate(jar, today, weeklyPaise),
    });
  }
  const extraPaise = suggestExtraSavingPaise(jar);
  const goalDate = forecastGoalDate(
    jar,
    today,
    getWeeklySavingPaise(jar) + extraPaise,
  );
  return goalDate === currentDate
    ? i18n.t('savings.adviceClose')
    : i18n.t('savings.adviceMore', {extraPaise, goalDate});
}

/** Says what a deposit (positive) or a withdrawal (negative) does to the goal's date. */
export function describeMoveEffect(
  jar: SavingsProgress,
  changePaise: number,
): string {
  const changedJar = applyJarMove(jar, changePaise);
  if (jar.targetPaise === null) {
    return i18n.t('savings.effectBalance', changedJar);
  }
  const remainingPaise = getRemainingPaise(changedJar);
  if (remainingPaise === 0) {
    return i18n.t('savings.effectReached');
  }
  if (getRemainingPaise(jar) === 0) {
    return i18n.t('savings.effectSpent');
  }
  const today = getServerDate();
  const currentDate = forecastGoalDate(jar, today);
  const goalDate = forecastGoalDate(changedJar, today);
  if (currentDate === null || goalDate === null || currentDate === goalDate) {
    const weeklyPaise = getWeeklySavingPaise(jar);
    return changePaise < 0 && currentDate !== null && goalDate === null
      ? i18n.t('savings.effectSetback', {
          count: multiplyAndDivide(
            -changePaise,
            DAYS_PER_WEEK,
            weeklyPaise,
            'up',
          ),
        })
      : i18n.t('savings.effectRemaining', {remainingPaise});
  }
  const values = {
    goalDate,
    count: Math.abs(countDaysBetween(currentDate, goalDate)),
  };
  return changePaise > 0
    ? i18n.t('savings.effectSooner', values)
    : i18n.t('savings.effectLater', values);
}
