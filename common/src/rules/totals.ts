import type {LedgerEntry} from '../schemas/ledger';
import type {Totals} from '../schemas/spending';
import {sumBy} from '../values/arithmetic';
import {groupBy} from '../values/collections';

type TotalGroup = 'earned' | 'saved' | 'spent';

/** Maps each ledger kind to the child's total that includes it. */
export const TOTAL_GROUPS: Record<LedgerEntry['kind'], TotalGroup | null> = {
  unknown: null,
  topup: null,
  transfer: 'earned',
  allowance: 'earned',
  reward: 'earned',
  jar_move: 'saved',
  metal_buy: 'saved',
  metal_sell: 'saved',
  card_spend: 'spent',
  card_refund: 'spent',
};

/** The fields of a history row that the totals need. */
export type TotalledRow = Pick<
  LedgerEntry,
  'id' | 'originalTransactionId' | 'kind' | 'amountPaise'
>;

export function getPaymentId(
  row: Pick<TotalledRow, 'id' | 'originalTransactionId'>,
): string {
  return row.originalTransactionId ?? row.id;
}

/** Totals one period's rows of a child's account. Returned money offsets only its own payment's debits among `rows`. */
export function calculateTotals(rows: TotalledRow[]): Totals {
  const listGroup = (group: TotalGroup): TotalledRow[] =>
    rows.filter(row => TOTAL_GROUPS[row.kind] === group);
  const incomePaise = sumBy(listGroup('earned'), row => row.amountPaise);
  const paymentCosts = [
    ...groupBy(listGroup('spent'), getPaymentId).values(),
  ].map(paymentRows => sumBy(paymentRows, row => -row.amountPaise));
  return {
    earnedPaise: Math.max(incomePaise, 0),
    savedPaise: sumBy(listGroup('saved'), row => -row.amountPaise),
    spentPaise: sumBy(paymentCosts, costPaise => Math.max(costPaise, 0)),
    refundedPaise: sumBy(paymentCosts, costPaise => Math.max(-costPaise, 0)),
    movedBackPaise: Math.max(-incomePaise, 0),
  };
}
