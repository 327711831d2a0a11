import {
  findNextPayday,
  type Allowance,
  type AllowanceShortfall,
} from '@potli/common';

/** Returns the shortfall for the rules with the earliest `nextRunOn`, or null if the wallet covers them. */
export function findShortfall(
  rules: Pick<Allowance, 'amountPaise' | 'nextRunOn'>[],
  walletBalancePaise: number,
): AllowanceShortfall | null {
  const payday = findNextPayday(rules);
  return payday && payday.amountPaise > walletBalancePaise
    ? {
        dueOn: payday.dueOn,
        shortfallPaise: payday.amountPaise - walletBalancePaise,
      }
    : null;
}
