import type {Limits} from '../schemas/cards';
import type {Account} from '../schemas/families';
import type {Channel, DeclineCode} from '../schemas/ledger';
import {DAYS_PER_WEEK} from '../values/dates';

export const DEFAULT_LIMITS = {
  dailyCapPaise: 500_00,
  perTxnCapPaise: 200_00,
  onlineEnabled: true,
  inStoreEnabled: true,
};

export interface SpendingState {
  account: Pick<Account, 'status' | 'balancePaise'>;
  limits: Omit<Limits, 'accountId'>;
  /** Today's pending and posted card payments and metal purchases. */
  dailyCapUsedPaise: number;
}

/**
 * Returns the first check that a payment fails, or null to approve it.
 * `channel` is null for a metal purchase, which no channel switch governs.
 */
export function getDeclineCode(
  {account, limits, dailyCapUsedPaise}: SpendingState,
  amountPaise: number,
  channel: Channel | null,
): DeclineCode | null {
  if (account.status === 'frozen') {
    return 'account_frozen';
  }
  if (channel === 'online' && !limits.onlineEnabled) {
    return 'online_disabled';
  }
  if (channel === 'in_store' && !limits.inStoreEnabled) {
    return 'in_store_disabled';
  }
  if (amountPaise > limits.perTxnCapPaise) {
    return 'over_per_payment_limit';
  }
  if (dailyCapUsedPaise + amountPaise > limits.dailyCapPaise) {
    return 'over_daily_limit';
  }
  return amountPaise > account.balancePaise ? 'insufficient_balance' : null;
}

/** Returns the total that `getDeclineCode` would still approve by card today. */
export function getSpendableTodayPaise(state: SpendingState): number {
  const canPay =
    getDeclineCode(state, 1, 'online') === null ||
    getDeclineCode(state, 1, 'in_store') === null;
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
