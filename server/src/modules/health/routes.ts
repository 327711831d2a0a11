import {emptyResponseSchema} from '@potli/common';
import {sql} from 'kysely';
import type {ServerContext} from '../../core/context';
import type {App} from '../../http/types';

export function registerHealthRoute(app: App, context: ServerContext): void {
  app.get('/health', {
    config: {access: 'public'},
    schema: {
      summary: 'Check that the database answers',
      response: {200: emptyResponseSchema},
    },
    handler: async () => {
      await sql`select 1`.execute(context.database);
      return {};
    },
  });
}
