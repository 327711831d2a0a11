import {
  addMilliseconds,
  DAY_MS,
  DEFAULT_LOCALE,
  getIndiaDate,
  getIndiaInstant,
  translateMessage,
} from '@potli/common';
import {sql} from 'kysely';
import type {QueryContext} from '../../core/family/locking';
import {getSmsDueTime, isSmsKind} from '../../core/notifications/smsSchedule';
import {countRows} from '../../database/expressions';

const MAX_DAILY_SMS_COUNT = 5;
const MAX_SMS_AGE_MS = DAY_MS;

/** Counts the SMS against the daily limit and returns it, or returns null if none should be sent. */
export async function reserveSms(
  {database, now}: QueryContext,
  id: string,
): Promise<{phone: string; text: string; dueAt: Date} | null> {
  // Locking the recipient serializes the daily count.
  const notification = await database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('users as children', 'children.id', 'notifications.childUserId')
    .select([
      'userId',
      'content',
      'users.phone',
      sql<string | null>`coalesce(children.display_name, children.name)`.as(
        'childName',
      ),
      'notifications.createdAt',
    ])
    .where('notifications.id', '=', id)
    .where('readAt', 'is', null)
    .where(
      'notifications.createdAt',
      '>',
      addMilliseconds(now, -MAX_SMS_AGE_MS),
    )
    .where('users.isSmsEnabled', '=', true)
    .forNoKeyUpdate('users')
    .executeTakeFirst();
  if (!notification?.phone) {
    return null;
  }
  const {content} = notification;
  if (!isSmsKind(content.kind)) {
    return null;
  }
  const {sentCount} = await database
    .selectFrom('notifications')
    .select(countRows().as('sentCount'))
    .where('userId', '=', notification.userId)
    .where('smsSentAt', '>=', getIndiaInstant(getIndiaDate(now)))
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  if (sentCount >= MAX_DAILY_SMS_COUNT) {
    return null;
  }
  await database
    .updateTable('notifications')
    .set({smsSentAt: now})
    .where('id', '=', id)
    .execute();
  return {
    phone: notification.phone,
    text: translateMessage(DEFAULT_LOCALE, `sms.${content.kind}`, {
      ...content.values,
      childName: notification.childName,
    }),
    dueAt: getSmsDueTime(content.kind, notification.createdAt),
  };
}
