import type {Task} from '../schemas/tasks';
import {
  addDays,
  addMilliseconds,
  getIndiaDate,
  getIndiaInstant,
  MINUTE_MS,
} from '../values/dates';

export const DEFAULT_DUE_TIME = '23:59';

/** Returns when an open task expires. The minute of `dueTime` is included. */
export function getTaskDeadline(occurrenceDate: string, dueTime: string): Date {
  return addMilliseconds(getIndiaInstant(occurrenceDate, dueTime), MINUTE_MS);
}

/** Returns today, or tomorrow if `dueTime` has passed. */
export function getFirstOccurrenceDate(dueTime: string, now: Date): string {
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
