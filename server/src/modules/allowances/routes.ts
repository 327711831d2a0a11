import {
  allowanceChangeSchema,
  allowanceRunPageSchema,
  allowanceRunSchema,
  allowanceSchema,
  childQuerySchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  getChild,
  readFamilyScope,
  runFamilyWrite,
} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {listRuns} from './queries';
import {paySkippedRun, saveAllowance} from './service';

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
