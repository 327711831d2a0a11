import {
  findMerchantGroup,
  findProhibitedGroup,
  formatRupees,
  getOverrideMinimumPaise,
  isOverridable,
  type ChildSummary,
  type LedgerEntry,
  type LimitOverride,
  type Limits,
  type Role,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {formatInstant} from './formatters';

type OverrideSubject = Pick<LimitOverride, 'amountPaise' | 'merchantName'>;

/** Returns the amount, with the shop if there is one. */
export function describeOverridePayment({
  amountPaise,
  merchantName,
}: OverrideSubject): string {
  return merchantName
    ? i18n.t('override.paymentAtShop', {amountPaise, merchantName})
    : formatRupees(amountPaise);
}

export function describeOverrideTerms(override: LimitOverride): string {
  const {amountPaise, merchantName, expiresAt} = override;
  return i18n.t('override.terms', {
    context: merchantName ? 'shop' : undefined,
    replace: {
      amountPaise,
      merchantName,
      minimumPaise: getOverrideMinimumPaise(amountPaise),
      expiry: expiresAt && formatInstant(expiresAt),
    },
  });
}

/** Describes what `child` can spend by card today, for a reader whose role is `role`. */
export function describeSpendable(child: ChildSummary, role: Role): string {
  const {account, limits, spendableTodayPaise} = child;
  if (account.status === 'frozen') {
    return i18n.t('child.frozen');
  }
  if (child.isCardSuspended) {
    return i18n.t('refusals.card_suspended');
  }
  if (!limits.onlineEnabled && !limits.inStoreEnabled) {
    return i18n.t('child.channelsOff');
  }
  return i18n.t(role === 'child' ? 'child.youCanSpend' : 'child.canSpend', {
    context: limits.perTxnCapPaise < spendableTodayPaise ? 'capped' : undefined,
    replace: {spendableTodayPaise, ...limits},
  });
}

/** Says why `entry` was declined, with the figures of that moment. */
export function describeDeclineCause({
  declineCode,
  declineValues,
  merchantCategoryCode,
}: LedgerEntry): string | null {
  if (declineCode === 'merchant_blocked') {
    const prohibitedGroup = findProhibitedGroup(merchantCategoryCode);
    return prohibitedGroup
      ? i18n.t('declineCauses.prohibited', {
          group: i18n.t(`merchantGroups.${prohibitedGroup}`),
        })
      : i18n.t('declineCauses.merchant_blocked', {
          group: i18n.t(
            `merchantGroups.${findMerchantGroup(merchantCategoryCode) ?? 'unknown'}`,
          ),
        });
  }
  return declineValues && isOverridable(declineCode)
    ? i18n.t(`declineCauses.${declineCode}`, declineValues)
    : null;
}

export function describeBlockedGroups(
  groups: Limits['blockedMerchantGroups'],
): string {
  return groups.map(group => i18n.t(`merchantGroups.${group}`)).join(', ');
}
