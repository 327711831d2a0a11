import {
  getRemainingPaise,
  type ChildOverview,
  type Limits,
  type Notification,
  type SavingsJar,
  type User,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {describeBlockedGroups} from './cardText';
import {joinDetails} from './formatters';

export function describeAllowanceSplit({
  amountPaise,
  savingsPaise,
  autoDepositPaise = 0,
}: {
  amountPaise: number;
  savingsPaise: number;
  autoDepositPaise?: number;
}): string {
  const savedPaise = savingsPaise + autoDepositPaise;
  return savedPaise === 0
    ? ''
    : i18n.t('allowance.split', {
        spendingPaise: amountPaise - savedPaise,
        savedPaise,
      });
}

export function describeForecast(jar: SavingsJar): string {
  if (jar.targetPaise === null) {
    return i18n.t('savings.noTarget');
  }
  const remainingPaise = getRemainingPaise(jar);
  if (remainingPaise === 0) {
    return i18n.t('savings.reached');
  }
  return i18n.t(jar.forecastDate ? 'savings.forecast' : 'savings.remaining', {
    remainingPaise,
    forecastDate: jar.forecastDate,
  });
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
  targetDate,
  autoDepositPaise,
  withdrawnMatchPaise,
}: Extract<Notification, {kind: 'jar_updated'}>['values']): string {
  return joinDetails(
    previousGoalName && i18n.t('jarChanges.renamed', {previousGoalName}),
    targetPaise === null && i18n.t('jarChanges.targetRemoved'),
    typeof targetPaise === 'number' &&
      i18n.t('jarChanges.target', {targetPaise}),
    isPrimary && i18n.t('jarChanges.primary'),
    targetDate && i18n.t('jarChanges.targetDate', {targetDate}),
    autoDepositPaise !== undefined &&
      i18n.t(
        autoDepositPaise > 0
          ? 'jarChanges.autoDeposit'
          : 'jarChanges.autoDepositOff',
        {autoDepositPaise},
      ),
    withdrawnMatchPaise !== undefined &&
      i18n.t('jarChanges.matchWithdrawn', {withdrawnMatchPaise}),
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

/** The error for an amount above `availablePaise`. */
export function describeAvailableLimit(availablePaise: number): string {
  return i18n.t(
    availablePaise > 0 ? 'savings.tooMuch' : 'savings.nothingToMove',
    {availablePaise},
  );
}
