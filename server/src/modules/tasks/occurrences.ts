import {getIndiaDate, getTaskDeadline} from '@potli/common';
import type {Insertable, Updateable} from 'kysely';
import type {LockedTransaction} from '../../core/family/locking';
import {isAnyOf} from '../../database/expressions';
import type {Tables} from '../../database/tables';
import {RefusalError} from '../../http/ApiError';
import type {DefinitionRow, TaskRow} from './queries';

export function buildOccurrence(
  definition: DefinitionRow,
  occurrenceDate: string,
): Insertable<Tables['tasks']> {
  const {familyId, childUserId, title, icon, rewardPaise, repeat, dueTime} =
    definition;
  return {
    definitionId: definition.id,
    familyId,
    childUserId,
    title,
    icon,
    rewardPaise,
    repeat,
    dueTime,
    occurrenceDate,
    status: 'open',
    expiresAt: getTaskDeadline(occurrenceDate, dueTime),
  };
}

/** Creates the occurrence of `occurrenceDate`, or opens it again. It must not have been submitted. Returns its id. */
export async function openOccurrence(
  {database}: LockedTransaction,
  definition: DefinitionRow,
  occurrenceDate: string,
): Promise<string> {
  const occurrence = buildOccurrence(definition, occurrenceDate);
  const {id} = await database
    .insertInto('tasks')
    .values(occurrence)
    .onConflict(conflict =>
      conflict
        .columns(['definitionId', 'occurrenceDate'])
        .doUpdateSet(occurrence),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateOccurrence(
  {database}: LockedTransaction,
  {id}: TaskRow,
  changes: Updateable<Tables['tasks']>,
): Promise<void> {
  await database
    .updateTable('tasks')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

export async function deleteOccurrences(
  {database}: LockedTransaction,
  tasks: TaskRow[],
): Promise<void> {
  await database
    .deleteFrom('tasks')
    .where(
      isAnyOf(
        'id',
        tasks.map(task => task.id),
      ),
    )
    .execute();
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
