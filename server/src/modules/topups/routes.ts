import {
  autoTopupChangeSchema,
  autoTopupStateSchema,
  emptyResponseSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  newTopupSchema,
  optionalIdempotencyHeadersSchema,
  paymentMethodPageSchema,
  topupSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {readFamilyScope, runFamilyWrite} from '../../core/family/scope';
import {
  getIdempotentRequest,
  sendIdempotentWrite,
  sendStoredResponse,
} from '../../core/idempotency/idempotentWrite';
import {createSinglePage} from '../../http/pagination';
import type {App} from '../../http/types';
import {
  cancelAutoCharge,
  deleteAutoTopup,
  getAutoTopupState,
  saveAutoTopup,
} from './autoTopupSettings';
import {removePaymentMethods} from './paymentMethods';
import {getPaymentMethod, listPaymentMethods} from './queries';
import {createTopup} from './service';

export function registerTopupRoutes(app: App, context: ServerContext): void {
  app.get('/payment-methods', {
    config: {access: 'parent'},
    schema: {
      summary: "List the caller's saved cards",
      response: {200: paymentMethodPageSchema},
    },
    handler: async ({caller}) =>
      createSinglePage(
        await listPaymentMethods(await readFamilyScope(context, caller)),
      ),
  });

  app.delete('/payment-methods/:id', {
    config: {access: 'parent'},
    schema: {
      summary: 'Remove a saved card, also at the gateway',
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: emptyResponseSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, async scope => {
        const {id} = await getPaymentMethod(scope, params.id);
        await removePaymentMethods(scope, scope.member, id);
        return {};
      }),
  });

  app.get('/auto-topup', {
    config: {access: 'parent'},
    schema: {
      summary: "Get the automatic top-up and the coming week's need",
      response: {200: autoTopupStateSchema},
    },
    handler: async ({caller}) =>
      getAutoTopupState(await readFamilyScope(context, caller)),
  });

  app.put('/auto-topup', {
    config: {access: 'parent'},
    schema: {
      summary: 'Turn on or replace the automatic top-up',
      body: autoTopupChangeSchema,
      response: {200: autoTopupStateSchema},
    },
    handler: ({caller, body}) => saveAutoTopup(context, caller, body),
  });

  app.delete('/auto-topup', {
    config: {access: 'parent'},
    schema: {
      summary: 'Turn off the automatic top-up',
      response: {200: emptyResponseSchema},
    },
    handler: ({caller}) =>
      runFamilyWrite(context, caller, scope =>
        deleteAutoTopup(scope, scope.familyId),
      ),
  });

  app.post('/auto-topup/cancel', {
    config: {access: 'parent'},
    schema: {
      summary: 'Cancel the announced charge, and pause for seven days',
      headers: optionalIdempotencyHeadersSchema,
      response: {200: emptyResponseSchema},
    },
    handler: (_request, reply) =>
      sendIdempotentWrite(context, reply, cancelAutoCharge),
  });

  app.post('/topups', {
    config: {access: 'parent'},
    schema: {
      summary: 'Add money to the wallet by card',
      headers: idempotencyHeadersSchema,
      body: newTopupSchema,
      response: {200: topupSchema, 202: topupSchema},
    },
    handler: async ({body}, reply) =>
      sendStoredResponse(
        reply,
        await createTopup(context, getIdempotentRequest(reply), body),
      ),
  });
}
