import {
  allowanceChangeSchema,
  allowanceRunPageSchema,
  allowanceRunSchema,
  allowanceSchema,
  childQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  optionalIdempotencyHeadersSchema,
  pageQuerySchema,
  runPaymentsSchema,
} from '@potli/common';
import * as z from 'zod';
import type {ServerContext} from '../../core/context';
import {
  getChild,
  readFamilyScope,
  runFamilyWrite,
} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {listRuns} from './queries';
import {saveAllowance} from './service';
import {dismissSkippedRun, paySkippedRun, paySkippedRuns} from './skippedRuns';

export function registerAllowanceRoutes(
  app: App,
  context: ServerContext,
): void {
  app.put('/allowance', {
    config: {access: 'parent'},
    schema: {
      summary: "Save a child's weekly allowance",
      body: allowanceChangeSchema,
      response: {200: allowanceSchema},
    },
    handler: ({caller, body}) =>
      runFamilyWrite(context, caller, scope => saveAllowance(scope, body)),
  });

  app.get('/allowance-runs', {
    config: {access: 'parent'},
    schema: {
      summary: "List a child's allowance runs",
      querystring: pageQuerySchema.extend(childQuerySchema.shape),
      response: {200: allowanceRunPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return listRuns(
        scope.database,
        getChild(scope, query.childUserId).id,
        query,
      );
    },
  });

  app.post('/allowance-run-payments', {
    config: {access: 'parent'},
    schema: {
      summary: 'Pay several skipped runs, or none',
      headers: idempotencyHeadersSchema,
      body: runPaymentsSchema,
      response: {200: z.object({totalPaise: z.int()})},
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        paySkippedRuns(scope, body.runIds),
      ),
  });

  app.post('/allowance-runs/:id/dismiss', {
    config: {access: 'parent'},
    schema: {
      summary: 'Mark a skipped run as not owed',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: allowanceRunSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        dismissSkippedRun(scope, params.id),
      ),
  });

  app.post('/allowance-runs/:id/pay', {
    config: {access: 'parent'},
    schema: {
      summary: 'Pay a skipped run',
      headers: idempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: allowanceRunSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        paySkippedRun(scope, params.id),
      ),
  });
}
