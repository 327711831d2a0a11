import {sumBy, type Allowance, type AllowanceShortfall} from '@potli/common';

/** Returns the shortfall for the rules with the earliest `nextRunOn`, or null if the wallet covers them. */
export function findShortfall(
  rules: Pick<Allowance, 'amountPaise' | 'nextRunOn'>[],
  walletBalancePaise: number,
): AllowanceShortfall | null {
  const [dueOn] = rules.flatMap(rule => rule.nextRunOn ?? []).sort();
  const shortfallPaise =
    sumBy(rules, rule => (rule.nextRunOn === dueOn ? rule.amountPaise : 0)) -
    walletBalancePaise;
  return dueOn && shortfallPaise > 0 ? {dueOn, shortfallPaise} : null;
}
