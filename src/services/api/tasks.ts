import {
  emptyResponseSchema,
  idResponseSchema,
  taskApprovalResultSchema,
  taskDefinitionPageSchema,
  taskPageSchema,
  taskPauseSchema,
  taskSchema,
  taskWeekSchema,
  type NewTask,
  type TaskChange,
  type TaskGroup,
  type TaskPause,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export const taskApi = {
  listTasks: (group: TaskGroup) =>
    buildQuery('/tasks', taskPageSchema, {group}),
  submitTask: (id: string) =>
    buildKeyedWrite('POST', `/tasks/${id}/submit`, taskSchema),
  unsubmitTask: (id: string) =>
    buildKeyedWrite('POST', `/tasks/${id}/unsubmit`, taskSchema),
  approveTasks: (taskIds: string[]) =>
    buildWrite('POST', '/task-approvals', taskApprovalResultSchema, {taskIds}),
  getWeek: (childUserId: string, date: string) =>
    buildQuery('/task-week', taskWeekSchema, {childUserId, date}),
  savePause: (childUserId: string, pause: TaskPause) =>
    buildWrite(
      'PUT',
      `/children/${childUserId}/task-pause`,
      taskPauseSchema,
      pause,
    ),
  endPause: (childUserId: string) =>
    buildWrite(
      'DELETE',
      `/children/${childUserId}/task-pause`,
      emptyResponseSchema,
    ),
  listDefinitions: (childUserId: string) =>
    buildQuery('/task-definitions', taskDefinitionPageSchema, {childUserId}),
  createTask: (task: NewTask) =>
    buildKeyedWrite('POST', '/tasks', idResponseSchema, task),
  updateDefinition: (id: string, change: TaskChange) =>
    buildWrite('PATCH', `/task-definitions/${id}`, idResponseSchema, change),
  deleteDefinition: (id: string) =>
    buildKeyedWrite('DELETE', `/task-definitions/${id}`, idResponseSchema),
};
