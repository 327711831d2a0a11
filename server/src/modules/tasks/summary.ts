import {
  addDays,
  awaitFields,
  getIndiaDate,
  getIndiaInstant,
  getWeekStart,
  MAX_PAGE_SIZE,
  sumBy,
  type Task,
  type TaskSummary,
} from '@potli/common';
import {sql} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {requireFound} from '../../http/ApiError';
import {findPause, TASK_VIEW} from './queries';

export async function getTaskSummary(
  queryContext: QueryContext,
  child: Member,
): Promise<TaskSummary> {
  const {database, now} = queryContext;
  const today = getIndiaDate(now);
  const {tasks, totals, definitions, pause} = await awaitFields({
    tasks: sql<Task>`
      select id, definition_id, child_user_id, title, icon, reward_paise, repeat, due_time,
        occurrence_date, status, expires_at, streak_day_count, reject_reason
      from ${TASK_VIEW}
      where child_user_id = ${child.id} and (
        status in ('open', 'rejected', 'submitted')
        or occurrence_date = ${today}
        or approved_at between ${getIndiaInstant(today)} and ${getIndiaInstant(addDays(today, 1))}
      )
      order by expires_at, occurrence_date desc, sequence
      limit ${sql.lit(MAX_PAGE_SIZE)}
    `.execute(database),
    totals: sql<Pick<TaskSummary, 'submittedCount' | 'weekEarnedPaise'>>`
      select coalesce(sum(reward_paise), 0)::bigint as week_earned_paise,
        (select count(1) from tasks where child_user_id = ${child.id} and status = 'submitted') as submitted_count
      from tasks
      where child_user_id = ${child.id} and approved_at >= ${getIndiaInstant(getWeekStart(today))}
    `.execute(database),
    definitions: sql<TaskSummary['repeatingTasks'][number]>`
      select id, title, reward_paise, due_time, weekdays, scheduled_through_on
      from task_definitions
      where child_user_id = ${child.id} and repeat = 'daily'
    `.execute(database),
    pause: findPause(queryContext, child.id),
  });
  const actionableTasks = tasks.rows.filter(task => task.expiresAt !== null);
  return {
    ...requireFound(totals.rows[0], 'task totals'),
    repeatingTasks: definitions.rows,
    pause,
    actionableTasks,
    recentTasks: tasks.rows.filter(task => task.expiresAt === null),
    unearnedPaise: sumBy(actionableTasks, task => task.rewardPaise),
  };
}
