import {
  addDays,
  DAYS_PER_WEEK,
  getIndiaDate,
  getWeekStart,
  groupBy,
  hasOccurrenceOn,
  listDates,
  type Task,
  type TaskWeek,
  type TaskWeekRow,
} from '@potli/common';
import type {QueryContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {findPause, listDefinitions} from './queries';

/** Lists each task that has or will have an occurrence in the week of `date`. */
export async function getTaskWeek(
  queryContext: QueryContext,
  child: Member,
  date = getIndiaDate(queryContext.now),
): Promise<TaskWeek> {
  const weekStart = getWeekStart(date);
  const futureDates = listDates(weekStart, DAYS_PER_WEEK).filter(
    weekDate => weekDate > getIndiaDate(queryContext.now),
  );
  const pause = await findPause(queryContext, child.id);
  const tasks = await queryContext.database
    .selectFrom('tasks')
    .select([
      'id',
      'definitionId',
      'childUserId',
      'title',
      'icon',
      'rewardPaise',
      'repeat',
      'dueTime',
      'occurrenceDate',
      'status',
    ])
    .where('childUserId', '=', child.id)
    .where('occurrenceDate', '>=', weekStart)
    .where('occurrenceDate', '<', addDays(weekStart, DAYS_PER_WEEK))
    .orderBy('sequence')
    .execute();
  const tasksByDefinitionId = groupBy(tasks, task => task.definitionId);

  const rowsById = new Map<string, TaskWeekRow>();
  function setRow(
    definitionId: string,
    {title, icon}: Pick<Task, 'title' | 'icon'>,
    upcomingDates: string[],
  ): void {
    rowsById.set(definitionId, {
      definitionId,
      title,
      icon,
      upcomingDates,
      tasks: tasksByDefinitionId.get(definitionId) ?? [],
    });
  }

  tasks.forEach(task => setRow(task.definitionId, task, []));
  for (const definition of await listDefinitions(queryContext, child)) {
    const upcomingDates = futureDates.filter(futureDate =>
      hasOccurrenceOn({...definition, pause}, futureDate),
    );
    if (definition.repeat === 'daily' && upcomingDates.length > 0) {
      setRow(definition.id, definition, upcomingDates);
    }
  }
  return {weekStart, rows: [...rowsById.values()]};
}
