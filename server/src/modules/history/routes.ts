import {
  activityPageSchema,
  activityQuerySchema,
  idParamsSchema,
  ledgerEntrySchema,
  ledgerPageSchema,
  ledgerQuerySchema,
  statementQuerySchema,
  userQuerySchema,
} from '@potli/common';
import {sql} from 'kysely';
import * as z from 'zod';
import type {ServerContext} from '../../core/context';
import {getSelfOrChild, readFamilyScope} from '../../core/family/scope';
import {requireFound} from '../../http/ApiError';
import type {App} from '../../http/types';
import {getJar} from '../savings/queries';
import {loadEntries} from './entries';
import {isInHistory, listActivityItems, listLedgerEntries} from './queries';
import {buildStatement} from './statements';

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
      const [entry] = await loadEntries(
        scope,
        account.id,
        sql`id = ${params.id} and ${isInHistory(scope, account)}`,
      );
      return requireFound(entry, 'ledger entry');
    },
  });

  app.get('/activity', {
    config: {access: 'member'},
    schema: {
      summary: "List a child's or the whole family's history, with cash",
      querystring: activityQuerySchema,
      response: {200: activityPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return listActivityItems(
        scope,
        getSelfOrChild(scope, query.userId),
        query,
      );
    },
  });

  app.get('/statements', {
    config: {access: 'member'},
    schema: {
      summary: "Get a month's statement of the wallet or a child's account",
      querystring: statementQuerySchema,
      response: {200: {content: {'text/csv': {schema: z.string()}}}},
    },
    handler: async ({caller, query}, reply) => {
      const scope = await readFamilyScope(context, caller);
      const csv = await buildStatement(
        scope,
        getSelfOrChild(scope, query.userId).account,
        query.month,
      );
      reply
        .type('text/csv; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="potli-${query.month}.csv"`,
        );
      return csv;
    },
  });
}
