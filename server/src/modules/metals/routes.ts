import {
  idempotencyHeadersSchema,
  idParamsSchema,
  metalHoldingPageSchema,
  metalPricePageSchema,
  metalPriceSchema,
  metalRequestApprovalSchema,
  metalRequestReceiptSchema,
  metalTradePageSchema,
  metalTradeSchema,
  newMetalPriceSchema,
  newMetalTradeSchema,
  operationsTradeQuerySchema,
  optionalIdempotencyHeadersSchema,
  priceSeriesQuerySchema,
  quoteQuerySchema,
  requestRejectionSchema,
  tradeQuerySchema,
  tradeSettlementSchema,
  userQuerySchema,
} from '@potli/common';
import {createQueryContext, type ServerContext} from '../../core/context';
import {getSelfOrChild, readFamilyScope} from '../../core/family/scope';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import {createSinglePage} from '../../http/pagination';
import type {App} from '../../http/types';
import {listHoldings} from './holdings';
import {
  approveMetalRequest,
  cancelMetalRequest,
  placeOrder,
  rejectMetalRequest,
} from './orders';
import {getCurrentQuote, listPriceSeries, publishPrice} from './prices';
import {listTrades} from './queries';
import {settleTrade} from './settlement';

function registerPriceRoutes(app: App, context: ServerContext): void {
  app.get('/metal/quote', {
    config: {access: 'member'},
    schema: {
      summary: 'Get the current price',
      querystring: quoteQuerySchema,
      response: {200: metalPriceSchema},
    },
    handler: ({query}) =>
      getCurrentQuote(createQueryContext(context), query.metal),
  });

  app.get('/metal/prices', {
    config: {access: 'member'},
    schema: {
      summary: 'List the prices of a chart',
      querystring: priceSeriesQuerySchema,
      response: {200: metalPricePageSchema},
    },
    handler: async ({query}) =>
      createSinglePage(
        await listPriceSeries(createQueryContext(context), query),
      ),
  });

  app.post('/operations/metal-prices', {
    config: {access: 'operations'},
    schema: {
      summary: 'Publish a price',
      body: newMetalPriceSchema,
      response: {200: metalPriceSchema},
    },
    handler: ({body}) => publishPrice(context, body),
  });
}

function registerTradeRoutes(app: App, context: ServerContext): void {
  app.get('/metal/holdings', {
    config: {access: 'member'},
    schema: {
      summary: "List a member's holdings",
      querystring: userQuerySchema,
      response: {200: metalHoldingPageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return createSinglePage(
        await listHoldings(scope, getSelfOrChild(scope, query.userId).id),
      );
    },
  });

  app.get('/metal/trades', {
    config: {access: 'member'},
    schema: {
      summary: "List a member's trades",
      querystring: tradeQuerySchema,
      response: {200: metalTradePageSchema},
    },
    handler: async ({caller, query}) => {
      const scope = await readFamilyScope(context, caller);
      return listTrades(
        scope.database,
        {userId: getSelfOrChild(scope, query.userId).id},
        query,
      );
    },
  });

  app.post('/metal/trades', {
    config: {access: 'member'},
    schema: {
      summary: 'Buy or sell at a quote; under 13, ask the parent',
      headers: idempotencyHeadersSchema,
      body: newMetalTradeSchema,
      response: {200: metalTradeSchema, 202: metalRequestReceiptSchema},
    },
    handler: ({body}, reply) =>
      sendIdempotentWrite(
        context,
        reply,
        scope => placeOrder(scope, body),
        result => ('requestId' in result ? 202 : 200),
      ),
  });

  app.get('/operations/metal-trades', {
    config: {access: 'operations'},
    schema: {
      summary: 'List the trades in a status',
      querystring: operationsTradeQuerySchema,
      response: {200: metalTradePageSchema},
    },
    handler: ({query}) =>
      listTrades(context.database, {status: query.status}, query),
  });

  app.post('/operations/metal-trades/:id/settle', {
    config: {access: 'operations'},
    schema: {
      summary: 'Settle or fail a pending trade',
      params: idParamsSchema,
      body: tradeSettlementSchema,
      response: {200: metalTradeSchema},
    },
    handler: ({params, body}) => settleTrade(context, params.id, body.status),
  });
}

function registerRequestRoutes(app: App, context: ServerContext): void {
  app.post('/metal/requests/:id/approve', {
    config: {access: 'parent'},
    schema: {
      summary: "Confirm a child's request at a fresh quote",
      headers: idempotencyHeadersSchema,
      params: idParamsSchema,
      body: metalRequestApprovalSchema,
      response: {200: metalTradeSchema},
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        approveMetalRequest(scope, params.id, body.quoteId),
      ),
  });

  app.post('/metal/requests/:id/reject', {
    config: {access: 'parent'},
    schema: {
      summary: "Reject a child's request",
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      body: requestRejectionSchema,
      response: {200: metalRequestReceiptSchema},
    },
    handler: ({params, body}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        rejectMetalRequest(scope, params.id, body.reason),
      ),
  });

  app.post('/metal/requests/:id/cancel', {
    config: {access: 'child'},
    schema: {
      summary: "Cancel the caller's request",
      headers: optionalIdempotencyHeadersSchema,
      params: idParamsSchema,
      response: {200: metalRequestReceiptSchema},
    },
    handler: ({params}, reply) =>
      sendIdempotentWrite(context, reply, scope =>
        cancelMetalRequest(scope, params.id),
      ),
  });
}

export function registerMetalRoutes(app: App, context: ServerContext): void {
  registerPriceRoutes(app, context);
  registerTradeRoutes(app, context);
  registerRequestRoutes(app, context);
}
