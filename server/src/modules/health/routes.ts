import {setTimeout as waitForDelay} from 'node:timers/promises';
import {emptyResponseSchema} from '@potli/common';
import {sql} from 'kysely';
import {getProbeTimeoutMs, type ServerContext} from '../../core/context';
import {ApiError} from '../../http/ApiError';
import type {App} from '../../http/types';

export function registerHealthRoute(
  app: App,
  {database, eventBus, config}: ServerContext,
): void {
  app.get('/health', {
    config: {access: 'public'},
    schema: {
      summary: 'Check that the database and the event connection answer',
      response: {200: emptyResponseSchema},
    },
    handler: async () => {
      const result = await Promise.race([
        sql`select 1`.execute(database).catch(() => null),
        waitForDelay(getProbeTimeoutMs(config), null, {ref: false}),
      ]);
      if (result === null) {
        throw new ApiError('service_unavailable', 'database does not answer');
      }
      if (!eventBus.isConnected) {
        throw new ApiError('service_unavailable', 'event bus is reconnecting');
      }
      return {};
    },
  });
}
