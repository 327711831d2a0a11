import {
  addDays,
  getFirstOccurrenceDate,
  getIndiaDate,
  getTaskDeadline,
  hasFields,
  pickChangedFields,
  type TaskChange,
} from '@potli/common';
import type {LockedScope} from '../../core/family/scope';
import {RefusalError} from '../../http/ApiError';
import {
  getDefinition,
  insertDefinition,
  notifyChild,
  removeDefinition,
  requireFutureDeadline,
  type DefinitionFields,
  type DefinitionRow,
} from './definitions';

async function hasCurrentSubmission(
  {database, now}: LockedScope,
  definitionId: string,
): Promise<boolean> {
  const task = await database
    .selectFrom('tasks')
    .select('id')
    .where('definitionId', '=', definitionId)
    .where('occurrenceDate', '>=', getIndiaDate(now))
    .where('submittedAt', 'is not', null)
    .executeTakeFirst();
  return task !== undefined;
}

/**
 * Returns the id of the new definition. If the current occurrence has been
 * submitted, the new one is not due today, which would reward one day twice.
 */
async function replaceDefinition(
  scope: LockedScope,
  previous: DefinitionRow,
  fields: DefinitionFields,
  occurrenceDate: string | undefined,
): Promise<string> {
  const today = getIndiaDate(scope.now);
  const isSubmitted = await hasCurrentSubmission(scope, previous.id);
  const earliestDate = isSubmitted
    ? addDays(today, 1)
    : getFirstOccurrenceDate(fields.dueTime, scope.now);
  const firstDate =
    fields.repeat === 'daily' ? earliestDate : (occurrenceDate ?? earliestDate);
  if (isSubmitted && firstDate === today) {
    throw new RefusalError(
      'invalid_value',
      {reason: 'task_submitted_today'},
      {field: 'occurrenceDate'},
    );
  }
  await removeDefinition(scope, previous.id);
  return (await insertDefinition(scope, fields, firstDate)).definitionId;
}

async function updateDailyTask(
  {database, now}: LockedScope,
  {id, lastOccurrenceOn}: DefinitionRow,
  {title, rewardPaise, dueTime}: DefinitionFields,
): Promise<void> {
  const expiresAt = getTaskDeadline(lastOccurrenceOn, dueTime);
  // If the new time has passed today, today's occurrence keeps its deadline.
  await database
    .updateTable('tasks')
    .set({title, rewardPaise, ...(expiresAt > now && {dueTime, expiresAt})})
    .where('definitionId', '=', id)
    .where('occurrenceDate', '=', lastOccurrenceOn)
    .where('status', '=', 'open')
    .execute();
  await database
    .updateTable('taskDefinitions')
    .set({title, rewardPaise, dueTime})
    .where('id', '=', id)
    .execute();
}

/** Changes the only occurrence while the child can still submit it. */
async function updateOneTimeTask(
  {database, now}: LockedScope,
  previous: DefinitionRow,
  {title, rewardPaise, dueTime}: DefinitionFields,
  occurrenceDate: string = previous.lastOccurrenceOn,
): Promise<void> {
  const task = await database
    .selectFrom('tasks')
    .selectAll()
    .where('definitionId', '=', previous.id)
    .executeTakeFirstOrThrow();
  if (task.status === 'submitted') {
    throw new RefusalError('invalid_value', {reason: 'task_awaits_approval'});
  }
  if (occurrenceDate !== task.occurrenceDate || dueTime !== task.dueTime) {
    requireFutureDeadline(occurrenceDate, dueTime, now);
  }

  const deadline = getTaskDeadline(occurrenceDate, dueTime);
  const resubmissionDeadline =
    task.status === 'rejected' ? task.expiresAt : null;
  const expiresAt =
    resubmissionDeadline && resubmissionDeadline > deadline
      ? resubmissionDeadline
      : deadline;
  await database
    .updateTable('tasks')
    .set({title, rewardPaise, dueTime, occurrenceDate, expiresAt})
    .where('id', '=', task.id)
    .execute();
  await database
    .updateTable('taskDefinitions')
    .set({title, rewardPaise, dueTime, lastOccurrenceOn: occurrenceDate})
    .where('id', '=', previous.id)
    .execute();
}

/** Changes the open and future occurrences. A change of `repeat` replaces the definition, so the id is new. */
export async function updateDefinition(
  scope: LockedScope,
  definitionId: string,
  {occurrenceDate, ...change}: TaskChange,
): Promise<{id: string}> {
  const previous = await getDefinition(scope, definitionId);
  const {childUserId, title, rewardPaise, repeat, dueTime} = previous;
  const fields = {childUserId, title, rewardPaise, repeat, dueTime, ...change};
  const lastOccurrenceOn =
    fields.repeat === 'once' ? occurrenceDate : undefined;
  if (!hasFields(pickChangedFields(previous, {...change, lastOccurrenceOn}))) {
    return {id: definitionId};
  }
  await notifyChild(scope, fields, 'task_updated');

  if (fields.repeat !== previous.repeat) {
    return {
      id: await replaceDefinition(scope, previous, fields, occurrenceDate),
    };
  }
  if (fields.repeat === 'daily') {
    await updateDailyTask(scope, previous, fields);
  } else {
    await updateOneTimeTask(scope, previous, fields, occurrenceDate);
  }
  return {id: definitionId};
}
