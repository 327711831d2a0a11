import {
  addMilliseconds,
  getIndiaDate,
  getIndiaTime,
  hasTaskStarted,
  MINUTE_MS,
  type Task,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {formatDay, joinDetails} from './formatters';

function describeDeadline(expiresAt: Date, now: Date): string {
  const dueAt = addMilliseconds(expiresAt, -MINUTE_MS);
  if (getIndiaDate(dueAt) !== getIndiaDate(now)) {
    return i18n.t('tasks.dueOn', {
      date: getIndiaDate(dueAt),
      time: getIndiaTime(dueAt),
    });
  }
  const minuteCount = Math.max(
    Math.ceil((expiresAt.getTime() - now.getTime()) / MINUTE_MS),
    0,
  );
  return minuteCount < 60
    ? i18n.t('tasks.minutesLeft', {count: minuteCount})
    : i18n.t('tasks.hoursLeft', {count: Math.floor(minuteCount / 60)});
}

/** Returns the time left for a task that can be submitted, or else its status and day. */
export function describeTaskState(task: Task, now: Date): string {
  if (!hasTaskStarted(task, now)) {
    return i18n.t('tasks.startsTomorrow');
  }
  return task.expiresAt
    ? describeDeadline(task.expiresAt, now)
    : joinDetails(
        i18n.t(`taskStatuses.${task.status}`),
        formatDay(task.occurrenceDate),
      );
}
