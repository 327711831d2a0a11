import {
  childQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  idResponseSchema,
  newTaskSchema,
  optionalIdempotencyHeadersSchema,
  taskChangeSchema,
  taskDefinitionPageSchema,
  taskPageSchema,
  taskQuerySchema,
  taskRejectionSchema,
  taskSchema,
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
import {approveTask, rejectTask, submitTask} from './occurrences';
import {listDefinitions, listTasks} from './queries';

export function registerTaskRoutes(app: App, context: ServerContext): void {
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
        await listDefinitions(
          scope.database,
          getChild(scope, query.childUserId),
        ),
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
