import {reconciliationSchema} from '@potli/common';
import type {ServerContext} from '../../core/context';
import type {App} from '../../http/types';
import {reconcileLedger} from './reconciliation';

export function registerSupportRoutes(app: App, context: ServerContext): void {
  app.get('/operations/reconciliation', {
    config: {access: 'operations'},
    schema: {
      summary: 'Check every balance against its entries',
      response: {200: reconciliationSchema},
    },
    handler: () => reconcileLedger(context.database),
  });
}
