import {
  describeRefusal,
  MAX_PAGE_SIZE,
  type Notification,
  type Page,
  type PageQuery,
} from '@potli/common';
import {sql, type RawBuilder, type Selectable, type SqlBool} from 'kysely';
import {countRows} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {fetchPage} from '../../http/pagination';
import {findDisplayName} from '../family/members';
import type {FamilyScope} from '../family/scope';

const NOTIFICATION_COLUMNS = [
  'id',
  'childUserId',
  'content',
  'actorUserId',
  'outcome',
  'outcomeUserId',
  'readAt',
  'createdAt',
] as const;

/** Matches the caller's notifications. A session can neither see nor read the one about its own sign-in. */
export function isInInbox({
  member,
  sessionId,
}: FamilyScope): RawBuilder<SqlBool> {
  return sql`user_id = ${member.id} and subject_id is distinct from ${sessionId}`;
}

function convertToNotification(
  scope: FamilyScope,
  {
    content,
    ...row
  }: Pick<
    Selectable<Tables['notifications']>,
    (typeof NOTIFICATION_COLUMNS)[number]
  >,
): Notification {
  const values =
    'declineCode' in content.values
      ? {
          ...content.values,
          declineReason: describeRefusal(scope.locale, {
            reason: content.values.declineCode,
          }),
        }
      : content.values;
  return {
    kind: content.kind,
    values,
    childName: findDisplayName(scope, row.childUserId),
    actorName: findDisplayName(scope, row.actorUserId),
    outcomeActorName: findDisplayName(scope, row.outcomeUserId),
    ...row,
  } as Notification;
}

export async function listNotifications(
  scope: FamilyScope,
  query: PageQuery & {isUnreadOnly?: boolean},
): Promise<Page<Notification>> {
  const page = await fetchPage(
    scope.database
      .selectFrom('notifications')
      .select(NOTIFICATION_COLUMNS)
      .where(isInInbox(scope))
      .$if(query.isUnreadOnly === true, builder =>
        builder.where('readAt', 'is', null),
      ),
    'notifications',
    query,
  );
  const items = page.items.map(row => convertToNotification(scope, row));
  return {...page, items};
}

export async function countUnreadNotifications(
  scope: FamilyScope,
): Promise<number> {
  const {database} = scope;
  const unreadRows = database
    .selectFrom('notifications')
    .select('sequence')
    .where(isInInbox(scope))
    .where('readAt', 'is', null)
    .orderBy('sequence')
    .limit(MAX_PAGE_SIZE);
  const {rowCount} = await database
    .selectFrom(unreadRows.as('unread'))
    .select(countRows().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}
