import {getLatestDueDate} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {runFamilyJob} from '../../core/family/familyJobs';
import type {LockedTransaction} from '../../core/family/locking';
import {listMembers} from '../../core/family/members';
import {
  createNotifications,
  type NewNotification,
} from '../../core/notifications/service';
import {isAnyOf} from '../../database/expressions';
import {processDueRuns} from './runs';
import {findShortfall} from './shortfall';

export function payDueAllowances(context: ServerContext): Promise<void> {
  const latestDueDate = getLatestDueDate(context.clock.getTime());
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('allowances')
        .select('familyId')
        .distinct()
        .where('nextRunOn', '<=', latestDueDate)
        .execute(),
    processFamilies: processDueRuns,
  });
}

async function processDueWarnings(
  transaction: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  const {database, now} = transaction;
  const dueRules = await database
    .updateTable('allowances')
    .set({warningDueAt: null})
    .where(isAnyOf('familyId', familyIds))
    .where('warningDueAt', '<=', now)
    .returning('familyId')
    .execute();
  const dueFamilyIds = dueRules.map(rule => rule.familyId);
  const rules = await database
    .selectFrom('allowances')
    .select(['familyId', 'amountPaise', 'nextRunOn'])
    .where(isAnyOf('familyId', dueFamilyIds))
    .execute();
  const members = await listMembers(database, dueFamilyIds);

  const notifications = members
    .filter(member => member.role === 'parent')
    .flatMap((parent): NewNotification[] => {
      const familyRules = rules.filter(
        rule => rule.familyId === parent.familyId,
      );
      const shortfall = findShortfall(familyRules, parent.account.balancePaise);
      return shortfall
        ? [{recipient: parent, kind: 'allowance_shortfall', values: shortfall}]
        : [];
    });
  await createNotifications(transaction, notifications);
}

export function warnOfShortfalls(context: ServerContext): Promise<void> {
  const now = context.clock.getTime();
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('allowances')
        .select('familyId')
        .distinct()
        .where('warningDueAt', '<=', now)
        .execute(),
    processFamilies: processDueWarnings,
  });
}
