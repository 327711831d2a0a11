import {addMilliseconds, MINUTE_MS, type NotificationKind} from '@potli/common';

/** The kinds that are also sent by SMS, with how long each must be unread first. */
const SMS_DELAYS_MS = {
  money_requested: 2 * MINUTE_MS,
  allowance_shortfall: 2 * MINUTE_MS,
  allowance_skipped: 2 * MINUTE_MS,
};

type SmsKind = keyof typeof SMS_DELAYS_MS;

export function isSmsKind(kind: NotificationKind): kind is SmsKind {
  return kind in SMS_DELAYS_MS;
}

export function getSmsDueTime(kind: SmsKind, createdAt: Date): Date {
  return addMilliseconds(createdAt, SMS_DELAYS_MS[kind]);
}
