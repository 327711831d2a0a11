import {
  getIndiaDate,
  hasFields,
  pickChangedFields,
  type TaskChange,
} from '@potli/common';
import {sql} from 'kysely';
import {getChild, type LockedScope} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import {RefusalError, requireFound} from '../../http/ApiError';
import {correctMissNotifications} from './missNotifications';
import {findDefinition, listDefinitions, type DefinitionRow} from './queries';
import {rescheduleDailyTask, rescheduleOneTimeTask} from './rescheduling';

/**
 * Rejected work pays the larger of its submitted and current rewards, unless
 * `isLowerRewardConfirmed`. Returns the reward of work that awaits resubmission, if there is any.
 */
async function repriceRejectedWork(
  {database}: LockedScope,
  {id, title, icon, rewardPaise}: DefinitionRow,
  isLowerRewardConfirmed: boolean,
): Promise<number | undefined> {
  const rejectedWork = database
    .updateTable('tasks')
    .where('definitionId', '=', id)
    .where('rejectedAt', 'is not', null);
  await rejectedWork
    .set({rewardPaise: sql`greatest(reward_paise, ${rewardPaise})`})
    .where('status', '=', 'submitted')
    .execute();
  const task = await rejectedWork
    .set({title, icon})
    .set(
      isLowerRewardConfirmed
        ? {rewardPaise, rejectedRewardPaise: rewardPaise}
        : {rewardPaise: sql`greatest(rejected_reward_paise, ${rewardPaise})`},
    )
    .where('status', '=', 'rejected')
    .returning('rewardPaise')
    .executeTakeFirst();
  return task?.rewardPaise;
}

/** Changes a task's open and future occurrences. The definition keeps its id. */
export async function updateDefinition(
  scope: LockedScope,
  id: string,
  {occurrenceDate, isLowerRewardConfirmed = false, ...change}: TaskChange,
): Promise<{id: string}> {
  const previous = requireFound(
    await findDefinition(scope, id),
    'task definition',
  );
  const child = getChild(scope, previous.childUserId);
  const definition = {...previous, ...change};
  const latestTask = (await listDefinitions(scope, child)).find(
    item => item.id === id,
  );
  const hasNewDate =
    definition.repeat === 'once' &&
    occurrenceDate !== undefined &&
    occurrenceDate !== latestTask?.occurrenceDate;
  if (
    !hasFields(pickChangedFields(previous, change)) &&
    !hasNewDate &&
    !isLowerRewardConfirmed
  ) {
    return {id};
  }
  if (
    previous.repeat === 'once' &&
    definition.repeat === 'once' &&
    latestTask?.status === 'submitted'
  ) {
    throw new RefusalError('invalid_value', {reason: 'task_awaits_approval'});
  }

  await scope.database
    .updateTable('taskDefinitions')
    .set({...change, scheduledThroughOn: getIndiaDate(scope.now)})
    .where('id', '=', id)
    .execute();
  if (definition.repeat === 'daily') {
    await rescheduleDailyTask(scope, definition, previous.repeat === 'once');
  } else {
    await rescheduleOneTimeTask(scope, definition, occurrenceDate);
  }
  await correctMissNotifications(scope, child.id);

  const {title, rewardPaise} = definition;
  const rejectedWorkPaise = await repriceRejectedWork(
    scope,
    definition,
    isLowerRewardConfirmed,
  );
  const values =
    definition.repeat === 'once'
      ? {title, amountPaise: rejectedWorkPaise ?? rewardPaise}
      : {
          title,
          amountPaise: rewardPaise,
          ...(rejectedWorkPaise !== rewardPaise && {rejectedWorkPaise}),
        };
  await createNotifications(scope, [
    {recipients: [child], child, kind: 'task_updated', values},
  ]);
  return {id};
}
