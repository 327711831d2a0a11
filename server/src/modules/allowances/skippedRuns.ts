import {getLatestDueDate, sumBy, type AllowanceRun} from '@potli/common';
import type {LockedTransaction} from '../../core/family/locking';
import {findMember, loadFamily, type Family} from '../../core/family/members';
import {listChildIds, type LockedScope} from '../../core/family/scope';
import {requireBalance} from '../../core/ledger/movements';
import {
  recordOutcome,
  requireUnhandled,
} from '../../core/notifications/outcomes';
import type {Database} from '../../database/createDatabase';
import {isAnyOf} from '../../database/expressions';
import {requireFound} from '../../http/ApiError';
import {payRuns, type RunRow} from './payment';
import {listSkippedRuns} from './queries';

async function getSkippedRun(
  scope: LockedScope,
  runId: string,
): Promise<RunRow> {
  const run = requireFound(
    await scope.database
      .selectFrom('allowanceRuns')
      .selectAll()
      .where('id', '=', runId)
      .where(isAnyOf('childUserId', listChildIds(scope)))
      .executeTakeFirst(),
    'allowance run',
  );
  await requireUnhandled(scope, run, ['skipped']);
  return run;
}

/** Pays one run at a time, because each changes the jars that the next one fills. */
async function payLate(
  transaction: LockedTransaction,
  family: Family,
  skippedRun: RunRow,
): Promise<AllowanceRun> {
  const child = requireFound(
    findMember(family, skippedRun.childUserId),
    'child',
  );
  await recordOutcome(transaction, skippedRun.id, 'paid');
  const [run] = await payRuns(transaction, [
    {...family, run: skippedRun, child},
  ]);
  return transaction.database
    .updateTable('allowanceRuns')
    .set({
      status: 'paid',
      paidAt: transaction.now,
      autoDepositPaise: run?.autoDepositPaise,
    })
    .where('id', '=', skippedRun.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function paySkippedRun(
  scope: LockedScope,
  runId: string,
): Promise<AllowanceRun> {
  const run = await getSkippedRun(scope, runId);
  requireBalance(scope.wallet, run.amountPaise);
  return payLate(scope, scope, run);
}

/** Pays every one of `runIds`, or refuses them all. */
export async function paySkippedRuns(
  scope: LockedScope,
  runIds: string[],
): Promise<{totalPaise: number}> {
  const runs: RunRow[] = [];
  for (const runId of new Set(runIds)) {
    runs.push(await getSkippedRun(scope, runId));
  }
  const totalPaise = sumBy(runs, run => run.amountPaise);
  requireBalance(scope.wallet, totalPaise);
  for (const run of runs) {
    await payLate(scope, scope, run);
  }
  return {totalPaise};
}

/** Lists the family's runs that fell due after `instant` and are still skipped, the oldest first. */
export async function listRunsSkippedSince(
  database: Database,
  {children}: Family,
  instant: Date,
): Promise<RunRow[]> {
  const {skippedAllowanceRuns} = await listSkippedRuns(
    database,
    children.map(child => child.id),
  );
  return skippedAllowanceRuns
    .filter(run => run.dueOn > getLatestDueDate(instant))
    .reverse();
}

/** Pays those runs skipped since `instant` that the wallet covers. */
export async function payRunsSkippedSince(
  transaction: LockedTransaction,
  familyId: string,
  instant: Date,
): Promise<void> {
  const family = await loadFamily(transaction.database, familyId);
  let {balancePaise} = family.wallet;
  for (const run of await listRunsSkippedSince(
    transaction.database,
    family,
    instant,
  )) {
    if (run.amountPaise <= balancePaise) {
      balancePaise -= run.amountPaise;
      await payLate(transaction, family, run);
    }
  }
}

export async function dismissSkippedRun(
  scope: LockedScope,
  runId: string,
): Promise<AllowanceRun> {
  const run = await getSkippedRun(scope, runId);
  await scope.database
    .updateTable('allowanceRuns')
    .set({status: 'dismissed'})
    .where('id', '=', runId)
    .execute();
  await recordOutcome(scope, runId, 'dismissed');
  return {...run, status: 'dismissed'};
}
