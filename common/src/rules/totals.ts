import type {LedgerEntry, LedgerKind} from '../schemas/ledger';
import type {Totals} from '../schemas/spending';
import {sumBy} from '../values/arithmetic';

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

/** A declined or reversed transaction moved no money. */
export function isVoidStatus(status: LedgerEntry['status']): boolean {
  return status === 'declined' || status === 'reversed';
}

/** Totals signed movements on a child's account. Each total is net. */
export function calculateTotals(
  movements: {kind: LedgerKind; amountPaise: number}[],
): Totals {
  const sumGroup = (group: TotalGroup, sign: 1 | -1): number =>
    sumBy(movements, ({kind, amountPaise}) =>
      TOTAL_GROUPS[kind] === group ? sign * amountPaise : 0,
    );
  return {
    earnedPaise: sumGroup('earned', 1),
    savedPaise: sumGroup('saved', -1),
    spentPaise: sumGroup('spent', -1),
  };
}
