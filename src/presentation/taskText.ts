import {
  addMilliseconds,
  ALL_WEEKDAYS,
  countDaysBetween,
  getIndiaDate,
  getIndiaTime,
  hasTaskStarted,
  isDatePaused,
  MINUTE_MS,
  type Task,
  type TaskPause,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import {getServerDate} from '../services/api/serverTime';
import {formatDay, formatWeekday, joinDetails} from './formatters';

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
    return countDaysBetween(getIndiaDate(now), task.occurrenceDate) === 1
      ? i18n.t('tasks.startsTomorrow')
      : i18n.t('tasks.startsOn', task);
  }
  return task.expiresAt
    ? describeDeadline(task.expiresAt, now)
    : joinDetails(
        i18n.t(`taskStatuses.${task.status}`),
        formatDay(task.occurrenceDate),
      );
}

export const WEEKDAY_SETS = {
  everyDay: ALL_WEEKDAYS,
  schoolDays: [1, 2, 3, 4, 5],
  weekends: [6, 7],
};
export const WEEKDAY_SET_NAMES = [
  'everyDay',
  'schoolDays',
  'weekends',
] as const;

export function findWeekdaySetName(
  weekdays: number[],
): keyof typeof WEEKDAY_SETS | undefined {
  return WEEKDAY_SET_NAMES.find(
    name => WEEKDAY_SETS[name].join() === [...weekdays].sort().join(),
  );
}

export function describeWeekdays(weekdays: number[]): string {
  const setName = findWeekdaySetName(weekdays);
  return setName
    ? i18n.t(`taskRepeats.${setName}`)
    : weekdays.map(weekday => formatWeekday(weekday, 'ddd')).join(', ');
}

export function describePause(pause: TaskPause): string {
  return isDatePaused(pause, getServerDate())
    ? i18n.t('pause.current', pause)
    : i18n.t('pause.coming', pause);
}
