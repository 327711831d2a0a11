import type {Notification, Role} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {describeAllowanceSplit} from './descriptions';
import {getFirstName} from './formatters';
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
  if (kind === 'allowance_paid' && values.savingsPaise > 0) {
    return describeAllowanceSplit(values);
  }
  if (kind === 'allowance_skipped') {
    return i18n.t(`skipReasons.${values.skipReason}`);
  }
  if (kind === 'quiz_completed' && values.isRewardPending) {
    return i18n.t('inbox.rewardPending', values);
  }
  return getQuotedText(notification);
}

function getNotificationTitle(
  {kind, values, childName}: Notification,
  role: Role,
): string {
  const name = childName
    ? getFirstName(childName)
    : i18n.t('inbox.formerChild');
  switch (kind) {
    case 'metal_requested':
      return describeMetalOrder('requested', values, name);
    case 'metal_request_rejected':
      return describeMetalOrder('rejected', values);
    case 'metal_traded':
      return describeMetalTrade(
        role === 'child' ? 'doneForChild' : 'doneByChild',
        values,
        name,
      );
    case 'metal_trade_failed':
      return describeMetalTrade('failed', values);
    default:
      return i18n.t(`notifications.${kind}`, {
        // The catalogue's `_child` variant, where there is one, addresses the child.
        context: role === 'child' ? 'child' : undefined,
        replace: {...values, name},
      });
  }
}

/** Writes a notification's sentence for its recipient, whose role is `role`. */
export function describeNotification(
  notification: Notification,
  role: Role,
): {title: string; body?: string} {
  return {
    title: getNotificationTitle(notification, role),
    body: getNotificationBody(notification) ?? undefined,
  };
}
