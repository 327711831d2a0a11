import {
  DEFAULT_DUE_TIME,
  getFirstOccurrenceDate,
  getIndiaDate,
  getTaskDeadline,
  type NewTask,
  type Task,
} from '@potli/common';
import type {Insertable, Selectable} from 'kysely';
import {
  getChild,
  listChildIds,
  type LockedScope,
} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import {isAnyOf} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {RefusalError, requireCapacity, requireFound} from '../../http/ApiError';
import {getTask, listDefinitions} from './queries';

const MAX_ACTIVE_TASK_COUNT = 50;

export type DefinitionRow = Selectable<Tables['taskDefinitions']>;
export type DefinitionFields = Required<Omit<NewTask, 'occurrenceDate'>>;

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

export function requireFutureDeadline(
  occurrenceDate: string,
  dueTime: string,
  now: Date,
): void {
  if (occurrenceDate < getIndiaDate(now)) {
    throw new RefusalError(
      'invalid_value',
      {reason: 'date_passed'},
      {
        field: 'occurrenceDate',
      },
    );
  }
  if (getTaskDeadline(occurrenceDate, dueTime) <= now) {
    throw new RefusalError(
      'invalid_value',
      {reason: 'time_passed'},
      {
        field: 'dueTime',
      },
    );
  }
}

export async function getDefinition(
  scope: LockedScope,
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

export function notifyChild(
  scope: LockedScope,
  definition: DefinitionFields,
  kind: 'task_created' | 'task_updated' | 'task_deleted',
): Promise<void> {
  const child = getChild(scope, definition.childUserId);
  return createNotifications(scope, [
    {
      recipients: [child],
      child,
      kind,
      values: {title: definition.title, amountPaise: definition.rewardPaise},
    },
  ]);
}

/** Inserts a definition with its first occurrence, on `firstDate`. */
export async function insertDefinition(
  {database, familyId, now}: LockedScope,
  fields: DefinitionFields,
  firstDate: string,
): Promise<{id: string; definitionId: string}> {
  requireFutureDeadline(firstDate, fields.dueTime, now);
  const definition = await database
    .insertInto('taskDefinitions')
    .values({
      ...fields,
      familyId,
      seriesStartOn: firstDate,
      lastOccurrenceOn: firstDate,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return database
    .insertInto('tasks')
    .values(buildOccurrence(definition))
    .returning(['id', 'definitionId'])
    .executeTakeFirstOrThrow();
}

/** Creates a definition and returns its first occurrence. */
export async function createTask(
  scope: LockedScope,
  {occurrenceDate, dueTime = DEFAULT_DUE_TIME, ...newTask}: NewTask,
): Promise<Task> {
  const {database, now} = scope;
  const child = getChild(scope, newTask.childUserId);
  const definitions = await listDefinitions(database, child);
  requireCapacity(definitions.length, MAX_ACTIVE_TASK_COUNT, 'too_many_tasks');

  const fields = {...newTask, dueTime};
  const firstDate =
    fields.repeat === 'daily'
      ? getFirstOccurrenceDate(dueTime, now)
      : (occurrenceDate ?? getIndiaDate(now));
  const task = await insertDefinition(scope, fields, firstDate);
  await notifyChild(scope, fields, 'task_created');
  return getTask(scope, task.id);
}

/** Removes a definition and its open occurrence. A submitted occurrence stays payable. */
export async function removeDefinition(
  {database}: LockedScope,
  definitionId: string,
): Promise<void> {
  await database
    .deleteFrom('tasks')
    .where('definitionId', '=', definitionId)
    .where('status', '=', 'open')
    .execute();
  await database
    .deleteFrom('taskDefinitions')
    .where('id', '=', definitionId)
    .execute();
}

/** Ends a task, and expires the occurrences that are currently rejected. */
export async function deleteDefinition(
  scope: LockedScope,
  definitionId: string,
): Promise<{id: string}> {
  const definition = await getDefinition(scope, definitionId);
  await removeDefinition(scope, definitionId);
  await scope.database
    .updateTable('tasks')
    .set({status: 'expired', expiresAt: null})
    .where('definitionId', '=', definitionId)
    .where('status', '=', 'rejected')
    .execute();
  await notifyChild(scope, definition, 'task_deleted');
  return {id: definitionId};
}
