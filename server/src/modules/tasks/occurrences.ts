import {
  getResubmissionDeadline,
  hasTaskStarted,
  type Task,
} from '@potli/common';
import type {Updateable} from 'kysely';
import type {LockedTransaction} from '../../core/family/locking';
import {getChild, type LockedScope} from '../../core/family/scope';
import {payChild} from '../../core/ledger/movements';
import {
  recordOutcome,
  requireUnhandled,
} from '../../core/notifications/outcomes';
import {createNotifications} from '../../core/notifications/service';
import {isAnyOf} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {RefusalError, requireStatus} from '../../http/ApiError';
import {getTask} from './queries';

async function updateTask(
  scope: LockedScope,
  taskId: string,
  changes: Updateable<Tables['tasks']>,
): Promise<Task> {
  await scope.database
    .updateTable('tasks')
    .set(changes)
    .where('id', '=', taskId)
    .execute();
  return getTask(scope, taskId);
}

/** A one-time task stops being active when its occurrence is approved or expires. */
export async function endOneTimeDefinitions(
  {database}: LockedTransaction,
  closedTasks: Pick<Task, 'definitionId' | 'repeat'>[],
): Promise<void> {
  const definitionIds = closedTasks
    .filter(task => task.repeat === 'once')
    .map(task => task.definitionId);
  await database
    .deleteFrom('taskDefinitions')
    .where(isAnyOf('id', definitionIds))
    .execute();
}

export async function submitTask(
  scope: LockedScope,
  taskId: string,
): Promise<Task> {
  const {member: child, parents, now} = scope;
  const task = await getTask(scope, taskId);
  // The deadline holds even if the expiry job has not run yet.
  const isOverdue = task.expiresAt !== null && task.expiresAt <= now;
  requireStatus(isOverdue ? 'expired' : task.status, ['open', 'rejected']);
  if (!hasTaskStarted(task, now)) {
    throw new RefusalError('task_not_started');
  }
  await createNotifications(scope, [
    {
      recipients: parents,
      child,
      subjectId: taskId,
      kind: 'task_submitted',
      values: {title: task.title, amountPaise: task.rewardPaise},
    },
  ]);
  return updateTask(scope, taskId, {
    status: 'submitted',
    submittedAt: now,
    expiresAt: null,
    rejectReason: null,
  });
}

export async function approveTask(
  scope: LockedScope,
  taskId: string,
): Promise<Task> {
  const task = await getTask(scope, taskId);
  await requireUnhandled(scope, task, ['submitted']);
  const {title, rewardPaise: amountPaise} = task;
  const child = getChild(scope, task.childUserId);
  await payChild(scope, {kind: 'reward', child, amountPaise, note: title});
  await endOneTimeDefinitions(scope, [task]);
  await recordOutcome(scope, taskId, 'approved');
  await createNotifications(scope, [
    {
      recipients: [child],
      child,
      kind: 'task_approved',
      values: {title, amountPaise},
    },
  ]);
  return updateTask(scope, taskId, {status: 'approved', approvedAt: scope.now});
}

export async function rejectTask(
  scope: LockedScope,
  taskId: string,
  reason: string,
): Promise<Task> {
  const task = await getTask(scope, taskId);
  await requireUnhandled(scope, task, ['submitted']);
  const child = getChild(scope, task.childUserId);
  await recordOutcome(scope, taskId, 'sent_back');
  await createNotifications(scope, [
    {
      recipients: [child],
      child,
      kind: 'task_rejected',
      values: {title: task.title, reason},
    },
  ]);
  return updateTask(scope, taskId, {
    status: 'rejected',
    rejectReason: reason,
    expiresAt: getResubmissionDeadline(task, scope.now),
  });
}
