import {
  addMilliseconds,
  DAY_MS,
  formatDate,
  formatRupeeDigits,
  getIndiaDate,
  getIndiaInstant,
  getLatestDueDate,
  type NotificationContent,
} from '@potli/common';
import type {QueryContext} from '../../core/family/locking';
import {getSmsDueTime} from '../../core/notifications/smsSchedule';
import {countRows} from '../../database/expressions';
import {findFamilyShortfall} from '../allowances/shortfall';

const MAX_DAILY_SMS_COUNT = 5;
const MAX_SMS_AGE_MS = DAY_MS;

/** Returns null for a kind that is not urgent. "Rs" keeps the text in the 7-bit alphabet. */
function composeSms(
  content: NotificationContent,
  childName: string | null,
): string | null {
  switch (content.kind) {
    case 'money_requested':
      return `${childName} is asking for Rs ${formatRupeeDigits(content.values.amountPaise)}. Open Potli to answer.`;
    case 'allowance_shortfall':
      return `Your Potli wallet is Rs ${formatRupeeDigits(content.values.shortfallPaise)} short for ${formatDate(content.values.dueOn, 'dddd')}'s pocket money. Add money before 6 am.`;
    case 'allowance_skipped':
      return `${childName}'s Rs ${formatRupeeDigits(content.values.amountPaise)} pocket money was skipped. Open Potli to pay it.`;
    default:
      return null;
  }
}

/**
 * Returns `content`, with the current amount if it is a shortfall warning.
 * Returns null if that warning's run is covered, rescheduled or already due.
 */
async function refreshContent(
  {database, now}: QueryContext,
  familyId: string,
  content: NotificationContent,
): Promise<NotificationContent | null> {
  if (content.kind !== 'allowance_shortfall') {
    return content;
  }
  const {dueOn} = content.values;
  const shortfall = await findFamilyShortfall(database, familyId);
  return shortfall?.dueOn === dueOn && dueOn > getLatestDueDate(now)
    ? {...content, values: shortfall}
    : null;
}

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
      'users.familyId',
      'users.phone',
      'children.name as childName',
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
  const content = await refreshContent(
    {database, now},
    notification.familyId,
    notification.content,
  );
  const text = content && composeSms(content, notification.childName);
  if (!text) {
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
    text,
    dueAt:
      getSmsDueTime(notification.content.kind, notification.createdAt) ?? now,
  };
}
