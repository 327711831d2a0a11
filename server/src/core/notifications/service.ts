import {
  MAX_PAGE_SIZE,
  type Notification,
  type NotificationContent,
  type Page,
  type PageQuery,
} from '@potli/common';
import {countRows, isAnyOf} from '../../database/expressions';
import {insertRows} from '../../database/insertRows';
import {fetchPage} from '../../database/pagination';
import type {LockedTransaction} from '../family/locking';
import type {Member} from '../family/members';
import type {FamilyScope, LockedScope} from '../family/scope';
import {getSmsDueTime} from './smsSchedule';

export type NewNotification = NotificationContent & {
  recipient: Member;
  /** The child whom it concerns. Names are joined on reading and never stored here. */
  child?: Member;
  /** The item that waits for the recipient. See `markSubjectHandled`. */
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
      nextAttemptAt: getSmsDueTime(content.kind, now),
      createdAt: now,
    }),
  );
  await insertRows(database, 'notifications', rows);
}

/** Marks the notifications of an item as read once it needs no action, so that no SMS follows. */
export async function markSubjectHandled(
  {database, now}: LockedTransaction,
  subjectId: string,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({readAt: now})
    .where('subjectId', '=', subjectId)
    .where('readAt', 'is', null)
    .execute();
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

export async function listNotifications(
  {database, member, children}: FamilyScope,
  query: PageQuery & {isUnreadOnly?: boolean},
): Promise<Page<Notification>> {
  const page = await fetchPage(
    database
      .selectFrom('notifications')
      .select(['id', 'childUserId', 'content', 'readAt', 'createdAt'])
      .where('userId', '=', member.id)
      .$if(query.isUnreadOnly === true, builder =>
        builder.where('readAt', 'is', null),
      ),
    'notifications',
    query,
  );
  const items = page.items.map(({content, ...row}) => ({
    ...row,
    ...content,
    childName:
      children.find(child => child.id === row.childUserId)?.name ?? null,
  }));
  return {...page, items};
}

export async function countUnreadNotifications({
  database,
  member,
}: FamilyScope): Promise<number> {
  const unreadRows = database
    .selectFrom('notifications')
    .select('sequence')
    .where('userId', '=', member.id)
    .where('readAt', 'is', null)
    .orderBy('sequence')
    .limit(MAX_PAGE_SIZE);
  const {rowCount} = await database
    .selectFrom(unreadRows.as('unread'))
    .select(countRows().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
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
