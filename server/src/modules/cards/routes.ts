import {
  cardAmountEventSchema,
  cardAuthorizationSchema,
  cardDetailsSchema,
  cardEventResultSchema,
  cardEventSchema,
  limitsChangeSchema,
  limitsSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {readFamilyScope, runFamilyWrite} from '../../core/family/scope';
import type {App} from '../../http/types';
import {authorizePayment} from './authorization';
import {runPaymentEvent} from './events';
import {fetchCardDetails} from './issuing';
import {saveLimits} from './limits';
import {capturePayment, refundPayment, reversePayment} from './settlement';

const eventResponse = {200: cardEventResultSchema};

export function registerCardRoutes(app: App, context: ServerContext): void {
  app.put('/limits', {
    config: {access: 'parent'},
    schema: {
      summary: "Set a child's spending limits",
      body: limitsChangeSchema,
      response: {200: limitsSchema},
    },
    handler: ({caller, body}) =>
      runFamilyWrite(context, caller, scope => saveLimits(scope, body)),
  });

  app.get('/card/details', {
    config: {access: 'child'},
    schema: {
      summary: "Fetch the card's number, expiry and security code",
      response: {200: cardDetailsSchema},
    },
    handler: async ({caller}) => {
      const {member} = await readFamilyScope(context, caller);
      return fetchCardDetails(context, member);
    },
  });

  app.post('/operations/card-events/authorize', {
    config: {access: 'issuer'},
    schema: {
      summary: 'Approve or decline a card payment',
      body: cardAuthorizationSchema,
      response: eventResponse,
    },
    handler: ({body}) => authorizePayment(context, body),
  });

  app.post('/operations/card-events/capture', {
    config: {access: 'issuer'},
    schema: {
      summary: 'Capture a card payment',
      body: cardAmountEventSchema,
      response: eventResponse,
    },
    handler: ({body}) =>
      runPaymentEvent(
        context,
        {...body, type: 'capture'},
        (transaction, payment) =>
          capturePayment(transaction, payment, body.amountPaise),
      ),
  });

  app.post('/operations/card-events/reverse', {
    config: {access: 'issuer'},
    schema: {
      summary: 'Reverse an authorization',
      body: cardEventSchema,
      response: eventResponse,
    },
    handler: ({body}) =>
      runPaymentEvent(context, {...body, type: 'reverse'}, reversePayment),
  });

  app.post('/operations/card-events/refund', {
    config: {access: 'issuer'},
    schema: {
      summary: 'Refund a captured payment',
      body: cardAmountEventSchema,
      response: eventResponse,
    },
    handler: ({body}) =>
      runPaymentEvent(
        context,
        {...body, type: 'refund'},
        (transaction, payment) =>
          refundPayment(transaction, payment, body.amountPaise),
      ),
  });
}
