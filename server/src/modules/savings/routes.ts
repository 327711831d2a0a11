import {
  idempotencyHeadersSchema,
  idParamsSchema,
  idResponseSchema,
  jarChangeSchema,
  jarMoveSchema,
  newJarSchema,
  optionalIdempotencyHeadersSchema,
  savingsJarSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {runFamilyWrite} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {
  closeJar,
  createJar,
  depositIntoJar,
  updateJar,
  withdrawFromJar,
} from './service';

const response = {200: savingsJarSchema};
const moveSchema = {
  headers: idempotencyHeadersSchema,
  params: idParamsSchema,
  body: jarMoveSchema,
  response,
};

export function registerSavingsRoutes(app: App, context: ServerContext): void {
  app.post('/savings-jars', {
    config: {access: 'member'},
    schema: {
      summary: 'Create a jar',
      headers: optionalIdempotencyHeadersSchema,
      body: newJarSchema,
      response,
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope => createJar(scope, body)),
  });

  app.put('/savings-jars/:id', {
    config: {access: 'member'},
    schema: {
      summary: "Change a jar's goal",
      params: idParamsSchema,
      body: jarChangeSchema,
      response,
    },
    handler: ({caller, params, body}) =>
      runFamilyWrite(context, caller, scope =>
        updateJar(scope, params.id, body),
      ),
  });

  app.post('/savings-jars/:id/deposits', {
    config: {access: 'member'},
    schema: {
      summary: "Move money from the child's account into a jar",
      ...moveSchema,
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        depositIntoJar(scope, params.id, body.amountPaise),
      ),
  });

  app.post('/savings-jars/:id/withdrawals', {
    config: {access: 'member'},
    schema: {
      summary: "Move money from a jar to the child's account",
      ...moveSchema,
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        withdrawFromJar(scope, params.id, body.amountPaise),
      ),
  });

  app.post('/savings-jars/:id/close', {
    config: {access: 'member'},
    schema: {
      summary: 'Close a jar and return its money',
      headers: idempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: idResponseSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope => closeJar(scope, params.id)),
  });
}
