import {addDays, getIndiaDate} from '@potli/common';
import {sql} from 'kysely';
import type {ServerContext} from '../../core/context';
import {runFamilyJob} from '../../core/family/familyJobs';
import type {LockedTransaction} from '../../core/family/locking';
import {loadChildLookup} from '../../core/family/members';
import {
  createNotifications,
  type NewNotification,
} from '../../core/notifications/service';
import {isAnyOf} from '../../database/expressions';
import {insertRows} from '../../database/insertRows';
import {buildOccurrence} from './definitions';
import {endOneTimeDefinitions} from './occurrences';

/** Creates only today's occurrence. Days missed in downtime start a new series. */
async function processDueDefinitions(
  {database, now}: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  const today = getIndiaDate(now);
  const definitions = await database
    .updateTable('taskDefinitions')
    .set({
      lastOccurrenceOn: today,
      seriesStartOn: sql`case when last_occurrence_on = ${addDays(today, -1)} then series_start_on else ${today} end`,
    })
    .where(isAnyOf('familyId', familyIds))
    .where('repeat', '=', 'daily')
    .where('lastOccurrenceOn', '<', today)
    .returningAll()
    .execute();
  await insertRows(database, 'tasks', definitions.map(buildOccurrence));
}

export function createDailyOccurrences(context: ServerContext): Promise<void> {
  const today = getIndiaDate(context.clock.getTime());
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('taskDefinitions')
        .select('familyId')
        .distinct()
        .where('repeat', '=', 'daily')
        .where('lastOccurrenceOn', '<', today)
        .execute(),
    processFamilies: processDueDefinitions,
  });
}

async function processOverdueTasks(
  transaction: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  const {database, now} = transaction;
  const tasks = await database
    .updateTable('tasks')
    .set({status: 'expired', expiresAt: null})
    .where(isAnyOf('familyId', familyIds))
    .where('expiresAt', '<=', now)
    .returning([
      'definitionId',
      'childUserId',
      'title',
      'rewardPaise',
      'repeat',
    ])
    .execute();
  await endOneTimeDefinitions(transaction, tasks);

  const getFamilyChild = await loadChildLookup(database, familyIds);
  const notifications = tasks.map((task): NewNotification => {
    const {parents, child} = getFamilyChild(task.childUserId);
    return {
      recipients: [...parents, child],
      child,
      kind: 'task_expired',
      values: {title: task.title, amountPaise: task.rewardPaise},
    };
  });
  await createNotifications(transaction, notifications);
}

export function expireOverdueTasks(context: ServerContext): Promise<void> {
  const now = context.clock.getTime();
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('tasks')
        .select('familyId')
        .distinct()
        .where('expiresAt', '<=', now)
        .execute(),
    processFamilies: processOverdueTasks,
  });
}
