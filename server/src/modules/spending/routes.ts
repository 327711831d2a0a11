import {
  budgetChangeSchema,
  budgetSchema,
  calendarQuerySchema,
  categoryChangeSchema,
  childQuerySchema,
  familyMonthSchema,
  idParamsSchema,
  idResponseSchema,
  insightsQuerySchema,
  insightsSchema,
  monthSchema,
  spendingCalendarSchema,
  spendingSummarySchema,
} from '@potli/common';
import * as z from 'zod';
import type {ServerContext} from '../../core/context';
import {
  getChild,
  readFamilyScope,
  readFamilySnapshot,
  runFamilyWrite,
} from '../../core/family/scope';
import type {App} from '../../http/types';
import {getBudget, saveBudget} from './budget';
import {setPaymentCategory} from './categories';
import {getFamilyMonth} from './familyMonth';
import {getInsights, getSpendingCalendar, getSpendingSummary} from './reports';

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

  app.get('/insights', {
    config: {access: 'member'},
    schema: {
      summary: "Get a child's week or month in detail",
      querystring: insightsQuerySchema,
      response: {200: insightsSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return getInsights(
        scope.database,
        getChild(scope, query.childUserId),
        query,
      );
    },
  });

  app.get('/family-month', {
    config: {access: 'parent'},
    schema: {
      summary: "Get the wallet's and each child's totals of a month",
      querystring: z.object({month: monthSchema}),
      response: {200: familyMonthSchema},
    },
    handler: ({caller, query}) =>
      readFamilySnapshot(context, caller, scope =>
        getFamilyMonth(scope, query.month),
      ),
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
