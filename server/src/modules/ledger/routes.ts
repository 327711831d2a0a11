import {
  idParamsSchema,
  ledgerEntrySchema,
  ledgerPageSchema,
  ledgerQuerySchema,
  reconciliationSchema,
  userQuerySchema,
} from '@potli/common';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/ApiError';
import type {App} from '../../http/types';
import {getSelfOrChild, readFamilyScope} from '../families/scope';
import {getJar} from '../savings/queries';
import {listLedgerEntries} from './history';
import {reconcileLedger} from './reconciliation';

export function registerLedgerRoutes(app: App, context: ServerContext): void {
  app.get('/ledger-entries', {
    config: {access: 'member'},
    schema: {
      summary: "List an account's history",
      querystring: ledgerQuerySchema,
      response: {200: ledgerPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      const {account} = query.savingsJarId
        ? await getJar(scope, query.savingsJarId)
        : getSelfOrChild(scope, query.userId);
      return listLedgerEntries(scope, account, query);
    },
  });

  app.get('/ledger-entries/:id', {
    config: {access: 'member'},
    schema: {
      summary: "Get one entry of an account's history",
      params: idParamsSchema,
      querystring: userQuerySchema,
      response: {200: ledgerEntrySchema},
    },
    handler: async ({caller, params, query}) => {
      const scope = await readFamilyScope(context, caller);
      const {account} = getSelfOrChild(scope, query.userId);
      const {items} = await listLedgerEntries(scope, account, {
        id: params.id,
        limit: 1,
      });
      return requireFound(items[0], 'ledger entry');
    },
  });

  app.get('/operations/reconciliation', {
    config: {access: 'operations'},
    schema: {
      summary: 'Check every balance against its entries',
      response: {200: reconciliationSchema},
    },
    handler: () => reconcileLedger(context.database),
  });
}
