import {idempotencyKeyParamsSchema, keyResolutionSchema} from '@potli/common';
import type {App} from '../../http/types';
import type {ServerContext} from '../context';
import {resolveKey} from './service';

export function registerIdempotencyRoutes(
  app: App,
  context: ServerContext,
): void {
  app.post('/idempotency-keys/:key/resolve', {
    config: {access: 'member'},
    schema: {
      summary: "Get a money write's result, or cancel it if it has not arrived",
      params: idempotencyKeyParamsSchema,
      response: {200: keyResolutionSchema},
    },
    handler: ({caller, params}) => resolveKey(context, caller, params.key),
  });
}
