import type {NotificationContent} from '@potli/common';
import {isAnyOf} from '../../database/expressions';
import {insertRows} from '../../database/insertRows';
import type {LockedTransaction} from '../family/locking';
import type {Member} from '../family/members';
import type {LockedScope} from '../family/scope';
import {getSmsDueTime, isSmsKind} from './smsSchedule';

export type NewNotification = NotificationContent & {
  recipient: Member;
  /** The child whom it concerns. Names are joined on reading and never stored here. */
  child?: Member;
  /** The item that waits for the recipient. See `recordOutcome`. */
  subjectId?: string;
};

export async function createNotifications(
  {database, now}: LockedTransaction,
  notifications: NewNotification[],
): Promise<void> {
  const rows = notifications.map(
    ({recipient, child, subjectId, ...content}) => ({
      userId: recipient.id,
      childUserId: child?.id ?? null,
      subjectId: subjectId ?? null,
      content: JSON.stringify(content),
      nextAttemptAt: isSmsKind(content.kind)
        ? getSmsDueTime(content.kind, now)
        : null,
      createdAt: now,
    }),
  );
  await insertRows(database, 'notifications', rows);
}

export async function markNotificationsRead(
  {database, member, now}: LockedScope,
  ids: string[] | undefined,
): Promise<void> {
  const query = database
    .updateTable('notifications')
    .set({readAt: now})
    .where('userId', '=', member.id)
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
