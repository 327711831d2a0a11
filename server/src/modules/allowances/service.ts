import {
  getIndiaDate,
  getNextRunDate,
  type Allowance,
  type AllowanceRule,
  type AllowanceRun,
} from '@potli/common';
import {
  getChild,
  listChildIds,
  type LockedScope,
} from '../../core/family/scope';
import {requireBalance} from '../../core/ledger/movements';
import {recordOutcome} from '../../core/notifications/outcomes';
import {isAnyOf} from '../../database/expressions';
import {requireFound, requireStatus} from '../../http/ApiError';
import {payRuns} from './payment';
import {findAllowance, getWarningInstant} from './queries';
import {processDueRuns} from './runs';

export async function saveAllowance(
  scope: LockedScope,
  rule: AllowanceRule,
): Promise<Allowance> {
  const {database, now} = scope;
  const child = getChild(scope, rule.childUserId);
  // A run that is already due is owed under the previous rule.
  await processDueRuns(scope, [child.familyId]);

  const previous = await findAllowance(database, child);
  const nextRunOn = rule.enabled
    ? getNextRunDate(
        rule.weekday,
        getIndiaDate(now),
        previous?.lastRunOn ?? null,
      )
    : null;
  const needsNewWarning =
    nextRunOn !== previous?.nextRunOn ||
    rule.amountPaise > previous.amountPaise;
  const changes = {
    amountPaise: rule.amountPaise,
    weekday: rule.weekday,
    savingsPercent: rule.savingsPercent ?? previous?.savingsPercent ?? 0,
    nextRunOn,
    ...(needsNewWarning && {
      warningDueAt: nextRunOn === null ? null : getWarningInstant(nextRunOn),
    }),
  };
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
  const {database, parent, now} = scope;
  const skippedRun = requireFound(
    await database
      .selectFrom('allowanceRuns')
      .selectAll()
      .where('id', '=', runId)
      .where(isAnyOf('childUserId', listChildIds(scope)))
      .executeTakeFirst(),
    'allowance run',
  );
  requireStatus(skippedRun.status, ['skipped']);
  requireBalance(parent.account, skippedRun.amountPaise);

  const run = await database
    .updateTable('allowanceRuns')
    .set({status: 'paid', paidAt: now})
    .where('id', '=', runId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordOutcome(scope, runId, 'paid');
  await payRuns(scope, [
    {run, parent, child: getChild(scope, run.childUserId)},
  ]);
  return run;
}
