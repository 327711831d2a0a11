import {
  addMilliseconds,
  getIndiaDate,
  getIndiaInstant,
  HOUR_MS,
  type Task,
} from '@potli/common';
import {i18n} from '../i18n/i18n';
import type {Reminder} from '../services/deviceServices';

export const REMINDER_ID_PREFIX = 'task:';

// A reminder that would fire after this time of day fires at it instead.
const LATEST_REMINDER_TIME = '20:00';

/** Builds a reminder for an hour before each task's deadline, if that is still to come. */
export function buildTaskReminders(tasks: Task[], now: Date): Reminder[] {
  return tasks.flatMap(({id, title, rewardPaise, expiresAt}) => {
    if (expiresAt === null) {
      return [];
    }
    const hourBefore = addMilliseconds(expiresAt, -HOUR_MS);
    const latestReminderAt = getIndiaInstant(
      getIndiaDate(hourBefore),
      LATEST_REMINDER_TIME,
    );
    const delayMs =
      Math.min(hourBefore.getTime(), latestReminderAt.getTime()) -
      now.getTime();
    const body = i18n.t('tasks.reminder', {rewardPaise});
    return delayMs > 0
      ? {id: REMINDER_ID_PREFIX + id, title, body, delayMs}
      : [];
  });
}
