import {
  getIndiaDate,
  type Page,
  type Task,
  type TaskDefinition,
  type TaskGroup,
  type TaskPause,
  type TaskQuery,
  type TaskStatus,
} from '@potli/common';
import {type RawBuilder, type Selectable, sql} from 'kysely';
import type {QueryContext} from '../../core/context';
import type {Member} from '../../core/family/members';
import {type FamilyScope, listChildIds} from '../../core/family/scope';
import type {Database} from '../../database/createDatabase';
import {isAnyOf, selectScalars} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {requireFound} from '../../http/ApiError';
import {fetchPage} from '../../http/pagination';

export type DefinitionRow = Selectable<Tables['taskDefinitions']>;
export type TaskRow = Selectable<Tables['tasks']>;

const GROUP_STATUSES: Record<TaskGroup, TaskStatus[]> = {
  actionable: ['open', 'rejected'],
  submitted: ['submitted'],
  approved: ['approved'],
  closed: ['approved', 'expired'],
};

// The occurrences since the last rejected or expired one, which a partial index
// finds. An open occurrence does not count yet.
const STREAK_DAY_COUNT = sql<number>`
  case when tasks.repeat = 'once' then 0 else (
    select count(1) - (tasks.status = 'open')::integer from tasks as earlier
    where earlier.definition_id = tasks.definition_id
      and earlier.occurrence_date <= tasks.occurrence_date
      and earlier.occurrence_date > (
        select coalesce(max(failed.occurrence_date), '-infinity') from tasks as failed
        where failed.definition_id = tasks.definition_id
          and failed.occurrence_date <= tasks.occurrence_date
          and failed.status in ('rejected', 'expired')
      )
  ) end`;

/** Every occurrence as a `Task`, with the columns that lists filter and sort by. */
export const TASK_VIEW = sql<Task>`(
  select id, sequence, definition_id, child_user_id, title, icon, reward_paise, repeat, due_time,
    occurrence_date, status, expires_at, approved_at, ${STREAK_DAY_COUNT} as streak_day_count,
    case when status in ('rejected', 'expired') then reject_reason end as reject_reason
  from tasks
)`.as('taskView');

export function getTask(database: Database, taskId: string): Promise<Task> {
  return database
    .selectFrom(TASK_VIEW)
    .selectAll()
    .where('id', '=', taskId)
    .executeTakeFirstOrThrow();
}

/** Returns an occurrence that the caller may see, or throws a 404. */
export async function getTaskRow(
  scope: FamilyScope,
  taskId: string,
): Promise<TaskRow> {
  const task = await scope.database
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', taskId)
    .where(isAnyOf('childUserId', listChildIds(scope)))
    .executeTakeFirst();
  return requireFound(task, 'task');
}

export function findDefinition(
  scope: FamilyScope,
  definitionId: string,
): Promise<DefinitionRow | undefined> {
  return scope.database
    .selectFrom('taskDefinitions')
    .selectAll()
    .where('id', '=', definitionId)
    .where(isAnyOf('childUserId', listChildIds(scope)))
    .executeTakeFirst();
}

export function listTasks(
  database: Database,
  child: Member,
  query: TaskQuery,
): Promise<Page<Task>> {
  const childTasks = database
    .selectFrom(TASK_VIEW)
    .selectAll()
    .where('childUserId', '=', child.id);
  return fetchPage(
    query.group
      ? childTasks.where('status', 'in', GROUP_STATUSES[query.group])
      : childTasks,
    'taskView',
    query,
  );
}

/** Omits a one-time task that was missed before today. */
export async function listDefinitions(
  {database, now}: QueryContext,
  child: Member,
): Promise<TaskDefinition[]> {
  const {rows} = await sql<TaskDefinition>`
    select definition.id, child_user_id, title, icon, reward_paise, repeat, due_time, weekdays,
      coalesce(occurrence_date, scheduled_through_on) as occurrence_date, coalesce(status, 'open') as status,
      (
        select max(rejected_reward_paise) from tasks
        where definition_id = definition.id and status = 'rejected'
      ) as rejected_reward_paise
    from task_definitions as definition
    left join lateral (
      select occurrence_date, status from tasks where definition_id = definition.id
      order by occurrence_date desc limit 1
    ) as latest on true
    where child_user_id = ${child.id}
      and (repeat = 'daily' or status <> 'expired' or occurrence_date = ${getIndiaDate(now)})
    order by sequence desc
  `.execute(database);
  return rows;
}

/** Selects the pause of `childUserId`, unless it ended before `today`. */
export function selectPause(
  childUserId: string | RawBuilder<string>,
  today: string,
): RawBuilder<TaskPause | null> {
  return sql`(
    select json_build_object('startsOn', starts_on, 'endsOn', ends_on) from task_pauses
    where child_user_id = ${childUserId} and ends_on >= ${today}
  )`;
}

export async function findPause(
  {database, now}: QueryContext,
  childUserId: string,
): Promise<TaskPause | null> {
  const {pause} = await selectScalars(database, {
    pause: selectPause(childUserId, getIndiaDate(now)),
  });
  return pause;
}
