import type {Allowance} from '../schemas/allowances';
import type {JarChange, SavingsJar} from '../schemas/savings';
import {createAllocator, sumBy} from '../values/arithmetic';
import {getPayday, getSavingsSharePaise} from './allowances';

export const MAX_FORECAST_WEEK_COUNT = 10 * 52;

export type GoalProgress = Pick<
  SavingsJar,
  'balancePaise' | 'targetPaise' | 'matchPaise'
>;
export type PaydayJar = GoalProgress &
  Pick<SavingsJar, 'id' | 'isPrimary' | 'autoDepositPaise' | 'depositOrder'>;

/** A child's open jars and the rule that feeds them. */
export interface SavingsPlan {
  savingsJars: PaydayJar[];
  allowance: Pick<
    Allowance,
    'amountPaise' | 'savingsPercent' | 'weekday' | 'nextRunOn'
  > | null;
}

export interface PaydayDeposit {
  jar: PaydayJar;
  sharePaise: number;
  autoDepositPaise: number;
}

export function getRemainingPaise(jar: GoalProgress): number {
  return Math.max(
    (jar.targetPaise ?? 0) - jar.balancePaise - jar.matchPaise,
    0,
  );
}

export function isJarFull(jar: GoalProgress): boolean {
  return jar.targetPaise !== null && getRemainingPaise(jar) === 0;
}

/** True if `change` makes it another goal, which withdraws a parent's offer. */
export function isGoalReplaced(
  jar: Pick<SavingsJar, 'goalName' | 'targetPaise'>,
  {goalName = jar.goalName, targetPaise = jar.targetPaise}: JarChange,
): boolean {
  return (
    goalName !== jar.goalName || (targetPaise ?? 0) < (jar.targetPaise ?? 0)
  );
}

/** Splits one payment: the parent's share first, then each automatic deposit, the oldest jar first. */
export function splitPayday(
  jars: PaydayJar[],
  amountPaise: number,
  savingsPaise: number,
): PaydayDeposit[] {
  const takePart = createAllocator(amountPaise - savingsPaise);
  return [...jars]
    .sort((first, second) => first.depositOrder - second.depositOrder)
    .map(jar => {
      const sharePaise = jar.isPrimary ? savingsPaise : 0;
      const capacityPaise =
        jar.targetPaise === null
          ? Infinity
          : Math.max(getRemainingPaise(jar) - sharePaise, 0);
      return {
        jar,
        sharePaise,
        autoDepositPaise: takePart(
          Math.min(jar.autoDepositPaise, capacityPaise),
        ),
      };
    });
}

export function applyDeposit(
  {jar, sharePaise, autoDepositPaise}: PaydayDeposit,
  paydayCount = 1,
): PaydayJar {
  return {
    ...jar,
    balancePaise:
      jar.balancePaise + paydayCount * (sharePaise + autoDepositPaise),
  };
}

/** While the allowance is off, every deposit is 0. */
export function splitNextPayday({
  savingsJars,
  allowance,
}: SavingsPlan): PaydayDeposit[] {
  const amountPaise = allowance?.nextRunOn ? allowance.amountPaise : 0;
  return splitPayday(
    savingsJars,
    amountPaise,
    getSavingsSharePaise(amountPaise, allowance?.savingsPercent ?? 0),
  );
}

/** Returns the part of the next payday that no jar takes. */
export function getUnsavedAllowancePaise(plan: SavingsPlan): number {
  const savedPaise = sumBy(
    splitNextPayday(plan),
    deposit => deposit.sharePaise + deposit.autoDepositPaise,
  );
  return plan.allowance?.nextRunOn
    ? plan.allowance.amountPaise - savedPaise
    : 0;
}

/** Returns how many paydays repeat `deposit` before its jar fills, or Infinity if it advances no goal. */
function countEqualPaydays({
  jar,
  sharePaise,
  autoDepositPaise,
}: PaydayDeposit): number {
  const remainingPaise = getRemainingPaise(jar);
  return remainingPaise === 0
    ? Infinity
    : Math.max(Math.floor(remainingPaise / (sharePaise + autoDepositPaise)), 1);
}

/** Runs paydays on `plan`, with `jar` in place of the jar of its id, until it is full or `maxPaydayCount` have run. */
export function simulatePaydays(
  {savingsJars, allowance}: SavingsPlan,
  jar: PaydayJar,
  maxPaydayCount = MAX_FORECAST_WEEK_COUNT,
): {paydayCount: number; remainingPaise: number} {
  let jars = [jar, ...savingsJars.filter(({id}) => id !== jar.id)];
  let remainingPaise = getRemainingPaise(jar);
  let paydayCount = 0;
  while (remainingPaise > 0 && paydayCount < maxPaydayCount) {
    const deposits = splitNextPayday({savingsJars: jars, allowance});
    const repeatCount = Math.min(...deposits.map(countEqualPaydays));
    if (repeatCount === Infinity) {
      break;
    }
    const stepCount = Math.min(repeatCount, maxPaydayCount - paydayCount);
    jars = deposits.map(deposit => applyDeposit(deposit, stepCount));
    remainingPaise = sumBy(
      jars.filter(({id}) => id === jar.id),
      getRemainingPaise,
    );
    paydayCount += stepCount;
  }
  return {paydayCount, remainingPaise};
}

/** Returns the payday that fills `jar`, or null if it is full or paydays do not fill it. */
export function forecastGoal(
  plan: SavingsPlan,
  jar: PaydayJar,
): {forecastDate: string; paydayCount: number} | null {
  const {allowance} = plan;
  const {paydayCount, remainingPaise} = simulatePaydays(plan, jar);
  return allowance?.nextRunOn && paydayCount > 0 && remainingPaise === 0
    ? {
        forecastDate: getPayday(
          allowance.weekday,
          allowance.nextRunOn,
          paydayCount - 1,
        ),
        paydayCount,
      }
    : null;
}

/** True if no jar has a target and the primary one is empty. The next goal then becomes the primary jar. */
export function awaitsFirstGoal(jars: PaydayJar[]): boolean {
  return jars.every(
    jar => jar.targetPaise === null && !(jar.isPrimary && jar.balancePaise > 0),
  );
}
