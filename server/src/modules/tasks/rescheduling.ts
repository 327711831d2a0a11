import {
  addDays,
  getEarliestDueDate,
  getIndiaDate,
  getNextOccurrenceDate,
  getResubmissionDeadline,
  hasOccurrenceOn,
} from '@potli/common';
import type {LockedTransaction} from '../../core/family/locking';
import {isAnyOf} from '../../database/expressions';
import {requireValid} from '../../http/ApiError';
import {
  buildOccurrence,
  deleteOccurrences,
  openOccurrence,
  requireFutureDeadline,
  updateOccurrence,
} from './occurrences';
import {findPause, type DefinitionRow, type TaskRow} from './queries';

// Brings a definition's occurrences in line with it. An occurrence is unique for
// its definition and date, so no date is paid twice.

/** Lists the occurrences that an edit can affect, the latest first. */
function listCurrentOccurrences(
  {database, now}: LockedTransaction,
  definitionId: string,
): Promise<TaskRow[]> {
  return database
    .selectFrom('tasks')
    .selectAll()
    .where('definitionId', '=', definitionId)
    .where(eb =>
      eb.or([
        eb('occurrenceDate', '>=', getIndiaDate(now)),
        eb('status', '=', 'rejected'),
        eb('repeat', '=', 'once'),
      ]),
    )
    .orderBy('occurrenceDate', 'desc')
    .execute();
}

function isCompleted({status}: TaskRow): boolean {
  return status === 'submitted' || status === 'approved';
}

/** Lists the dates whose work has been submitted. A one-time task also takes the day of its submission. */
function listSubmittedDates(tasks: TaskRow[]): string[] {
  return tasks.flatMap(({repeat, occurrenceDate, submittedAt}) => {
    if (submittedAt === null) {
      return [];
    }
    return repeat === 'once'
      ? [occurrenceDate, getIndiaDate(submittedAt)]
      : [occurrenceDate];
  });
}

/** `shouldOpenNext` creates the next occurrence now, even if it is not today's. */
export async function rescheduleDailyTask(
  transaction: LockedTransaction,
  definition: DefinitionRow,
  shouldOpenNext = false,
): Promise<void> {
  const {now} = transaction;
  const {title, icon, rewardPaise, repeat, weekdays, dueTime} = definition;
  const today = getIndiaDate(now);
  const schedule = {
    weekdays,
    pause: await findPause(transaction, definition.childUserId),
  };
  const tasks = await listCurrentOccurrences(transaction, definition.id);
  const openTasks = tasks.filter(task => task.status === 'open');

  // If the new time has passed, today's occurrence keeps its deadline.
  const todayTask = openTasks.find(task => task.occurrenceDate === today);
  if (
    todayTask &&
    hasOccurrenceOn(schedule, today) &&
    getEarliestDueDate(dueTime, now) > today
  ) {
    return updateOccurrence(transaction, todayTask, {
      title,
      icon,
      rewardPaise,
      repeat,
    });
  }

  const submittedDates = listSubmittedDates(tasks);
  let nextDate = getNextOccurrenceDate(
    schedule,
    getEarliestDueDate(dueTime, now),
  );
  while (submittedDates.includes(nextDate)) {
    nextDate = getNextOccurrenceDate(schedule, addDays(nextDate, 1));
  }
  await deleteOccurrences(
    transaction,
    openTasks.filter(task => task.occurrenceDate !== nextDate),
  );
  const hasRejectedTask = tasks.some(task => task.status === 'rejected');
  if (
    nextDate === today ||
    openTasks.length > 0 ||
    (shouldOpenNext && !hasRejectedTask)
  ) {
    await openOccurrence(transaction, definition, nextDate);
  }
}

/** Leaves the task one occurrence to do. Work that was already submitted as a one-time task is that occurrence. */
export async function rescheduleOneTimeTask(
  transaction: LockedTransaction,
  definition: DefinitionRow,
  requestedDate: string | undefined,
): Promise<void> {
  const {now} = transaction;
  const {dueTime} = definition;
  const tasks = await listCurrentOccurrences(transaction, definition.id);
  const completedTask = tasks.find(
    task => task.repeat === 'once' && isCompleted(task),
  );
  if (completedTask) {
    await deleteOccurrences(
      transaction,
      tasks.filter(task => task.status === 'open'),
    );
    return endPaidOneTimeTasks(transaction, [definition.id]);
  }

  const keptTask =
    tasks.find(task => task.status === 'rejected') ??
    tasks.find(task => !isCompleted(task));
  const completedDates = tasks
    .filter(isCompleted)
    .map(task => task.occurrenceDate);
  const earliestDate = getEarliestDueDate(dueTime, now);
  const defaultDate = completedDates.includes(earliestDate)
    ? addDays(earliestDate, 1)
    : earliestDate;
  const occurrenceDate =
    requestedDate ??
    (keptTask?.expiresAt ? keptTask.occurrenceDate : defaultDate);
  requireValid(
    'occurrenceDate',
    completedDates.includes(occurrenceDate)
      ? {reason: 'task_submitted_today'}
      : null,
  );
  if (
    !keptTask?.expiresAt ||
    occurrenceDate !== keptTask.occurrenceDate ||
    dueTime !== keptTask.dueTime
  ) {
    requireFutureDeadline(occurrenceDate, dueTime, now);
  }

  await deleteOccurrences(
    transaction,
    tasks.filter(task => task !== keptTask && !isCompleted(task)),
  );
  const occurrence = buildOccurrence(definition, occurrenceDate);
  if (keptTask?.status === 'rejected' && keptTask.rejectedAt) {
    const expiresAt = getResubmissionDeadline(
      {occurrenceDate, dueTime},
      keptTask.rejectedAt,
    );
    await updateOccurrence(transaction, keptTask, {
      repeat: 'once',
      occurrenceDate,
      dueTime,
      expiresAt,
    });
  } else if (keptTask) {
    await updateOccurrence(transaction, keptTask, occurrence);
  } else {
    await openOccurrence(transaction, definition, occurrenceDate);
  }
}

/** Deletes those of `definitionIds` that are one-time tasks and have been paid. */
export async function endPaidOneTimeTasks(
  {database}: LockedTransaction,
  definitionIds: string[],
): Promise<void> {
  const paidTasks = database
    .selectFrom('tasks')
    .select('definitionId')
    .where(isAnyOf('definitionId', definitionIds))
    .where('repeat', '=', 'once')
    .where('status', '=', 'approved');
  await database
    .deleteFrom('taskDefinitions')
    .where('repeat', '=', 'once')
    .where('id', 'in', paidTasks)
    .execute();
}
