import {getIndiaDate, hasOccurrenceOn} from '@potli/common';
import {sql} from 'kysely';
import type {JobContext} from '../../core/context';
import {runFamilyJob} from '../../core/family/familyJobs';
import type {LockedTransaction} from '../../core/family/locking';
import {signalChild} from '../../core/family/signals';
import {isAnyOf} from '../../database/expressions';
import {insertRows} from '../../database/insertRows';
import {reportMissedTasks} from './missNotifications';
import {buildOccurrence} from './occurrences';
import {selectPause} from './queries';

/** Creates only today's occurrences, also after downtime. */
async function processDueDefinitions(
  transaction: LockedTransaction,
  familyIds: string[],
): Promise<void> {
  const {database, now} = transaction;
  const today = getIndiaDate(now);
  const definitions = await database
    .updateTable('taskDefinitions')
    .set({scheduledThroughOn: today})
    .where(isAnyOf('familyId', familyIds))
    .where('repeat', '=', 'daily')
    .where('scheduledThroughOn', '<', today)
    .returningAll()
    .returning(
      selectPause(sql.ref('taskDefinitions.childUserId'), today).as('pause'),
    )
    .execute();
  const occurrences = definitions
    .filter(definition => hasOccurrenceOn(definition, today))
    .map(definition => buildOccurrence(definition, today));
  occurrences.forEach(({childUserId}) => signalChild(transaction, childUserId));
  // Creating or editing a task may have opened this occurrence in advance.
  await insertRows(database, 'tasks', occurrences, {shouldSkipExisting: true});
}

export function createDailyOccurrences(context: JobContext): Promise<void> {
  const today = getIndiaDate(context.clock.getTime());
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('taskDefinitions')
        .select('familyId')
        .distinct()
        .where('repeat', '=', 'daily')
        .where('scheduledThroughOn', '<', today)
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
    .set({status: 'expired', expiresAt: null, missedOn: getIndiaDate(now)})
    .where(isAnyOf('familyId', familyIds))
    .where('expiresAt', '<=', now)
    .returning(['childUserId', 'title', 'rewardPaise'])
    .execute();
  tasks.forEach(({childUserId}) => signalChild(transaction, childUserId));
  await reportMissedTasks(transaction, familyIds, tasks);
}

export function expireOverdueTasks(context: JobContext): Promise<void> {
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
