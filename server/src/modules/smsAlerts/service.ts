import {
  addMilliseconds,
  DAY_MS,
  getIndiaDate,
  getIndiaInstant,
  HOUR_MS,
} from '@potli/common';
import {sql} from 'kysely';
import type {QueryContext} from '../../core/context';
import {findSmsRule, isSmsKind} from '../../core/notifications/smsSchedule';
import {countRows} from '../../database/expressions';
import {composeSms, type Sms} from '../../gateways/smsGateway';

const MAX_DAILY_SMS_COUNT = 5;
const MAX_SMS_AGE_MS = DAY_MS;
// The evening's warning is of no use after the morning's payday.
const VALIDITY_MS = 12 * HOUR_MS;

/** Counts the notification toward its recipient's daily cap. Returns false if the cap is reached. */
async function reserveDailySlot(
  {database, now}: QueryContext,
  id: string,
  userId: string,
): Promise<boolean> {
  const {sentCount} = await database
    .selectFrom('notifications')
    .select(countRows().as('sentCount'))
    .where('userId', '=', userId)
    .where('smsSentAt', '>=', getIndiaInstant(getIndiaDate(now)))
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  if (sentCount >= MAX_DAILY_SMS_COUNT) {
    return false;
  }
  await database
    .updateTable('notifications')
    .set({smsSentAt: now})
    .where('id', '=', id)
    .execute();
  return true;
}

/** Returns the SMS of a notification, or null if none should be sent. */
export async function reserveSms(
  context: QueryContext,
  id: string,
): Promise<(Sms & {dueAt: Date}) | null> {
  // Locking the recipient serializes the daily count.
  const notification = await context.database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('users as children', 'children.id', 'notifications.childUserId')
    .select([
      'userId',
      'content',
      'readAt',
      'users.phone',
      'users.role',
      'users.locale',
      'users.isSmsEnabled',
      sql<string | null>`coalesce(children.display_name, children.name)`.as(
        'childName',
      ),
      'notifications.createdAt',
    ])
    .where('notifications.id', '=', id)
    .where('outcome', 'is', null)
    .where(
      'notifications.createdAt',
      '>',
      addMilliseconds(context.now, -MAX_SMS_AGE_MS),
    )
    .forNoKeyUpdate('users')
    .executeTakeFirst();
  if (!notification?.phone) {
    return null;
  }
  const {
    content: {kind, values},
    childName,
  } = notification;
  const rule = findSmsRule(kind, notification.role);
  if (!rule || !isSmsKind(kind)) {
    return null;
  }
  const shouldSend =
    rule.isRequired ||
    (notification.isSmsEnabled &&
      notification.readAt === null &&
      (await reserveDailySlot(context, id, notification.userId)));
  return shouldSend
    ? {
        phone: notification.phone,
        ...composeSms(notification.locale, kind, {...values, childName}),
        validityMs: VALIDITY_MS,
        dueAt: addMilliseconds(notification.createdAt, rule.delayMs),
      }
    : null;
}
