import {
  idempotencyHeadersSchema,
  newTransferSchema,
  transferSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import type {App} from '../../http/types';
import {createTransfer} from './service';

const schema = {
  headers: idempotencyHeadersSchema,
  body: newTransferSchema,
  response: {200: transferSchema},
};

export function registerTransferRoutes(app: App, context: ServerContext): void {
  app.post('/transfers', {
    config: {access: 'parent'},
    schema: {summary: 'Send money from the wallet to a child', ...schema},
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        createTransfer(scope, 'to_child', body),
      ),
  });

  app.post('/return-transfers', {
    config: {access: 'parent'},
    schema: {
      summary: "Move money from a child's account back to the wallet",
      ...schema,
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        createTransfer(scope, 'to_wallet', body),
      ),
  });
}
