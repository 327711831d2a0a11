import {
  getResubmissionDeadline,
  getTaskDeadline,
  hasTaskStarted,
  type Task,
} from '@potli/common';
import type {Updateable} from 'kysely';
import type {LockedScope} from '../../core/family/scope';
import {
  recordOutcome,
  requireUnhandled,
} from '../../core/notifications/outcomes';
import {createNotifications} from '../../core/notifications/service';
import type {Tables} from '../../database/tables';
import {RefusalError, requireStatus} from '../../http/ApiError';
import {updateOccurrence} from './occurrences';
import {
  findDefinition,
  getTask,
  getTaskRow,
  type DefinitionRow,
  type TaskRow,
} from './queries';

export async function submitTask(
  scope: LockedScope,
  taskId: string,
): Promise<Task> {
  const {database, member: child, parents, now} = scope;
  const task = await getTaskRow(scope, taskId);
  // The deadline holds even if the expiry job has not run yet.
  const isOverdue = task.expiresAt !== null && task.expiresAt <= now;
  requireStatus(isOverdue ? 'expired' : task.status, ['open', 'rejected']);
  if (!hasTaskStarted(task, now)) {
    throw new RefusalError('task_not_started');
  }

  await database
    .deleteFrom('notifications')
    .where('subjectId', '=', taskId)
    .where('outcome', '=', 'undone')
    .execute();
  await createNotifications(scope, [
    {
      recipients: parents,
      child,
      subjectId: taskId,
      kind: 'task_submitted',
      values: {title: task.title, amountPaise: task.rewardPaise},
    },
  ]);
  await updateOccurrence(scope, task, {
    status: 'submitted',
    submittedAt: now,
    expiresAt: null,
  });
  return getTask(database, taskId);
}

/** Returns what `task` would be, had it not been submitted. */
function buildUnsubmittedState(
  task: TaskRow,
  definition: DefinitionRow | undefined,
): Updateable<Tables['tasks']> {
  if (!definition) {
    return {status: 'expired', submittedAt: null};
  }
  const {title, icon, rewardPaise} = definition;
  if (task.rejectedAt === null) {
    return {
      title,
      icon,
      rewardPaise,
      status: 'open',
      submittedAt: null,
      expiresAt: getTaskDeadline(task.occurrenceDate, task.dueTime),
    };
  }
  return {
    title,
    icon,
    rewardPaise: Math.max(rewardPaise, task.rejectedRewardPaise ?? 0),
    status: 'rejected',
    expiresAt: getResubmissionDeadline(task, task.rejectedAt),
  };
}

/** Undoes a submission that no parent has acted on. Past its deadline, the task then expires. */
export async function unsubmitTask(
  scope: LockedScope,
  taskId: string,
): Promise<Task> {
  const task = await getTaskRow(scope, taskId);
  await requireUnhandled(scope, task, ['submitted']);
  await updateOccurrence(
    scope,
    task,
    buildUnsubmittedState(task, await findDefinition(scope, task.definitionId)),
  );
  await recordOutcome(scope, taskId, 'undone');
  return getTask(scope.database, taskId);
}
