import {
  DEFAULT_DUE_TIME,
  getFirstOccurrenceDate,
  getIndiaDate,
  getTaskDeadline,
  type NewTask,
  type Task,
  type TaskChange,
} from '@potli/common';
import type {Insertable, Selectable} from 'kysely';
import {isAnyOf} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {ApiError, requireFound} from '../../http/ApiError';
import {getChild, listChildIds, type FamilyScope} from '../families/scope';
import {createNotifications} from '../notifications/service';
import {getTask, listDefinitions} from './queries';

const MAX_ACTIVE_TASK_COUNT = 50;

type DefinitionRow = Selectable<Tables['taskDefinitions']>;

/** Builds the open occurrence for the definition's `lastOccurrenceOn`. */
export function buildOccurrence(
  definition: DefinitionRow,
): Insertable<Tables['tasks']> {
  const {
    familyId,
    childUserId,
    title,
    rewardPaise,
    repeat,
    dueTime,
    seriesStartOn,
    lastOccurrenceOn,
  } = definition;
  return {
    definitionId: definition.id,
    familyId,
    childUserId,
    title,
    rewardPaise,
    repeat,
    dueTime,
    seriesStartOn,
    occurrenceDate: lastOccurrenceOn,
    status: 'open',
    expiresAt: getTaskDeadline(lastOccurrenceOn, dueTime),
  };
}

function requireFutureDeadline(
  occurrenceDate: string,
  dueTime: string,
  now: Date,
): void {
  if (occurrenceDate < getIndiaDate(now)) {
    throw new ApiError('invalid_value', 'That date has already passed', {
      field: 'occurrenceDate',
    });
  }
  if (getTaskDeadline(occurrenceDate, dueTime) <= now) {
    throw new ApiError('invalid_value', 'That time has already passed today', {
      field: 'dueTime',
    });
  }
}

async function getDefinition(
  scope: FamilyScope,
  definitionId: string,
): Promise<DefinitionRow> {
  const definition = await scope.database
    .selectFrom('taskDefinitions')
    .selectAll()
    .where('id', '=', definitionId)
    .where(isAnyOf('childUserId', listChildIds(scope)))
    .executeTakeFirst();
  return requireFound(definition, 'task definition');
}

function notifyChild(
  scope: FamilyScope,
  definition: DefinitionRow,
  kind: 'task_created' | 'task_updated' | 'task_deleted',
): Promise<void> {
  const child = getChild(scope, definition.childUserId);
  return createNotifications(scope, [
    {
      recipient: child,
      child,
      kind,
      values: {title: definition.title, amountPaise: definition.rewardPaise},
    },
  ]);
}

/** Creates a definition and returns its first occurrence. */
export async function createTask(
  scope: FamilyScope,
  {
    childUserId,
    title,
    rewardPaise,
    repeat,
    dueTime = DEFAULT_DUE_TIME,
    occurrenceDate,
  }: NewTask,
): Promise<Task> {
  const {database, now} = scope;
  const child = getChild(scope, childUserId);
  const firstDate =
    repeat === 'daily'
      ? getFirstOccurrenceDate(dueTime, now)
      : (occurrenceDate ?? getIndiaDate(now));
  requireFutureDeadline(firstDate, dueTime, now);
  if (
    (await listDefinitions(database, child)).length >= MAX_ACTIVE_TASK_COUNT
  ) {
    throw new ApiError(
      'count_limit_reached',
      `A child can have up to ${MAX_ACTIVE_TASK_COUNT} active tasks`,
    );
  }

  const definition = await database
    .insertInto('taskDefinitions')
    .values({
      familyId: child.familyId,
      childUserId,
      title,
      rewardPaise,
      repeat,
      dueTime,
      seriesStartOn: firstDate,
      lastOccurrenceOn: firstDate,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const task = await database
    .insertInto('tasks')
    .values(buildOccurrence(definition))
    .returning('id')
    .executeTakeFirstOrThrow();
  await notifyChild(scope, definition, 'task_created');
  return getTask(scope, task.id);
}

/** Removes a definition and its open occurrence. A submitted occurrence stays payable. */
async function removeDefinition(
  {database}: FamilyScope,
  definitionId: string,
): Promise<void> {
  await database
    .deleteFrom('tasks')
    .where('definitionId', '=', definitionId)
    .where('status', '=', 'open')
    .execute();
  await database
    .updateTable('tasks')
    .set({status: 'expired', expiresAt: null})
    .where('definitionId', '=', definitionId)
    .where('status', '=', 'rejected')
    .execute();
  await database
    .deleteFrom('taskDefinitions')
    .where('id', '=', definitionId)
    .execute();
}

export async function deleteDefinition(
  scope: FamilyScope,
  definitionId: string,
): Promise<{id: string}> {
  const definition = await getDefinition(scope, definitionId);
  await removeDefinition(scope, definitionId);
  await notifyChild(scope, definition, 'task_deleted');
  return {id: definitionId};
}

/** Changes the open and future occurrences. A change of `repeat` replaces the definition, so the id is new. */
export async function updateDefinition(
  scope: FamilyScope,
  definitionId: string,
  change: TaskChange,
): Promise<{id: string}> {
  const {database, now} = scope;
  const previous = await getDefinition(scope, definitionId);
  const {childUserId, title, rewardPaise, repeat, dueTime, occurrenceDate} = {
    ...previous,
    ...change,
  };
  if (repeat !== previous.repeat) {
    await removeDefinition(scope, definitionId);
    const task = await createTask(scope, {
      childUserId,
      title,
      rewardPaise,
      repeat,
      dueTime,
      occurrenceDate,
    });
    return {id: task.definitionId};
  }

  const date =
    (repeat === 'once' && occurrenceDate) || previous.lastOccurrenceOn;
  const expiresAt = getTaskDeadline(date, dueTime);
  // If a daily task's new time has passed today, today's occurrence keeps its deadline.
  const openOccurrence = await database
    .updateTable('tasks')
    .set({
      title,
      rewardPaise,
      ...(expiresAt > now && {occurrenceDate: date, dueTime, expiresAt}),
    })
    .where('definitionId', '=', definitionId)
    .where('occurrenceDate', '=', previous.lastOccurrenceOn)
    .where('status', '=', 'open')
    .returning('occurrenceDate')
    .executeTakeFirst();
  if (openOccurrence && repeat === 'once') {
    requireFutureDeadline(date, dueTime, now);
  }
  const definition = await database
    .updateTable('taskDefinitions')
    .set({
      title,
      rewardPaise,
      dueTime,
      lastOccurrenceOn: openOccurrence?.occurrenceDate,
    })
    .where('id', '=', definitionId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await notifyChild(scope, definition, 'task_updated');
  return {id: definitionId};
}
