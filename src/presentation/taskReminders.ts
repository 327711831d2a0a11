import {
  addMilliseconds,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaInstant,
  getTaskDeadline,
  hasOccurrenceOn,
  HOUR_MS,
  listDates,
  type Task,
  type TaskSummary,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import type {Reminder} from '../services/deviceServices';

export const REMINDER_ID_PREFIX = 'task:';

// A reminder that would fire after this time of day fires at it instead.
const LATEST_REMINDER_TIME = '20:00';
// notifee's limit on Android. That of iOS is 64.
const MAX_REMINDER_COUNT = 50;

type Occurrence = Pick<
  Task,
  'definitionId' | 'occurrenceDate' | 'title' | 'rewardPaise' | 'expiresAt'
>;

/** It is the same before and after the server creates the occurrence. */
export function getReminderId({
  definitionId,
  occurrenceDate,
}: Occurrence): string {
  return `${REMINDER_ID_PREFIX}${definitionId}:${occurrenceDate}`;
}

function listFutureOccurrences(
  {repeatingTasks, pause}: TaskSummary,
  today: string,
): Occurrence[] {
  return repeatingTasks.flatMap(task =>
    listDates(today, DAYS_PER_WEEK + 1)
      .filter(
        date =>
          date > task.scheduledThroughOn &&
          hasOccurrenceOn({...task, pause}, date),
      )
      .map(date => ({
        ...task,
        definitionId: task.id,
        occurrenceDate: date,
        expiresAt: getTaskDeadline(date, task.dueTime),
      })),
  );
}

function getReminderTimeMs(expiresAt: Date): number {
  const hourBefore = addMilliseconds(expiresAt, -HOUR_MS);
  return Math.min(
    hourBefore.getTime(),
    getIndiaInstant(getIndiaDate(hourBefore), LATEST_REMINDER_TIME).getTime(),
  );
}

/** Builds a reminder for an hour before each deadline of the open tasks and of the coming week, the nearest first. */
export function buildTaskReminders(
  summary: TaskSummary,
  now: Date,
): Reminder[] {
  return [
    ...summary.actionableTasks,
    ...listFutureOccurrences(summary, getIndiaDate(now)),
  ]
    .map(task => ({
      id: getReminderId(task),
      title: task.title,
      body: i18n.t('tasks.reminder', {rewardPaise: task.rewardPaise}),
      delayMs: task.expiresAt
        ? getReminderTimeMs(task.expiresAt) - now.getTime()
        : 0,
    }))
    .filter(reminder => reminder.delayMs > 0)
    .sort((first, second) => first.delayMs - second.delayMs)
    .slice(0, MAX_REMINDER_COUNT);
}
