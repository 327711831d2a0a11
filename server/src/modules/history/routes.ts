import {
  idParamsSchema,
  ledgerEntrySchema,
  ledgerPageSchema,
  ledgerQuerySchema,
  userQuerySchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {getSelfOrChild, readFamilyScope} from '../../core/family/scope';
import {requireFound} from '../../http/ApiError';
import type {App} from '../../http/types';
import {getJar} from '../savings/queries';
import {listLedgerEntries} from './queries';

export function registerHistoryRoutes(app: App, context: ServerContext): void {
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
}
