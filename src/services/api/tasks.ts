import {
  idResponseSchema,
  taskDefinitionPageSchema,
  taskPageSchema,
  taskSchema,
  type NewTask,
  type TaskChange,
  type TaskGroup,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export const taskApi = {
  listTasks: (group: TaskGroup) =>
    buildQuery('/tasks', taskPageSchema, {group}),
  submitTask: (id: string) =>
    buildKeyedWrite('POST', `/tasks/${id}/submit`, taskSchema),
  listDefinitions: (childUserId: string) =>
    buildQuery('/task-definitions', taskDefinitionPageSchema, {childUserId}),
  createTask: (task: NewTask) =>
    buildKeyedWrite('POST', '/tasks', idResponseSchema, task),
  updateDefinition: (id: string, change: TaskChange) =>
    buildWrite('PATCH', `/task-definitions/${id}`, idResponseSchema, change),
  deleteDefinition: (id: string) =>
    buildKeyedWrite('DELETE', `/task-definitions/${id}`, idResponseSchema),
};
