import {addMilliseconds, MINUTE_MS, type NotificationKind} from '@potli/common';

/** The kinds that are also sent by SMS, with how long each must be unread first. */
const SMS_DELAYS_MS: Partial<Record<NotificationKind, number>> = {
  money_requested: 2 * MINUTE_MS,
  allowance_shortfall: 2 * MINUTE_MS,
  allowance_skipped: 2 * MINUTE_MS,
};

/** Returns null for a `kind` that is never sent by SMS. */
export function getSmsDueTime(
  kind: NotificationKind,
  createdAt: Date,
): Date | null {
  const delayMs = SMS_DELAYS_MS[kind];
  return delayMs === undefined ? null : addMilliseconds(createdAt, delayMs);
}
