import {
  idempotencyHeadersSchema,
  newTopupSchema,
  topupSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  getIdempotentRequest,
  sendStoredResponse,
} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {createTopup} from './service';

export function registerTopupRoutes(app: App, context: ServerContext): void {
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
