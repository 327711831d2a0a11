import type {ServerDependencies} from './core/context';
import type {Environment} from './environment';
import {createHttpCardIssuer} from './gateways/cardIssuer';
import {createHttpPaymentGateway} from './gateways/paymentGateway';
import {createKannelSmsGateway} from './gateways/smsGateway';

export function createGateways(
  environment: Environment,
  timeoutMs?: number,
): Pick<ServerDependencies, 'smsGateway' | 'paymentGateway' | 'cardIssuer'> {
  return {
    smsGateway: createKannelSmsGateway({
      url: environment.SMS_GATEWAY_URL,
      username: environment.SMS_GATEWAY_USERNAME,
      password: environment.SMS_GATEWAY_PASSWORD,
      senderId: environment.SMS_SENDER_ID,
      dltEntityId: environment.SMS_DLT_ENTITY_ID,
      dltTemplateIds: environment.SMS_DLT_TEMPLATE_IDS,
      timeoutMs,
    }),
    paymentGateway: createHttpPaymentGateway({
      name: 'payments',
      url: environment.PAYMENT_GATEWAY_URL,
      token: environment.PAYMENT_GATEWAY_TOKEN,
      timeoutMs,
    }),
    cardIssuer: createHttpCardIssuer({
      name: 'issuer',
      url: environment.CARD_ISSUER_URL,
      token: environment.CARD_ISSUER_TOKEN,
      timeoutMs,
    }),
  };
}
