import {
  getIndiaDate,
  getNextRunDate,
  type Allowance,
  type AllowanceChange,
  type AllowanceRun,
} from '@potli/common';
import {
  getChild,
  listChildIds,
  type LockedScope,
} from '../../core/family/scope';
import {requireBalance} from '../../core/ledger/movements';
import {
  recordOutcome,
  requireUnhandled,
} from '../../core/notifications/outcomes';
import {isAnyOf} from '../../database/expressions';
import {requireField, requireFound} from '../../http/ApiError';
import {payRuns} from './payment';
import {findAllowance} from './queries';
import {processDueRuns} from './runs';

export async function saveAllowance(
  scope: LockedScope,
  change: AllowanceChange,
): Promise<Allowance> {
  const {database, now} = scope;
  const child = getChild(scope, change.childUserId);
  // A run that is already due is owed under the previous rule.
  await processDueRuns(scope, [child.familyId]);

  const previous = await findAllowance(database, child);
  const rule = {
    amountPaise: requireField(
      'amountPaise',
      change.amountPaise ?? previous?.amountPaise,
    ),
    weekday: requireField('weekday', change.weekday ?? previous?.weekday),
    savingsPercent: change.savingsPercent ?? previous?.savingsPercent ?? 0,
  };
  const isEnabled = change.enabled ?? previous?.enabled ?? true;
  const nextRunOn = isEnabled
    ? getNextRunDate(
        rule.weekday,
        getIndiaDate(now),
        previous?.lastRunOn ?? null,
      )
    : null;
  const changes = {...rule, nextRunOn};
  await database
    .insertInto('allowances')
    .values({familyId: child.familyId, childUserId: child.id, ...changes})
    .onConflict(conflict => conflict.column('childUserId').doUpdateSet(changes))
    .execute();

  // If the new date is today and 06:00 has passed, it runs at once.
  await processDueRuns(scope, [child.familyId]);
  return requireFound(await findAllowance(database, child), 'allowance');
}

export async function paySkippedRun(
  scope: LockedScope,
  runId: string,
): Promise<AllowanceRun> {
  const {database, wallet, now} = scope;
  const skippedRun = requireFound(
    await database
      .selectFrom('allowanceRuns')
      .selectAll()
      .where('id', '=', runId)
      .where(isAnyOf('childUserId', listChildIds(scope)))
      .executeTakeFirst(),
    'allowance run',
  );
  await requireUnhandled(scope, skippedRun, ['skipped']);
  requireBalance(wallet, skippedRun.amountPaise);

  await recordOutcome(scope, runId, 'paid');
  const [run] = await payRuns(scope, [
    {...scope, run: skippedRun, child: getChild(scope, skippedRun.childUserId)},
  ]);
  return database
    .updateTable('allowanceRuns')
    .set({status: 'paid', paidAt: now, autoDepositPaise: run?.autoDepositPaise})
    .where('id', '=', runId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
