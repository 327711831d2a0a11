import {
  forecastGoalDate,
  formatGrams,
  formatRupees,
  getRemainingPaise,
  type MetalOrder,
  type SavingsProgress,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {getServerDate} from '../services/api/serverTime';
import {joinDetails} from './formatters';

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

/** Returns a phrase such as "buy ₹50 of gold". */
export function describeMetalOrder({
  side,
  metal,
  sizeUnit,
  size,
}: MetalOrder): string {
  return i18n.t(`metalOrders.${side}`, {
    metal,
    size: sizeUnit === 'paise' ? formatRupees(size) : formatGrams(size),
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
  return joinDetails(
    i18n.t('savings.remaining', {remainingPaise}),
    goalDate && i18n.t('savings.forecast', {goalDate}),
  );
}
