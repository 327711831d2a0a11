import {
  addDays,
  countDaysBetween,
  getIndiaDate,
  getIndiaInstant,
  hasFields,
  pickChangedFields,
  type EmptyResponse,
  type Refusal,
  type TaskPause,
} from '@potli/common';
import {sql, type SqlBool} from 'kysely';
import type {Member} from '../../core/family/members';
import {getChild, type LockedScope} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import {requireValid} from '../../http/ApiError';
import {correctMissNotifications} from './missNotifications';
import {findPause} from './queries';
import {rescheduleDailyTask} from './rescheduling';

const MAX_PAUSE_DAY_COUNT = 90;

function getPauseRefusal(
  {startsOn, endsOn}: TaskPause,
  today: string,
): Refusal | null {
  if (endsOn < startsOn) {
    return {reason: 'pause_ends_before_start'};
  }
  if (endsOn < today) {
    return {reason: 'date_passed'};
  }
  return countDaysBetween(startsOn, endsOn) < MAX_PAUSE_DAY_COUNT
    ? null
    : {reason: 'pause_too_long', maxCount: MAX_PAUSE_DAY_COUNT};
}

async function rescheduleDailyTasks(
  scope: LockedScope,
  child: Member,
): Promise<void> {
  const definitions = await scope.database
    .selectFrom('taskDefinitions')
    .selectAll()
    .where('childUserId', '=', child.id)
    .where('repeat', '=', 'daily')
    .execute();
  for (const definition of definitions) {
    await rescheduleDailyTask(scope, definition);
  }
}

/** Deletes the daily occurrences of the pause that were not submitted. Other work that falls due in it is due the day after. */
async function clearPausedDays(
  {database}: LockedScope,
  child: Member,
  {startsOn, endsOn}: TaskPause,
): Promise<void> {
  const resumesOn = addDays(endsOn, 1);
  const isInPause = sql<SqlBool>`occurrence_date between ${startsOn} and ${endsOn}`;
  await database
    .deleteFrom('tasks')
    .where('childUserId', '=', child.id)
    .where(isInPause)
    .where('repeat', '=', 'daily')
    .where('submittedAt', 'is', null)
    .execute();

  const dueTasks = database
    .updateTable('tasks')
    .where('childUserId', '=', child.id)
    .where('expiresAt', '>', getIndiaInstant(startsOn))
    .where('expiresAt', '<=', getIndiaInstant(resumesOn));
  await dueTasks
    .where('status', '=', 'open')
    .set({
      occurrenceDate: resumesOn,
      expiresAt: sql`expires_at + (${resumesOn}::date - occurrence_date) * interval '24 hours'`,
    })
    .execute();
  await dueTasks
    .set({expiresAt: getIndiaInstant(addDays(resumesOn, 1))})
    .execute();
}

/** Replaces the child's pause. */
export async function savePause(
  scope: LockedScope,
  childUserId: string,
  pause: TaskPause,
): Promise<TaskPause> {
  const child = getChild(scope, childUserId);
  requireValid('endsOn', getPauseRefusal(pause, getIndiaDate(scope.now)));
  if (
    !hasFields(
      pickChangedFields((await findPause(scope, childUserId)) ?? {}, pause),
    )
  ) {
    return pause;
  }

  await scope.database
    .insertInto('taskPauses')
    .values({...pause, childUserId})
    .onConflict(conflict => conflict.column('childUserId').doUpdateSet(pause))
    .execute();
  await clearPausedDays(scope, child, pause);
  await rescheduleDailyTasks(scope, child);
  await correctMissNotifications(scope, childUserId, pause.startsOn);
  await createNotifications(scope, [
    {recipients: [child], child, kind: 'tasks_paused', values: pause},
  ]);
  return pause;
}

export async function endPause(
  scope: LockedScope,
  childUserId: string,
): Promise<EmptyResponse> {
  const child = getChild(scope, childUserId);
  if (await findPause(scope, childUserId)) {
    await scope.database
      .deleteFrom('taskPauses')
      .where('childUserId', '=', childUserId)
      .execute();
    await rescheduleDailyTasks(scope, child);
    await createNotifications(scope, [
      {recipients: [child], child, kind: 'tasks_resumed', values: {}},
    ]);
  }
  return {};
}
