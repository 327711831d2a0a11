import {randomUUID} from 'node:crypto';
import {
  ALLOWANCE_RUN_TIME,
  getIndiaInstant,
  getLatestDueDate,
  getPayday,
  getSavingsSharePaise,
  groupBy,
  HOUR_MS,
  listRunDates,
  sumBy,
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

const MAX_TOPUP_WAIT_MS = HOUR_MS;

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
      subjectId: run.id,
      kind: 'allowance_delayed',
      values: {amountPaise, dueOn},
    },
  ];
}

/** Moves each rule to the week after its `lastRunOn`. */
async function advanceRules(
  {database}: LockedTransaction,
  rules: (AllowanceRow & {lastRunOn: string})[],
): Promise<void> {
  await sql`
    update allowances
    set last_run_on = schedule.last_run_on,
      next_run_on = schedule.next_run_on
    from unnest(
      ${rules.map(rule => rule.childUserId)}::uuid[],
      ${rules.map(rule => rule.lastRunOn)}::date[],
      ${rules.map(rule => getPayday(rule.weekday, rule.lastRunOn, 1))}::date[]
    ) as schedule (child_user_id, last_run_on, next_run_on)
    where allowances.child_user_id = schedule.child_user_id
  `.execute(database);
}

type PendingTopup = {amountPaise: number; createdAt: Date};

/** True if `topups` cover `shortfallPaise`, and the run of `dueOn` has waited for them for under an hour. */
function shouldAwaitTopups(
  topups: PendingTopup[],
  shortfallPaise: number,
  dueOn: string,
  now: Date,
): boolean {
  const dueAtMs = getIndiaInstant(dueOn, ALLOWANCE_RUN_TIME).getTime();
  const awaitedTopups = topups.filter(
    topup =>
      now.getTime() <
      Math.max(dueAtMs, topup.createdAt.getTime()) + MAX_TOPUP_WAIT_MS,
  );
  return sumBy(awaitedTopups, topup => topup.amountPaise) >= shortfallPaise;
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
  const topups = await database
    .selectFrom('topups')
    .select(['familyId', 'amountPaise', 'createdAt'])
    .where(isAnyOf('familyId', familyIds))
    .where('status', '=', 'pending')
    .execute();
  const topupsByFamilyId = groupBy(topups, topup => topup.familyId);
  const familyRuns: FamilyRun[] = [];
  const advancedRules: Parameters<typeof advanceRules>[1] = [];
  for (const [familyId, familyRules] of groupBy(rules, rule => rule.familyId)) {
    let paidPaise = 0;
    for (const rule of familyRules) {
      const familyChild = getFamilyChild(rule.childUserId);
      const dueDates = listRunDates(
        rule.weekday,
        rule.nextRunOn,
        latestDueDate,
      );
      const lastRunOn = dueDates.pop() ?? rule.nextRunOn;
      const shortfallPaise =
        paidPaise + rule.amountPaise - familyChild.wallet.balancePaise;
      // The younger rules wait too, so that the oldest is still paid first.
      if (
        shortfallPaise > 0 &&
        shouldAwaitTopups(
          topupsByFamilyId.get(familyId) ?? [],
          shortfallPaise,
          lastRunOn,
          now,
        )
      ) {
        break;
      }
      paidPaise += shortfallPaise > 0 ? 0 : rule.amountPaise;
      const ruleRuns = [
        ...dueDates.map(dueOn => buildRun(rule, dueOn, 'downtime', now)),
        buildRun(
          rule,
          lastRunOn,
          shortfallPaise > 0 ? 'insufficient_balance' : null,
          now,
        ),
      ];
      familyRuns.push(...ruleRuns.map(run => ({...familyChild, run})));
      advancedRules.push({...rule, lastRunOn});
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
  await advanceRules(transaction, advancedRules);
}
