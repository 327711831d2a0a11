import type {
  DeclineCode,
  Me,
  Notification,
  NotificationKind,
} from '@potli/common';
import {NOTIFICATION_STYLES} from '../presentation/notificationStyles';
import type {ChildTabParamList, Destination} from './types';

const APPROVALS: Destination = {
  name: 'ParentTabs',
  params: {screen: 'Approvals'},
};

/** Returns the screen on which the parent can remove the cause of a decline. */
export function getDeclineDestination(
  declineCode: DeclineCode | 'unknown',
  childUserId: string,
  declineSummary?: string,
): Destination {
  const params = {childUserId};
  switch (declineCode) {
    case 'insufficient_balance':
      return {name: 'SendMoney', params};
    case 'card_suspended':
      return {name: 'AddMoney'};
    case 'account_frozen':
    case 'card_closed':
      return {name: 'ChildDetail', params};
    default:
      return {name: 'LimitsForm', params: {childUserId, declineSummary}};
  }
}

/** Returns the transaction or the jar that a notification names, if any. */
function findSubjectDestination(
  {kind, values}: Notification,
  childUserId: string,
): Destination | undefined {
  if ('transactionId' in values) {
    return {
      name: 'Transaction',
      params: {childUserId, transactionId: values.transactionId},
    };
  }
  if ('savingsJarId' in values && kind !== 'jar_closed') {
    return {name: 'Jar', params: {childUserId, jarId: values.savingsJarId}};
  }
  return 'metal' in values
    ? {name: 'MetalHoldings', params: {childUserId, metal: values.metal}}
    : undefined;
}

function getParentDestination(
  notification: Notification,
  childUserId: string,
): Destination {
  const params = {childUserId};
  switch (notification.kind) {
    case 'money_requested':
    case 'override_requested':
    case 'metal_requested':
      return notification.outcome ? {name: 'Requests'} : APPROVALS;
    case 'task_submitted':
      return notification.outcome ? {name: 'TaskList', params} : APPROVALS;
    case 'quiz_completed':
      return notification.values.isRewardPending && !notification.outcome
        ? APPROVALS
        : {name: 'ChildQuiz', params};
    case 'allowance_skipped':
      return {name: 'AllowanceRuns', params};
    case 'task_expired':
      return {name: 'TaskList', params};
    case 'jar_closed':
      return {name: 'ChildSavings', params};
    default:
      return (
        findSubjectDestination(notification, childUserId) ?? {
          name: 'ChildDetail',
          params,
        }
      );
  }
}

function getChildTab(kind: NotificationKind): keyof ChildTabParamList {
  const tabs = {
    money: 'ChildHome',
    tasks: 'Tasks',
    saving: 'Save',
    spending: 'Spend',
  } as const;
  return kind.startsWith('quiz_')
    ? 'Learn'
    : tabs[NOTIFICATION_STYLES[kind].group];
}

export function getNotificationDestination(
  notification: Notification,
  {user, parentOverview}: Me,
): Destination {
  const {id, kind, outcome, childUserId} = notification;
  const shortfall = parentOverview?.allowanceShortfall;
  if (kind === 'allowance_shortfall') {
    return shortfall && !outcome
      ? {name: 'AddMoney', params: {shortfallPaise: shortfall.shortfallPaise}}
      : {name: 'ParentTabs', params: {screen: 'ParentHome'}};
  }
  if (
    kind === 'money_request_rejected' ||
    kind === 'metal_request_rejected' ||
    kind === 'override_rejected'
  ) {
    return {name: 'Requests'};
  }
  if (kind === 'feedback_answered') {
    return {name: 'Notifications'};
  }
  if (kind === 'auto_topup_failed') {
    return {
      name: 'AddMoney',
      params: {
        shortfallPaise: notification.values.amountPaise,
        isForSkippedRuns: Boolean(parentOverview?.skippedAllowanceRuns.length),
      },
    };
  }
  if (kind === 'auto_topup_scheduled' && !outcome) {
    return {name: 'ParentTabs', params: {screen: 'ParentHome'}};
  }
  if (kind.startsWith('auto_topup_') || kind.startsWith('withdrawal_')) {
    return {name: 'Wallet'};
  }
  if (kind === 'parent_signed_in') {
    return notification.actorName === user?.displayName
      ? {name: 'Devices', params: {}}
      : {name: 'Parents'};
  }
  if (
    kind === 'parent_joined' ||
    kind === 'family_joined' ||
    kind === 'parent_left'
  ) {
    return {name: 'Parents'};
  }
  if (kind === 'phone_changed') {
    return childUserId
      ? {name: 'ManageChild', params: {childUserId}}
      : {name: 'ParentTabs', params: {screen: 'ParentSettings'}};
  }
  if (childUserId === null) {
    return parentOverview
      ? {
          name: 'ParentTabs',
          params: {screen: 'Activity', params: {resetKey: id}},
        }
      : {name: 'Notifications'};
  }
  if (parentOverview) {
    return getParentDestination(notification, childUserId);
  }
  return (
    findSubjectDestination(notification, childUserId) ?? {
      name: 'ChildTabs',
      params: {screen: getChildTab(kind)},
    }
  );
}
