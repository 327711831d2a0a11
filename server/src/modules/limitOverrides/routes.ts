import {
  idempotencyHeadersSchema,
  idParamsSchema,
  limitOverrideSchema,
  newLimitOverrideSchema,
  optionalIdempotencyHeadersSchema,
  overrideApprovalSchema,
  overrideGrantSchema,
  requestRejectionSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {
  approveOverride,
  cancelOverride,
  grantOverride,
  rejectOverride,
  requestOverride,
} from './service';

const response = {200: limitOverrideSchema};

export function registerLimitOverrideRoutes(
  app: App,
  context: ServerContext,
): void {
  app.post('/limit-overrides', {
    config: {access: 'child'},
    schema: {
      summary: 'Ask to be allowed one card payment',
      headers: optionalIdempotencyHeadersSchema,
      body: newLimitOverrideSchema,
      response,
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        requestOverride(scope, body),
      ),
  });

  app.post('/limit-override-grants', {
    config: {access: 'parent'},
    schema: {
      summary: 'Allow a declined payment once',
      headers: idempotencyHeadersSchema,
      body: overrideGrantSchema,
      response,
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope => grantOverride(scope, body)),
  });

  app.post('/limit-overrides/:id/approve', {
    config: {access: 'parent'},
    schema: {
      summary: 'Approve a limit override',
      headers: idempotencyHeadersSchema,
      params: idParamsSchema,
      body: overrideApprovalSchema,
      response,
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        approveOverride(scope, params.id, body.transferPaise),
      ),
  });

  app.post('/limit-overrides/:id/reject', {
    config: {access: 'parent'},
    schema: {
      summary: 'Reject a limit override',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      body: requestRejectionSchema,
      response,
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        rejectOverride(scope, params.id, body.reason),
      ),
  });

  app.post('/limit-overrides/:id/cancel', {
    config: {access: 'member'},
    schema: {
      summary: 'Cancel an open or unused limit override',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response,
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        cancelOverride(scope, params.id),
      ),
  });
}
