import {
  canApproveUnsubmitted,
  getResubmissionDeadline,
  hasTaskStarted,
  sumBy,
  type Task,
} from '@potli/common';
import {getChild, type LockedScope} from '../../core/family/scope';
import {buildMovement, requireBalance} from '../../core/ledger/movements';
import {createLedgerTransactions} from '../../core/ledger/posting';
import {
  recordOutcome,
  requireUnhandled,
} from '../../core/notifications/outcomes';
import {createNotifications} from '../../core/notifications/service';
import {ApiError, RefusalError} from '../../http/ApiError';
import {correctMissNotifications} from './missNotifications';
import {updateOccurrence} from './occurrences';
import {findDefinition, getTask, getTaskRow, type TaskRow} from './queries';
import {endPaidOneTimeTasks} from './rescheduling';

/** Pays every one of `tasks`, or refuses them all. Returns the total. */
async function payTasks(scope: LockedScope, tasks: TaskRow[]): Promise<number> {
  const totalPaise = sumBy(tasks, task => task.rewardPaise);
  requireBalance(scope.wallet, totalPaise);

  const rewards = tasks.map(({childUserId, title, rewardPaise}) => ({
    child: getChild(scope, childUserId),
    title,
    amountPaise: rewardPaise,
  }));
  await createLedgerTransactions(
    scope,
    rewards.map(({child, title, amountPaise}) =>
      buildMovement(scope.wallet, child.account, {
        kind: 'reward',
        child,
        amountPaise,
        note: title,
      }),
    ),
  );
  await createNotifications(
    scope,
    rewards.map(({child, ...values}) => ({
      recipients: [child],
      child,
      kind: 'task_approved',
      values,
    })),
  );
  for (const task of tasks) {
    await updateOccurrence(scope, task, {
      status: 'approved',
      approvedAt: scope.now,
      submittedAt: task.submittedAt ?? scope.now,
      expiresAt: null,
    });
    await recordOutcome(scope, task.id, 'approved');
  }
  await endPaidOneTimeTasks(
    scope,
    tasks.map(task => task.definitionId),
  );
  return totalPaise;
}

/** Also pays for recent work that is open, missed or rejected. */
export async function approveTask(
  scope: LockedScope,
  taskId: string,
): Promise<Task> {
  const task = await getTaskRow(scope, taskId);
  await requireUnhandled(scope, task, [
    'submitted',
    'open',
    'rejected',
    'expired',
  ]);
  if (!hasTaskStarted(task, scope.now)) {
    throw new RefusalError('task_not_started');
  }
  if (task.status !== 'submitted' && !canApproveUnsubmitted(task, scope.now)) {
    throw new ApiError('status_conflict', 'occurrenceDate is over 7 days ago', {
      values: {status: 'expired'},
    });
  }

  await payTasks(scope, [task]);
  if (task.status === 'expired') {
    await correctMissNotifications(scope, task.childUserId);
  }
  return getTask(scope.database, taskId);
}

export async function approveSubmittedTasks(
  scope: LockedScope,
  taskIds: string[],
): Promise<{totalPaise: number}> {
  const tasks: TaskRow[] = [];
  for (const taskId of new Set(taskIds)) {
    const task = await getTaskRow(scope, taskId);
    await requireUnhandled(scope, task, ['submitted']);
    tasks.push(task);
  }
  return {totalPaise: await payTasks(scope, tasks)};
}

export async function rejectTask(
  scope: LockedScope,
  taskId: string,
  reason: string,
): Promise<Task> {
  const task = await getTaskRow(scope, taskId);
  await requireUnhandled(scope, task, ['submitted']);
  const child = getChild(scope, task.childUserId);
  const definition = await findDefinition(scope, task.definitionId);

  await recordOutcome(scope, taskId, 'sent_back');
  await createNotifications(scope, [
    {
      recipients: [child],
      child,
      kind: 'task_rejected',
      values: {title: task.title, reason},
    },
  ]);
  await updateOccurrence(scope, task, {
    status: 'rejected',
    rejectReason: reason,
    rejectedAt: scope.now,
    rejectedRewardPaise: task.rewardPaise,
    rewardPaise: Math.max(task.rewardPaise, definition?.rewardPaise ?? 0),
    expiresAt: getResubmissionDeadline(task, scope.now),
  });
  return getTask(scope.database, taskId);
}
