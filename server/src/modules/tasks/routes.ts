import {
  childQuerySchema,
  emptyResponseSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  idResponseSchema,
  newTaskSchema,
  optionalIdempotencyHeadersSchema,
  taskApprovalResultSchema,
  taskApprovalSchema,
  taskChangeSchema,
  taskDefinitionPageSchema,
  taskPageSchema,
  taskPauseSchema,
  taskQuerySchema,
  taskRejectionSchema,
  taskSchema,
  taskWeekQuerySchema,
  taskWeekSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  getChild,
  readFamilyScope,
  runFamilyWrite,
} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import {createSinglePage} from '../../http/pagination';
import type {App} from '../../http/types';
import {createTask, deleteDefinition} from './definitions';
import {updateDefinition} from './editing';
import {endPause, savePause} from './pauses';
import {listDefinitions, listTasks} from './queries';
import {approveSubmittedTasks, approveTask, rejectTask} from './review';
import {submitTask, unsubmitTask} from './submission';
import {getTaskWeek} from './week';

function registerOccurrenceRoutes(app: App, context: ServerContext): void {
  app.post('/tasks', {
    config: {access: 'parent'},
    schema: {
      summary: 'Create a task and return its first occurrence',
      headers: optionalIdempotencyHeadersSchema,
      body: newTaskSchema,
      response: {200: taskSchema},
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope => createTask(scope, body)),
  });

  app.get('/tasks', {
    config: {access: 'member'},
    schema: {
      summary: "List a child's task occurrences",
      querystring: taskQuerySchema,
      response: {200: taskPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return listTasks(
        scope.database,
        getChild(scope, query.childUserId),
        query,
      );
    },
  });

  app.post('/tasks/:id/submit', {
    config: {access: 'child'},
    schema: {
      summary: 'Mark a task as done',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: taskSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        submitTask(scope, params.id),
      ),
  });

  app.post('/tasks/:id/unsubmit', {
    config: {access: 'child'},
    schema: {
      summary: 'Undo marking a task as done',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: taskSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        unsubmitTask(scope, params.id),
      ),
  });

  app.post('/task-approvals', {
    config: {access: 'parent'},
    schema: {
      summary: 'Pay all of the listed submitted tasks, or none',
      headers: idempotencyHeadersSchema,
      body: taskApprovalSchema,
      response: {200: taskApprovalResultSchema},
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        approveSubmittedTasks(scope, body.taskIds),
      ),
  });

  app.post('/tasks/:id/approve', {
    config: {access: 'parent'},
    schema: {
      summary: 'Approve a task and pay its reward',
      headers: idempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: taskSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        approveTask(scope, params.id),
      ),
  });

  app.post('/tasks/:id/reject', {
    config: {access: 'parent'},
    schema: {
      summary: 'Reject a task with a reason',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      body: taskRejectionSchema,
      response: {200: taskSchema},
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        rejectTask(scope, params.id, body.reason),
      ),
  });
}

function registerScheduleRoutes(app: App, context: ServerContext): void {
  app.get('/task-week', {
    config: {access: 'member'},
    schema: {
      summary: "Get a week of a child's tasks",
      querystring: taskWeekQuerySchema,
      response: {200: taskWeekSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return getTaskWeek(scope, getChild(scope, query.childUserId), query.date);
    },
  });

  app.put('/children/:id/task-pause', {
    config: {access: 'parent'},
    schema: {
      summary: "Pause a child's tasks between two dates",
      params: idParamsSchema,
      body: taskPauseSchema,
      response: {200: taskPauseSchema},
    },
    handler: ({caller, params, body}) =>
      runFamilyWrite(context, caller, scope =>
        savePause(scope, params.id, body),
      ),
  });

  app.delete('/children/:id/task-pause', {
    config: {access: 'parent'},
    schema: {
      summary: "End a child's pause",
      params: idParamsSchema,
      response: {200: emptyResponseSchema},
    },
    handler: ({caller, params}) =>
      runFamilyWrite(context, caller, scope => endPause(scope, params.id)),
  });

  app.get('/task-definitions', {
    config: {access: 'parent'},
    schema: {
      summary: "List a child's active task definitions",
      querystring: childQuerySchema,
      response: {200: taskDefinitionPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return createSinglePage(
        await listDefinitions(scope, getChild(scope, query.childUserId)),
      );
    },
  });

  app.patch('/task-definitions/:id', {
    config: {access: 'parent'},
    schema: {
      summary: "Change a task's open and future occurrences",
      params: idParamsSchema,
      body: taskChangeSchema,
      response: {200: idResponseSchema},
    },
    handler: ({caller, params, body}) =>
      runFamilyWrite(context, caller, scope =>
        updateDefinition(scope, params.id, body),
      ),
  });

  app.delete('/task-definitions/:id', {
    config: {access: 'parent'},
    schema: {
      summary: "Delete a task's open and future occurrences",
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: idResponseSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        deleteDefinition(scope, params.id),
      ),
  });
}

export function registerTaskRoutes(app: App, context: ServerContext): void {
  registerOccurrenceRoutes(app, context);
  registerScheduleRoutes(app, context);
}
