import {
  cashEntrySchema,
  idParamsSchema,
  idResponseSchema,
  newCashEntrySchema,
  optionalIdempotencyHeadersSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {runFamilyWrite} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {createCashEntry, deleteCashEntry, replaceCashEntry} from './service';

export function registerCashEntryRoutes(
  app: App,
  context: ServerContext,
): void {
  app.post('/cash-entries', {
    config: {access: 'child'},
    schema: {
      summary: 'Record cash that was spent or received',
      headers: optionalIdempotencyHeadersSchema,
      body: newCashEntrySchema,
      response: {200: cashEntrySchema},
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        createCashEntry(scope, body),
      ),
  });

  app.put('/cash-entries/:id', {
    config: {access: 'child'},
    schema: {
      summary: 'Replace a cash entry',
      params: idParamsSchema,
      body: newCashEntrySchema,
      response: {200: cashEntrySchema},
    },
    handler: ({caller, params, body}) =>
      runFamilyWrite(context, caller, scope =>
        replaceCashEntry(scope, params.id, body),
      ),
  });

  app.delete('/cash-entries/:id', {
    config: {access: 'child'},
    schema: {
      summary: 'Delete a cash entry',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: idResponseSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        deleteCashEntry(scope, params.id),
      ),
  });
}
