import type {NotificationContent} from '@potli/common';
import {isAnyOf} from '../../database/expressions';
import {insertRows} from '../../database/insertRows';
import type {LockedTransaction} from '../family/locking';
import type {Member} from '../family/members';
import type {LockedScope} from '../family/scope';
import {signalChildren, signalOnlyCaller} from '../family/signals';
import {isInInbox} from './queries';
import {getSmsDueTime} from './smsSchedule';

export type NewNotification = NotificationContent & {
  recipients: Member[];
  /** The child whom it concerns. Names are joined on reading and never stored here. */
  child?: Member;
  /** The item that it is about. See `recordOutcome`. */
  subjectId?: string;
};

export async function createNotifications(
  transaction: LockedTransaction,
  notifications: NewNotification[],
): Promise<void> {
  const {database, now, actorUserId} = transaction;
  notifications.forEach(({recipients}) =>
    signalChildren(transaction, recipients),
  );
  const rows = notifications.flatMap(
    ({recipients, child, subjectId, ...content}) =>
      recipients.map(recipient => ({
        userId: recipient.id,
        childUserId: child?.id ?? null,
        subjectId: subjectId ?? null,
        actorUserId,
        content,
        nextAttemptAt: getSmsDueTime(content.kind, recipient, now),
        createdAt: now,
      })),
  );
  await insertRows(database, 'notifications', rows);
}

export async function markNotificationsRead(
  scope: LockedScope,
  ids: string[] | undefined,
): Promise<void> {
  signalOnlyCaller(scope);
  const query = scope.database
    .updateTable('notifications')
    .set({readAt: scope.now})
    .where(isInInbox(scope))
    .where('readAt', 'is', null);
  await (ids ? query.where(isAnyOf('id', ids)) : query).execute();
}

export async function setSmsEnabled(
  {database, member}: LockedScope,
  isSmsEnabled: boolean,
): Promise<void> {
  await database
    .updateTable('users')
    .set({isSmsEnabled})
    .where('id', '=', member.id)
    .execute();
}
