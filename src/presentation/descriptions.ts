import {
  forecastGoalDate,
  getRemainingPaise,
  type SavingsProgress,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {getServerDate} from '../services/api/serverTime';

export function describeAllowanceSplit({
  amountPaise,
  savingsPaise,
}: {
  amountPaise: number;
  savingsPaise: number;
}): string {
  return i18n.t('allowance.split', {
    spendingPaise: amountPaise - savingsPaise,
    savingsPaise,
  });
}

export function describeForecast(jar: SavingsProgress): string {
  if (jar.targetPaise === null) {
    return i18n.t('savings.noTarget');
  }
  const remainingPaise = getRemainingPaise(jar);
  if (remainingPaise === 0) {
    return i18n.t('savings.reached');
  }
  const goalDate = forecastGoalDate(jar, getServerDate());
  return goalDate
    ? i18n.t('savings.forecast', {remainingPaise, goalDate})
    : i18n.t('savings.remaining', {remainingPaise});
}
