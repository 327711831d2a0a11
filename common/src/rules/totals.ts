import type {ActivityItem} from '../schemas/cashEntries';
import type {LedgerEntry} from '../schemas/ledger';
import type {Totals} from '../schemas/spending';
import {sumBy} from '../values/arithmetic';
import {groupBy} from '../values/collections';
import {findMerchantGroup} from './categories';

type TotalGroup = 'earned' | 'saved' | 'spent' | 'withdrawn';

/** A row of a child's account, or a cash entry, with its signed amount. */
export interface TotalledRow extends Pick<
  LedgerEntry,
  'id' | 'originalTransactionId' | 'merchantCategoryCode' | 'amountPaise'
> {
  kind: ActivityItem['kind'];
}

/** Returns the child's total that includes `row`. */
export function getTotalGroup({
  kind,
  amountPaise,
  merchantCategoryCode,
}: TotalledRow): TotalGroup | null {
  switch (kind) {
    case 'transfer':
    case 'allowance':
    case 'reward':
      return 'earned';
    case 'jar_move':
    case 'metal_buy':
    case 'metal_sell':
      return 'saved';
    case 'card_spend':
    case 'card_refund':
      return findMerchantGroup(merchantCategoryCode) === 'cash_machines'
        ? 'withdrawn'
        : 'spent';
    case 'cash':
      return amountPaise > 0 ? 'earned' : 'spent';
    default:
      return null;
  }
}

export function getPaymentId(
  row: Pick<TotalledRow, 'id' | 'originalTransactionId'>,
): string {
  return row.originalTransactionId ?? row.id;
}

function listPaymentCosts(rows: TotalledRow[]): number[] {
  return [...groupBy(rows, getPaymentId).values()].map(paymentRows =>
    sumBy(paymentRows, row => -row.amountPaise),
  );
}

/** Totals the rows of one period. Returned money offsets only its own payment's debits among `rows`. */
export function calculateTotals(rows: TotalledRow[]): Totals {
  const groups = groupBy(rows, getTotalGroup);
  const incomePaise = sumBy(groups.get('earned') ?? [], row => row.amountPaise);
  const paymentCosts = listPaymentCosts(groups.get('spent') ?? []);
  const withdrawalCosts = listPaymentCosts(groups.get('withdrawn') ?? []);
  const cashRows = rows.filter(row => row.kind === 'cash');
  return {
    earnedPaise: Math.max(incomePaise, 0),
    savedPaise: sumBy(groups.get('saved') ?? [], row => -row.amountPaise),
    spentPaise: sumBy(paymentCosts, costPaise => Math.max(costPaise, 0)),
    refundedPaise: sumBy([...paymentCosts, ...withdrawalCosts], costPaise =>
      Math.max(-costPaise, 0),
    ),
    movedBackPaise: Math.max(-incomePaise, 0),
    cashWithdrawnPaise: sumBy(withdrawalCosts, costPaise =>
      Math.max(costPaise, 0),
    ),
    cashEarnedPaise: sumCredits(cashRows),
    cashSpentPaise: sumDebits(cashRows),
  };
}

export function sumCredits(rows: TotalledRow[]): number {
  return sumBy(rows, row => Math.max(row.amountPaise, 0));
}

export function sumDebits(rows: TotalledRow[]): number {
  return sumBy(rows, row => Math.max(-row.amountPaise, 0));
}
