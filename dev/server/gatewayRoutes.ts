import {randomUUID} from 'node:crypto';
import {cardAmountEventSchema} from '@potli/common';
import * as z from 'zod';
import {createSinglePage} from '../../server/src/http/pagination';
import {cardSpendSchema, simulateCardSpend} from './simulations';
import type {DevServer} from './types';

const config = {access: 'public'} as const;
const VISIBLE_PAYMENT_COUNT = 3;
const gatewayNameSchema = z.enum([
  'smsGateway',
  'paymentGateway',
  'cardIssuer',
]);

/** The /dev routes that act as the card issuer, and that switch a gateway off. */
export function registerGatewayRoutes(server: DevServer): void {
  const {app, context, operations} = server;

  app.get('/dev/gateways', {
    config,
    handler: async () =>
      Object.fromEntries(
        gatewayNameSchema.options.map(name => [name, server[name].isAvailable]),
      ),
  });

  app.put('/dev/gateways', {
    config,
    schema: {
      body: z.object({name: gatewayNameSchema, isAvailable: z.boolean()}),
    },
    handler: async ({body}) => {
      server[body.name].isAvailable = body.isAvailable;
      return body;
    },
  });

  app.post('/dev/card-spends', {
    config,
    schema: {body: cardSpendSchema},
    handler: ({body}) => simulateCardSpend(context.database, operations, body),
  });

  app.get('/dev/card-payments', {
    config,
    handler: async () =>
      createSinglePage(
        await context.database
          .selectFrom('cardPayments')
          .innerJoin('ledgerTransactions', 'id', 'transactionId')
          .select(['authorizationId', 'merchantName', 'amountPaise', 'status'])
          .orderBy('sequence', 'desc')
          .limit(VISIBLE_PAYMENT_COUNT)
          .execute(),
      ),
  });

  app.post('/dev/card-events', {
    config,
    schema: {
      body: cardAmountEventSchema
        .omit({eventId: true})
        .extend({type: z.enum(['capture', 'reverse', 'refund'])}),
    },
    handler: async ({body: {type, ...event}}, reply) => {
      const {status, body} = await operations.post(
        `/operations/card-events/${type}`,
        {...event, eventId: randomUUID()},
      );
      return reply.code(status).send(body);
    },
  });
}
