import {
  getIndiaDate,
  getIndiaInstant,
  getWeekStart,
  MAX_PAGE_SIZE,
  sumBy,
  type Page,
  type Task,
  type TaskDefinition,
  type TaskGroup,
  type TaskQuery,
  type TaskStatus,
  type TaskSummary,
} from '@potli/common';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {QueryContext} from '../../core/family/locking';
import type {Member} from '../../core/family/members';
import {listChildIds, type FamilyScope} from '../../core/family/scope';
import type {Database} from '../../database/createDatabase';
import {countRows, isAnyOf, sumColumn} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {requireFound} from '../../http/ApiError';
import {fetchPage} from '../../http/pagination';

const GROUP_STATUSES: Record<TaskGroup, TaskStatus[]> = {
  actionable: ['open', 'rejected'],
  submitted: ['submitted'],
  closed: ['approved', 'expired'],
};

// The days since the last rejected, expired or missing occurrence. An open
// occurrence does not count yet. A partial index finds the last failure.
const STREAK_DAY_COUNT = sql<number>`
  case when tasks.repeat = 'once' then 0 else
    tasks.occurrence_date - (tasks.status = 'open')::integer - greatest(
      tasks.series_start_on - 1,
      (
        select max(failed.occurrence_date) from tasks as failed
        where failed.definition_id = tasks.definition_id
          and failed.occurrence_date <= tasks.occurrence_date
          and failed.status in ('rejected', 'expired')
      )
    )
  end`;

function selectTasks(
  database: Database,
): SelectQueryBuilder<Tables, 'tasks', Task> {
  return database
    .selectFrom('tasks')
    .select([
      'id',
      'definitionId',
      'childUserId',
      'title',
      'rewardPaise',
      'repeat',
      'dueTime',
      'occurrenceDate',
      'status',
      'rejectReason',
      'expiresAt',
      STREAK_DAY_COUNT.as('streakDayCount'),
    ]);
}

export async function getTask(
  scope: FamilyScope,
  taskId: string,
): Promise<Task> {
  const task = await selectTasks(scope.database)
    .where('id', '=', taskId)
    .where(isAnyOf('childUserId', listChildIds(scope)))
    .executeTakeFirst();
  return requireFound(task, 'task');
}

export function listTasks(
  database: Database,
  child: Member,
  query: TaskQuery,
): Promise<Page<Task>> {
  const childTasks = selectTasks(database).where('childUserId', '=', child.id);
  return fetchPage(
    query.group
      ? childTasks.where('status', 'in', GROUP_STATUSES[query.group])
      : childTasks,
    'tasks',
    query,
  );
}

export function listDefinitions(
  database: Database,
  child: Member,
): Promise<TaskDefinition[]> {
  return database
    .selectFrom('taskDefinitions')
    .innerJoin('tasks', join =>
      join
        .onRef('definitionId', '=', 'taskDefinitions.id')
        .onRef('occurrenceDate', '=', 'lastOccurrenceOn'),
    )
    .selectAll('taskDefinitions')
    .select(['occurrenceDate', 'status'])
    .where('taskDefinitions.childUserId', '=', child.id)
    .orderBy('taskDefinitions.sequence', 'desc')
    .execute();
}

export async function getTaskSummary(
  {database, now}: QueryContext,
  child: Member,
): Promise<TaskSummary> {
  const childTasks = database
    .selectFrom('tasks')
    .where('childUserId', '=', child.id);
  const today = getIndiaDate(now);
  const weekStartedAt = getIndiaInstant(getWeekStart(today));

  const tasks = await selectTasks(database)
    .where('childUserId', '=', child.id)
    .where(eb =>
      eb.or([
        eb('status', 'in', ['open', 'rejected', 'submitted']),
        eb('occurrenceDate', '=', today),
        eb('approvedAt', '>=', getIndiaInstant(today)),
      ]),
    )
    .orderBy('expiresAt')
    .orderBy('sequence')
    .limit(MAX_PAGE_SIZE)
    .execute();
  const totals = await database
    .selectNoFrom([
      childTasks
        .select(countRows().as('rowCount'))
        .where('status', '=', 'submitted')
        .$asScalar()
        .as('submittedCount'),
      childTasks
        .select(sumColumn('rewardPaise').as('totalPaise'))
        .where('approvedAt', '>=', weekStartedAt)
        .$asScalar()
        .as('weekEarnedPaise'),
    ])
    .executeTakeFirstOrThrow();
  const actionableTasks = tasks.filter(task => task.expiresAt !== null);
  return {
    ...totals,
    actionableTasks,
    recentTasks: tasks.filter(task => task.expiresAt === null),
    unearnedPaise: sumBy(actionableTasks, task => task.rewardPaise),
  };
}
