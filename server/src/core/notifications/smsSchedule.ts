import {
  addMilliseconds,
  MINUTE_MS,
  type NotificationKind,
  type Role,
  type User,
} from '@potli/common';

interface SmsRule {
  role: Role;
  /** How long the notification must be unread first. */
  delayMs: number;
  /** True if it is sent even when read, switched off or over the daily cap. */
  isRequired?: boolean;
}

const PARENT_REMINDER: SmsRule = {role: 'parent', delayMs: 2 * MINUTE_MS};
const CHILD_REMINDER: SmsRule = {role: 'child', delayMs: MINUTE_MS};

/** The kinds that are also sent by SMS. */
const SMS_RULES = {
  money_requested: PARENT_REMINDER,
  allowance_shortfall: PARENT_REMINDER,
  allowance_skipped: PARENT_REMINDER,
  auto_topup_failed: PARENT_REMINDER,
  override_requested: {role: 'parent', delayMs: 0},
  auto_topup_scheduled: {role: 'parent', delayMs: 0, isRequired: true},
  transfer_received: CHILD_REMINDER,
  money_request_rejected: CHILD_REMINDER,
  override_approved: CHILD_REMINDER,
  override_rejected: CHILD_REMINDER,
  metal_traded: CHILD_REMINDER,
  metal_request_rejected: CHILD_REMINDER,
} satisfies Partial<Record<NotificationKind, SmsRule>>;

export function isSmsKind(
  kind: NotificationKind,
): kind is keyof typeof SMS_RULES {
  return kind in SMS_RULES;
}

export function findSmsRule(
  kind: NotificationKind,
  role: Role,
): SmsRule | undefined {
  return isSmsKind(kind) && SMS_RULES[kind].role === role
    ? SMS_RULES[kind]
    : undefined;
}

/** Returns when to send the SMS of a notification, or null if it has none. */
export function getSmsDueTime(
  kind: NotificationKind,
  recipient: Pick<User, 'role' | 'phone'>,
  createdAt: Date,
): Date | null {
  const rule = findSmsRule(kind, recipient.role);
  return rule && recipient.phone
    ? addMilliseconds(createdAt, rule.delayMs)
    : null;
}
