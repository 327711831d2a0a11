import type {NewTask, Task, TaskChange, TaskGroup} from '@potli/common';
import {requireSuccess} from '../../client/ApiClient';
import type {TestFamily} from '../../client/testFamilies';
import {listItems} from './accounts';

/** Builds a daily ₹20 task, unless `overrides` says otherwise. */
export function buildTask(
  {child}: TestFamily,
  overrides: Partial<NewTask> = {},
): NewTask {
  return {
    childUserId: child.id,
    title: 'Water the plants',
    rewardPaise: 20_00,
    repeat: 'daily',
    ...overrides,
  };
}

export function createTask(
  family: TestFamily,
  overrides?: Partial<NewTask>,
): Promise<Task> {
  return requireSuccess(
    family.parent.post('/tasks', buildTask(family, overrides)),
  );
}

export function submitTask({child}: TestFamily, task: Task): Promise<Task> {
  return requireSuccess(child.post(`/tasks/${task.id}/submit`));
}

export async function createSubmittedTask(
  family: TestFamily,
  overrides?: Partial<NewTask>,
): Promise<Task> {
  return submitTask(family, await createTask(family, overrides));
}

export function approveTask({parent}: TestFamily, task: Task): Promise<Task> {
  return requireSuccess(parent.post(`/tasks/${task.id}/approve`));
}

export function rejectTask(
  {parent}: TestFamily,
  task: Task,
  reason = 'The balcony is dry',
): Promise<Task> {
  return requireSuccess(parent.post(`/tasks/${task.id}/reject`, {reason}));
}

export async function updateDefinition(
  {parent}: TestFamily,
  task: Task,
  change: TaskChange,
): Promise<void> {
  await requireSuccess(
    parent.patch(`/task-definitions/${task.definitionId}`, change),
  );
}

export async function deleteDefinition(
  {parent}: TestFamily,
  task: Task,
): Promise<void> {
  await requireSuccess(parent.delete(`/task-definitions/${task.definitionId}`));
}

export function listTasks(
  {child}: TestFamily,
  group?: TaskGroup,
): Promise<Task[]> {
  return listItems(child, group ? `/tasks?group=${group}` : '/tasks');
}
