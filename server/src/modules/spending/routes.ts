import {
  budgetChangeSchema,
  budgetSchema,
  calendarQuerySchema,
  categoryChangeSchema,
  childQuerySchema,
  idParamsSchema,
  idResponseSchema,
  spendingCalendarSchema,
  spendingSummarySchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  getChild,
  readFamilyScope,
  runFamilyWrite,
} from '../../core/family/scope';
import type {App} from '../../http/types';
import {
  getBudget,
  getSpendingCalendar,
  getSpendingSummary,
  saveBudget,
  setPaymentCategory,
} from './service';

export function registerSpendingRoutes(app: App, context: ServerContext): void {
  app.get('/spending-summary', {
    config: {access: 'member'},
    schema: {
      summary: "Get eight weeks of a child's totals",
      querystring: childQuerySchema,
      response: {200: spendingSummarySchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return getSpendingSummary(scope, getChild(scope, query.childUserId));
    },
  });

  app.get('/spending-calendar', {
    config: {access: 'member'},
    schema: {
      summary: "Get a month of a child's daily totals",
      querystring: calendarQuerySchema,
      response: {200: spendingCalendarSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return getSpendingCalendar(
        scope.database,
        getChild(scope, query.childUserId),
        query.month,
      );
    },
  });

  app.get('/budget', {
    config: {access: 'member'},
    schema: {
      summary: "Get a child's weekly budget with this week's spending",
      querystring: childQuerySchema,
      response: {200: budgetSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return getBudget(scope, getChild(scope, query.childUserId));
    },
  });

  app.put('/budget', {
    config: {access: 'child'},
    schema: {
      summary: "Replace the caller's weekly budget",
      body: budgetChangeSchema,
      response: {200: budgetSchema},
    },
    handler: ({caller, body}) =>
      runFamilyWrite(context, caller, scope => saveBudget(scope, body)),
  });

  app.put('/ledger-entries/:id/category', {
    config: {access: 'member'},
    schema: {
      summary: "Change a card payment's category",
      params: idParamsSchema,
      body: categoryChangeSchema,
      response: {200: idResponseSchema},
    },
    handler: ({caller, params, body}) =>
      runFamilyWrite(context, caller, scope =>
        setPaymentCategory(scope, params.id, body.category),
      ),
  });
}
