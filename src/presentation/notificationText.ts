import {
  addMilliseconds,
  OVERRIDE_LIFETIME_MS,
  type Notification,
  type Role,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {getServerTime} from '../services/api/serverTime';
import {describeOverridePayment} from './cardText';
import {
  describeAllowanceSplit,
  describeJarChanges,
  describeLimitChanges,
} from './descriptions';
import {joinDetails} from './formatters';
import {describeMetalOrder, describeMetalTrade} from './metalText';

/** Returns the part of a notification that a person wrote, or the decline reason. */
function getQuotedText({values}: Notification): string | null {
  if ('note' in values) {
    return values.note;
  }
  if ('reason' in values) {
    return values.reason;
  }
  return 'declineReason' in values ? values.declineReason : null;
}

function getNotificationBody(notification: Notification): string | null {
  const {kind, values} = notification;
  if (kind === 'allowance_paid' || kind === 'allowance_changed') {
    return describeAllowanceSplit(values);
  }
  if (kind === 'auto_topup_failed' && values.isTurnedOff) {
    return i18n.t('autoTopup.turnedOff');
  }

  if (kind === 'parent_joined') {
    return i18n.t('parents.termsForOwner');
  }
  if (kind === 'family_joined') {
    return i18n.t('parents.termsForSecondParent');
  }
  if (kind === 'parent_signed_in' || kind === 'child_device_joined') {
    return values.deviceName;
  }
  if (kind === 'task_expired' && values.otherTitles?.length) {
    return joinDetails(values.title, ...values.otherTitles);
  }
  if (kind === 'task_updated' && values.rejectedWorkPaise) {
    return i18n.t('tasks.rejectedWorkReward', values);
  }
  if (kind === 'card_collected') {
    return joinDetails(
      ...(
        ['accountPaise', 'jarPaise', 'walletPaise', 'outstandingPaise'] as const
      ).map(
        name =>
          Boolean(values[name]) && i18n.t(`collectedParts.${name}`, values),
      ),
    );
  }
  if (kind === 'override_approved' && !notification.outcome) {
    const isExpired =
      addMilliseconds(notification.createdAt, OVERRIDE_LIFETIME_MS) <=
      getServerTime();
    return isExpired
      ? i18n.t('override.expired')
      : i18n.t(
          values.merchantName
            ? 'override.canRetry_child'
            : 'override.canPayNow',
        );
  }
  if (kind === 'limits_changed') {
    return describeLimitChanges(values) || null;
  }
  if (kind === 'jar_updated') {
    return describeJarChanges(values) || null;
  }
  if (kind === 'allowance_skipped') {
    return i18n.t(`skipReasons.${values.skipReason}`);
  }
  if (
    kind === 'quiz_completed' &&
    values.isRewardPending &&
    !notification.outcome
  ) {
    return i18n.t('inbox.rewardPending', values);
  }
  return getQuotedText(notification);
}

function describeMisses(
  {title, otherTitles = []}: {title: string; otherTitles?: string[]},
  role: Role,
  name: string,
): string {
  return i18n.t('notifications.task_expired', {
    count: 1 + otherTitles.length,
    context: role === 'child' ? 'child' : undefined,
    title,
    name,
  });
}

function getNotificationTitle(
  {kind, values, childName, actorName, outcome}: Notification,
  role: Role,
): string {
  const name = childName ?? i18n.t('inbox.formerChild');
  const names = {name, actorName: actorName ?? i18n.t('inbox.unnamedParent')};
  const endedContext = outcome ? 'ended' : undefined;
  switch (kind) {
    case 'money_request_rejected':
      return values.requestReason
        ? i18n.t('notifications.money_request_rejected_named', values)
        : i18n.t('notifications.money_request_rejected', values);
    case 'override_requested':
    case 'override_approved':
    case 'override_rejected':
    case 'override_cancelled':
      return i18n.t(`notifications.${kind}`, {
        context: endedContext,
        replace: {...names, payment: describeOverridePayment(values)},
      });
    case 'correction_credited':
    case 'correction_debited':
      return i18n.t(`notifications.${kind}`, {
        context: childName ? role : undefined,
        replace: {...values, name},
      });
    case 'task_expired':
      return describeMisses(values, role, name);
    case 'metal_requested':
      return describeMetalOrder('requested', values, name);
    case 'metal_request_rejected':
      return describeMetalOrder('rejected', values);
    case 'metal_traded':
      if (outcome === 'failed') {
        return describeMetalTrade('ordered', values);
      }
      return describeMetalTrade(
        role === 'child' ? 'doneForChild' : 'doneByChild',
        values,
        name,
      );
    case 'metal_trade_failed':
      return describeMetalTrade('failed', values);
    default:
      return i18n.t(`notifications.${kind}`, {
        // Where the catalogue has them, `_child` addresses the child, and `_ended` is in the past tense.
        context: role === 'child' ? 'child' : endedContext,
        replace: {
          ...values,
          ...names,
          merchantName:
            ('merchantName' in values && values.merchantName) ||
            i18n.t('inbox.unnamedShop'),
        },
      });
  }
}

/** Tells a child which parent acted, where the title does not. */
function describeActor(
  {kind, actorName, childName}: Notification,
  role: Role,
): string | null {
  const isNamedInTitle =
    kind === 'transfer_returned' ||
    kind === 'account_frozen' ||
    kind.startsWith('jar_') ||
    kind.startsWith('override_');
  if (
    role !== 'child' ||
    !actorName ||
    actorName === childName ||
    isNamedInTitle
  ) {
    return null;
  }
  return kind === 'transfer_received'
    ? i18n.t('ledger.from', {name: actorName})
    : i18n.t('ledger.by', {actorName});
}

/** Writes a notification's sentence for its recipient, whose role is `role`. */
export function describeNotification(
  notification: Notification,
  role: Role,
): {title: string; body?: string} {
  return {
    title: getNotificationTitle(notification, role),
    body:
      joinDetails(
        describeActor(notification, role),
        getNotificationBody(notification),
      ) || undefined,
  };
}
