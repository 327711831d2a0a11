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
import {selectScalars, sumColumn} from '../../database/expressions';
import {selectPause, TASK_VIEW} from './queries';

export async function getTaskSummary(
  {database, now}: QueryContext,
  child: Member,
): Promise<TaskSummary> {
  const today = getIndiaDate(now);
  const {tasks, fields} = await awaitFields({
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
    fields: selectScalars(database, {
      weekEarnedPaise: sql<number>`(
        select ${sumColumn('rewardPaise')} from tasks
        where child_user_id = ${child.id} and approved_at >= ${getIndiaInstant(getWeekStart(today))}
      )`,
      submittedCount: sql<number>`(
        select count(1) from tasks where child_user_id = ${child.id} and status = 'submitted'
      )`,
      repeatingTasks: sql<TaskSummary['repeatingTasks']>`array(
        select json_build_object(
          'id', id, 'title', title, 'rewardPaise', reward_paise, 'dueTime', due_time,
          'weekdays', weekdays, 'scheduledThroughOn', scheduled_through_on
        )
        from task_definitions where child_user_id = ${child.id} and repeat = 'daily'
      )`,
      pause: selectPause(child.id, today),
    }),
  });
  const actionableTasks = tasks.rows.filter(task => task.expiresAt !== null);
  return {
    ...fields,
    actionableTasks,
    recentTasks: tasks.rows.filter(task => task.expiresAt === null),
    unearnedPaise: sumBy(actionableTasks, task => task.rewardPaise),
  };
}
