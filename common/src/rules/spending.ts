import type {Limits} from '../schemas/cards';
import type {Account} from '../schemas/families';
import {
  channelSchema,
  type DeclineCode,
  type DeclineValues,
  type LedgerEntry,
} from '../schemas/ledger';
import type {LimitOverride} from '../schemas/limitOverrides';
import {multiplyAndDivide} from '../values/arithmetic';
import {DAY_MS, DAYS_PER_WEEK} from '../values/dates';
import {findMerchantGroup, findProhibitedGroup} from './categories';

export const DEFAULT_LIMITS = {
  dailyCapPaise: 500_00,
  perTxnCapPaise: 200_00,
  onlineEnabled: true,
  inStoreEnabled: true,
};

export const OVERRIDE_LIFETIME_MS = DAY_MS;
const MIN_OVERRIDE_PERCENT = 80;

export interface SpendingState {
  account: Pick<Account, 'status' | 'balancePaise'>;
  limits: Omit<Limits, 'accountId'>;
  /** Today's pending and posted card payments and metal purchases. */
  dailyCapUsedPaise: number;
  isCardSuspended: boolean;
}

export interface PaymentAttempt {
  amountPaise: number;
  /** Null for a metal purchase, which no channel switch governs. */
  channel: LedgerEntry['channel'];
  merchantName?: string | null;
  merchantCategoryCode?: string | null;
}

export interface PaymentDecision {
  /** The first check that the payment fails, or null to approve it. */
  declineCode: DeclineCode | null;
  declineValues?: DeclineValues;
  /** The override that an approved payment uses. */
  overrideId?: string;
}

/** Returns the first failed check among those that no override lifts. */
export function getBlockCode(
  {account, limits, isCardSuspended}: SpendingState,
  {channel, merchantCategoryCode}: PaymentAttempt,
): DeclineCode | null {
  const group = findMerchantGroup(merchantCategoryCode);
  if (account.status === 'frozen') {
    return 'account_frozen';
  }
  if (channel === 'online' && !limits.onlineEnabled) {
    return 'online_disabled';
  }
  if (channel === 'in_store' && !limits.inStoreEnabled) {
    return 'in_store_disabled';
  }
  if (
    findProhibitedGroup(merchantCategoryCode) ||
    (group && limits.blockedMerchantGroups.includes(group))
  ) {
    return 'merchant_blocked';
  }
  return isCardSuspended ? 'card_suspended' : null;
}

function findCapDecline(
  {limits, dailyCapUsedPaise}: SpendingState,
  amountPaise: number,
): PaymentDecision | null {
  if (amountPaise > limits.perTxnCapPaise) {
    return {
      declineCode: 'over_per_payment_limit',
      declineValues: {limitPaise: limits.perTxnCapPaise},
    };
  }
  const remainingPaise = Math.max(limits.dailyCapPaise - dailyCapUsedPaise, 0);
  return amountPaise > remainingPaise
    ? {
        declineCode: 'over_daily_limit',
        declineValues: {limitPaise: limits.dailyCapPaise, remainingPaise},
      }
    : null;
}

/** Returns the smallest payment that uses an override of `amountPaise`. */
export function getOverrideMinimumPaise(amountPaise: number): number {
  return multiplyAndDivide(amountPaise, MIN_OVERRIDE_PERCENT, 100, 'up');
}

/** Prefers an override that is bound to the payment's shop. */
function findOverride(
  overrides: LimitOverride[],
  {amountPaise, merchantName}: PaymentAttempt,
): LimitOverride | undefined {
  const candidates = overrides.filter(
    override =>
      override.status === 'approved' &&
      amountPaise <= override.amountPaise &&
      amountPaise >= getOverrideMinimumPaise(override.amountPaise),
  );
  return (
    candidates.find(
      override =>
        override.merchantName?.toLowerCase() === merchantName?.toLowerCase(),
    ) ?? candidates.find(override => override.merchantName === null)
  );
}

export function decidePayment(
  state: SpendingState,
  payment: PaymentAttempt,
  overrides: LimitOverride[] = [],
): PaymentDecision {
  const blockCode = getBlockCode(state, payment);
  if (blockCode) {
    return {declineCode: blockCode};
  }
  const capDecline = findCapDecline(state, payment.amountPaise);
  const override = findOverride(overrides, payment);
  if (capDecline && !override) {
    return capDecline;
  }
  const shortfallPaise = payment.amountPaise - state.account.balancePaise;
  if (shortfallPaise > 0) {
    return {
      declineCode: 'insufficient_balance',
      declineValues: {shortfallPaise},
    };
  }
  // A retry of the declined payment ends its override even within the caps, so that it allows no second payment.
  const isRetry =
    override?.declinedTransactionId &&
    override.amountPaise === payment.amountPaise;
  return {
    declineCode: null,
    overrideId: capDecline || isRetry ? override?.id : undefined,
  };
}

/** Returns the total that `decidePayment` would still approve by card today. */
export function getSpendableTodayPaise(state: SpendingState): number {
  const canPay = channelSchema.options.some(
    channel =>
      decidePayment(state, {amountPaise: 1, channel}).declineCode === null,
  );
  return canPay
    ? Math.min(
        state.account.balancePaise,
        state.limits.dailyCapPaise - state.dailyCapUsedPaise,
      )
    : 0;
}

export function getWeeklyCapPaise(dailyCapPaise: number): number {
  return dailyCapPaise * DAYS_PER_WEEK;
}

/** Returns the largest single payment within both caps and the balance. */
export function getLargestPaymentPaise({
  account,
  limits,
  dailyCapUsedPaise,
}: SpendingState): number {
  return Math.max(
    Math.min(
      account.balancePaise,
      limits.perTxnCapPaise,
      limits.dailyCapPaise - dailyCapUsedPaise,
    ),
    0,
  );
}

/** True if a parent's approval of one payment removes the cause of `declineCode`. */
export function isOverridable(
  declineCode: LedgerEntry['declineCode'],
): declineCode is
  'over_per_payment_limit' | 'over_daily_limit' | 'insufficient_balance' {
  return (
    declineCode === 'over_per_payment_limit' ||
    declineCode === 'over_daily_limit' ||
    declineCode === 'insufficient_balance'
  );
}

/** Returns why the card would decline `amountPaise` once `jarBalancePaise` is in the account, or null. */
export function getPurchaseDeclineCode(
  state: SpendingState,
  jarBalancePaise: number,
  amountPaise: number,
): DeclineCode | null {
  const account = {
    ...state.account,
    balancePaise: state.account.balancePaise + jarBalancePaise,
  };
  return decidePayment({...state, account}, {amountPaise, channel: null})
    .declineCode;
}
