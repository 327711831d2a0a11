import {randomUUID} from 'node:crypto';
import {
  addDays,
  DAYS_PER_WEEK,
  getLatestDueDate,
  getSavingsSharePaise,
  listRunDates,
  type SkipReason,
} from '@potli/common';
import {sql, type Selectable} from 'kysely';
import type {LockedTransaction} from '../../core/family/locking';
import {loadChildLookup} from '../../core/family/members';
import {
  createNotifications,
  type NewNotification,
} from '../../core/notifications/service';
import {isAnyOf} from '../../database/expressions';
import {insertRows} from '../../database/insertRows';
import type {Tables} from '../../database/tables';
import {payRuns, type FamilyRun, type RunRow} from './payment';

type AllowanceRow = Selectable<Tables['allowances']>;

function buildRun(
  rule: AllowanceRow,
  dueOn: string,
  skipReason: SkipReason | null,
  now: Date,
): RunRow {
  return {
    id: randomUUID(),
    childUserId: rule.childUserId,
    dueOn,
    amountPaise: rule.amountPaise,
    savingsPaise: getSavingsSharePaise(rule.amountPaise, rule.savingsPercent),
    autoDepositPaise: 0,
    status: skipReason ? 'skipped' : 'paid',
    skipReason,
    paidAt: skipReason ? null : now,
  };
}

/** The child's notification omits the reason, which would disclose the wallet's balance. */
function buildSkipNotifications({
  run,
  parents,
  child,
}: FamilyRun): NewNotification[] {
  const {amountPaise, dueOn, skipReason} = run;
  if (skipReason === null) {
    return [];
  }
  return [
    {
      recipients: parents,
      child,
      subjectId: run.id,
      kind: 'allowance_skipped',
      values: {amountPaise, dueOn, skipReason},
    },
    {
      recipients: [child],
      child,
      kind: 'allowance_delayed',
      values: {amountPaise, dueOn},
    },
  ];
}

/** Moves each rule to the week after its latest run. Each child's `runs` are in date order. */
async function advanceRules(
  {database}: LockedTransaction,
  runs: RunRow[],
): Promise<void> {
  const lastRunDates = new Map(runs.map(run => [run.childUserId, run.dueOn]));
  const nextRunDates = [...lastRunDates.values()].map(date =>
    addDays(date, DAYS_PER_WEEK),
  );
  await sql`
    update allowances
    set last_run_on = schedule.last_run_on,
      next_run_on = schedule.next_run_on
    from unnest(
      ${[...lastRunDates.keys()]}::uuid[],
      ${[...lastRunDates.values()]}::date[],
      ${nextRunDates}::date[]
    ) as schedule (child_user_id, last_run_on, next_run_on)
    where allowances.child_user_id = schedule.child_user_id
  `.execute(database);
}

/**
 * Records every due run of the locked `familyIds`, the oldest rule first. A
 * rule's latest due run is paid whole if the wallet covers it; earlier ones,
 * missed in downtime, are skipped.
 */
export async function processDueRuns(
  lockedTransaction: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  // The rule makes these payments, even when a member's request triggers it.
  const transaction = {...lockedTransaction, actorUserId: null};
  const {database, now} = transaction;
  const latestDueDate = getLatestDueDate(now);
  const rules = await database
    .selectFrom('allowances')
    .selectAll()
    .where(isAnyOf('familyId', familyIds))
    .where('nextRunOn', '<=', latestDueDate)
    .orderBy('sequence')
    .$narrowType<{nextRunOn: string}>()
    .execute();
  if (rules.length === 0) {
    return;
  }

  const getFamilyChild = await loadChildLookup(database, familyIds);
  const walletBalances = new Map<string, number>();
  const familyRuns: FamilyRun[] = [];
  for (const rule of rules) {
    const familyChild = getFamilyChild(rule.childUserId);
    const walletBalancePaise =
      walletBalances.get(rule.familyId) ?? familyChild.wallet.balancePaise;
    const isCovered = walletBalancePaise >= rule.amountPaise;
    if (isCovered) {
      walletBalances.set(rule.familyId, walletBalancePaise - rule.amountPaise);
    }
    const latestSkipReason = isCovered ? null : 'insufficient_balance';
    const dueDates = listRunDates(rule.nextRunOn, latestDueDate);
    for (const dueOn of dueDates) {
      const skipReason =
        dueOn === dueDates.at(-1) ? latestSkipReason : 'downtime';
      familyRuns.push({
        ...familyChild,
        run: buildRun(rule, dueOn, skipReason, now),
      });
    }
  }

  const skippedRuns = familyRuns.filter(({run}) => run.status === 'skipped');
  await createNotifications(
    transaction,
    skippedRuns.flatMap(buildSkipNotifications),
  );
  const runs = [
    ...skippedRuns.map(({run}) => run),
    ...(await payRuns(
      transaction,
      familyRuns.filter(({run}) => run.status === 'paid'),
    )),
  ];
  await insertRows(database, 'allowanceRuns', runs);
  await advanceRules(transaction, runs);
}
