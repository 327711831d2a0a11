import {
  ALL_WEEKDAYS,
  DEFAULT_DUE_TIME,
  getEarliestDueDate,
  getIndiaDate,
  getNextOccurrenceDate,
  type NewTask,
  type Task,
} from '@potli/common';
import {getChild, type LockedScope} from '../../core/family/scope';
import {createNotifications} from '../../core/notifications/service';
import {requireCapacity, requireFound} from '../../http/ApiError';
import {openOccurrence, requireFutureDeadline} from './occurrences';
import {
  findDefinition,
  findPause,
  getTask,
  listDefinitions,
  type DefinitionRow,
} from './queries';

const MAX_ACTIVE_TASK_COUNT = 50;

function notifyChild(
  scope: LockedScope,
  definition: DefinitionRow,
  kind: 'task_created' | 'task_deleted',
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

async function createDefinition(
  scope: LockedScope,
  {occurrenceDate, ...fields}: Omit<NewTask, 'siblingUserIds'>,
): Promise<Task> {
  const {database, familyId, now} = scope;
  const child = getChild(scope, fields.childUserId);
  const activeDefinitions = (await listDefinitions(scope, child)).filter(
    ({repeat, status}) => repeat === 'daily' || status !== 'expired',
  );
  requireCapacity(
    activeDefinitions.length,
    MAX_ACTIVE_TASK_COUNT,
    'too_many_tasks',
  );

  const today = getIndiaDate(now);
  const definition = await database
    .insertInto('taskDefinitions')
    .values({
      dueTime: DEFAULT_DUE_TIME,
      weekdays: ALL_WEEKDAYS,
      icon: 'clipboard-text',
      ...fields,
      familyId,
      scheduledThroughOn: today,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const {repeat, weekdays, dueTime} = definition;
  const firstDate =
    repeat === 'daily'
      ? getNextOccurrenceDate(
          {weekdays, pause: await findPause(scope, child.id)},
          getEarliestDueDate(dueTime, now),
        )
      : (occurrenceDate ?? today);
  requireFutureDeadline(firstDate, dueTime, now);

  await notifyChild(scope, definition, 'task_created');
  return getTask(database, await openOccurrence(scope, definition, firstDate));
}

/** Creates a definition for each child. Returns the first occurrence of `childUserId`. */
export async function createTask(
  scope: LockedScope,
  {siblingUserIds = [], ...newTask}: NewTask,
): Promise<Task> {
  for (const childUserId of new Set(siblingUserIds)) {
    if (childUserId !== newTask.childUserId) {
      await createDefinition(scope, {...newTask, childUserId});
    }
  }
  return createDefinition(scope, newTask);
}

/** Ends a task. A submitted occurrence stays payable, and a rejected one expires. */
export async function deleteDefinition(
  scope: LockedScope,
  definitionId: string,
): Promise<{id: string}> {
  const {database} = scope;
  const definition = requireFound(
    await findDefinition(scope, definitionId),
    'task definition',
  );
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
  await notifyChild(scope, definition, 'task_deleted');
  return {id: definitionId};
}
