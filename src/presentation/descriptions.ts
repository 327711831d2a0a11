import {
  forecastGoalDate,
  getRemainingPaise,
  type ChildOverview,
  type Limits,
  type Notification,
  type SavingsProgress,
  type User,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {getServerDate} from '../services/api/serverTime';
import {describeBlockedGroups} from './cardText';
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

export function describeLimitChanges({
  dailyCapPaise,
  perTxnCapPaise,
  onlineEnabled,
  inStoreEnabled,
  blockedMerchantGroups,
}: Partial<Limits>): string {
  return joinDetails(
    blockedMerchantGroups &&
      (blockedMerchantGroups.length > 0
        ? i18n.t('limitChanges.blocked', {
            groups: describeBlockedGroups(blockedMerchantGroups),
          })
        : i18n.t('limitChanges.unblocked')),
    dailyCapPaise !== undefined &&
      i18n.t('limitChanges.daily', {dailyCapPaise}),
    perTxnCapPaise !== undefined &&
      i18n.t('limitChanges.perPayment', {perTxnCapPaise}),
    onlineEnabled !== undefined &&
      i18n.t(
        onlineEnabled ? 'limitChanges.onlineOn' : 'refusals.online_disabled',
      ),
    inStoreEnabled !== undefined &&
      i18n.t(
        inStoreEnabled
          ? 'limitChanges.inStoreOn'
          : 'refusals.in_store_disabled',
      ),
  );
}

export function describeJarChanges({
  previousGoalName,
  targetPaise,
  isPrimary,
}: Extract<Notification, {kind: 'jar_updated'}>['values']): string {
  return joinDetails(
    previousGoalName && i18n.t('jarChanges.renamed', {previousGoalName}),
    targetPaise === null && i18n.t('jarChanges.targetRemoved'),
    typeof targetPaise === 'number' &&
      i18n.t('jarChanges.target', {targetPaise}),
    isPrimary && i18n.t('jarChanges.primary'),
  );
}

export function describeNextSignIn(
  user: Pick<User, 'phone'> | undefined,
): string {
  return user?.phone === null
    ? i18n.t('settings.nextSignInByInvite')
    : i18n.t('settings.nextSignInBySms');
}

export function describeAskAction({
  parentName,
  otherParentName,
}: ChildOverview): string {
  return otherParentName
    ? i18n.t('request.askBoth', {parentName, otherParentName})
    : i18n.t('request.askOne', {parentName});
}
