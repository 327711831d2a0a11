import {
  getIndiaDate,
  getNextRunDate,
  getSavingsSharePaise,
  hasFields,
  pickChangedFields,
  type Allowance,
  type AllowanceChange,
} from '@potli/common';
import type {Member} from '../../core/family/members';
import {getChild, type LockedScope} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import {requireField, requireFound} from '../../http/ApiError';
import {findAllowance} from './queries';
import {processDueRuns} from './runs';

async function announceChange(
  scope: LockedScope,
  child: Member,
  previous: Allowance,
  {
    amountPaise,
    savingsPercent,
    nextRunOn,
  }: Pick<Allowance, 'amountPaise' | 'savingsPercent' | 'nextRunOn'>,
): Promise<void> {
  if (nextRunOn) {
    await createNotifications(scope, [
      {
        recipients: [child],
        child,
        kind: 'allowance_changed',
        values: {
          amountPaise,
          savingsPaise: getSavingsSharePaise(amountPaise, savingsPercent),
          nextRunOn,
        },
      },
    ]);
  } else if (previous.enabled) {
    await createNotifications(scope, [
      {recipients: [child], child, kind: 'allowance_paused', values: {}},
    ]);
  }
}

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
        previous?.nextRunOn,
      )
    : null;
  const changes = {...rule, nextRunOn};
  await database
    .insertInto('allowances')
    .values({familyId: child.familyId, childUserId: child.id, ...changes})
    .onConflict(conflict => conflict.column('childUserId').doUpdateSet(changes))
    .execute();

  if (previous && hasFields(pickChangedFields(previous, changes))) {
    await announceChange(scope, child, previous, changes);
  }
  // If the new date is today and 06:00 has passed, it runs at once.
  await processDueRuns(scope, [child.familyId]);
  return requireFound(await findAllowance(database, child), 'allowance');
}
