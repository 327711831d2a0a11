import {
  idempotencyHeadersSchema,
  idParamsSchema,
  moneyRequestSchema,
  newMoneyRequestSchema,
  optionalIdempotencyHeadersSchema,
  requestRejectionSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {
  approveMoneyRequest,
  cancelMoneyRequest,
  createMoneyRequest,
  rejectMoneyRequest,
} from './service';

const response = {200: moneyRequestSchema};

export function registerMoneyRequestRoutes(
  app: App,
  context: ServerContext,
): void {
  app.post('/money-requests', {
    config: {access: 'child'},
    schema: {
      summary: 'Ask the parent for money',
      headers: optionalIdempotencyHeadersSchema,
      body: newMoneyRequestSchema,
      response,
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        createMoneyRequest(scope, body),
      ),
  });

  app.post('/money-requests/:id/cancel', {
    config: {access: 'child'},
    schema: {
      summary: 'Cancel a money request',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response,
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        cancelMoneyRequest(scope, params.id),
      ),
  });

  app.post('/money-requests/:id/approve', {
    config: {access: 'parent'},
    schema: {
      summary: 'Approve a money request and send the money',
      headers: idempotencyHeadersSchema,
      params: idParamsSchema,
      response,
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        approveMoneyRequest(scope, params.id),
      ),
  });

  app.post('/money-requests/:id/reject', {
    config: {access: 'parent'},
    schema: {
      summary: 'Reject a money request',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      body: requestRejectionSchema,
      response,
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        rejectMoneyRequest(scope, params.id, body.reason),
      ),
  });
}
