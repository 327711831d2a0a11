import {
  describeRefusal,
  MAX_PAGE_SIZE,
  type Notification,
  type Page,
  type PageQuery,
} from '@potli/common';
import type {Selectable} from 'kysely';
import {countRows} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {fetchPage} from '../../http/pagination';
import type {FamilyScope} from '../family/scope';

const NOTIFICATION_COLUMNS = [
  'id',
  'childUserId',
  'content',
  'outcome',
  'readAt',
  'createdAt',
] as const;

function convertToNotification(
  {children, locale}: FamilyScope,
  {
    content,
    ...row
  }: Pick<
    Selectable<Tables['notifications']>,
    (typeof NOTIFICATION_COLUMNS)[number]
  >,
): Notification {
  const envelope = {
    ...row,
    childName:
      children.find(child => child.id === row.childUserId)?.displayName ?? null,
  };
  if (content.kind !== 'card_declined') {
    return {...envelope, ...content};
  }
  const declineReason = describeRefusal(locale, {
    reason: content.values.declineCode,
  });
  return {...envelope, ...content, values: {...content.values, declineReason}};
}

export async function listNotifications(
  scope: FamilyScope,
  query: PageQuery & {isUnreadOnly?: boolean},
): Promise<Page<Notification>> {
  const page = await fetchPage(
    scope.database
      .selectFrom('notifications')
      .select(NOTIFICATION_COLUMNS)
      .where('userId', '=', scope.member.id)
      .$if(query.isUnreadOnly === true, builder =>
        builder.where('readAt', 'is', null),
      ),
    'notifications',
    query,
  );
  const items = page.items.map(row => convertToNotification(scope, row));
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
