import type {Task, TaskPause} from '../schemas/tasks';
import {
  addDays,
  addMilliseconds,
  countDaysBetween,
  DAYS_PER_WEEK,
  getIndiaDate,
  getIndiaInstant,
  getWeekday,
  MINUTE_MS,
} from '../values/dates';

export const DEFAULT_DUE_TIME = '23:59';

/** Returns when an open task expires. The minute of `dueTime` is included. */
export function getTaskDeadline(occurrenceDate: string, dueTime: string): Date {
  return addMilliseconds(getIndiaInstant(occurrenceDate, dueTime), MINUTE_MS);
}

/** Returns today, or tomorrow if `dueTime` has passed. */
export function getEarliestDueDate(dueTime: string, now: Date): string {
  const today = getIndiaDate(now);
  return getTaskDeadline(today, dueTime) > now ? today : addDays(today, 1);
}

/** Returns the end of the day after `rejectedAt`, or the task's own deadline if that is later. */
export function getResubmissionDeadline(
  task: {occurrenceDate: string; dueTime: string},
  rejectedAt: Date,
): Date {
  const endOfNextDay = getIndiaInstant(addDays(getIndiaDate(rejectedAt), 2));
  const deadline = getTaskDeadline(task.occurrenceDate, task.dueTime);
  return deadline > endOfNextDay ? deadline : endOfNextDay;
}

/** An occurrence of a daily task cannot be submitted before its date. A one-time task can. */
export function hasTaskStarted(
  {repeat, occurrenceDate}: Pick<Task, 'repeat' | 'occurrenceDate'>,
  now: Date,
): boolean {
  return repeat === 'once' || occurrenceDate <= getIndiaDate(now);
}

export interface TaskSchedule {
  weekdays: number[];
  pause: TaskPause | null;
}

export function isDatePaused(pause: TaskPause | null, date: string): boolean {
  return pause !== null && pause.startsOn <= date && date <= pause.endsOn;
}

/** Returns the first date from `firstDate` on that has an occurrence. `weekdays` must not be empty. */
export function getNextOccurrenceDate(
  {weekdays, pause}: TaskSchedule,
  firstDate: string,
): string {
  let date = firstDate;
  while (!weekdays.includes(getWeekday(date)) || isDatePaused(pause, date)) {
    date = addDays(date, 1);
  }
  return date;
}

export function hasOccurrenceOn(schedule: TaskSchedule, date: string): boolean {
  return getNextOccurrenceDate(schedule, date) === date;
}

/** True if a parent can still pay for `task` although it is not submitted. */
export function canApproveUnsubmitted(
  task: Pick<Task, 'status' | 'repeat' | 'occurrenceDate'>,
  now: Date,
): boolean {
  return (
    ['open', 'rejected', 'expired'].includes(task.status) &&
    hasTaskStarted(task, now) &&
    countDaysBetween(task.occurrenceDate, getIndiaDate(now)) <= DAYS_PER_WEEK
  );
}
