import type {PaymentCard} from '@potli/common';
import * as z from 'zod';
import {postGatewayJson, type JsonGatewayConfig} from './gatewayRequest';

const chargeResultSchema = z.object({
  status: z.enum(['succeeded', 'declined', 'cancelled', 'pending']),
});
export type ChargeResult = z.infer<typeof chargeResultSchema>;

/** Potli chooses each `token`. With `card`, the gateway keeps the card under it if the charge succeeds. */
export interface NewCharge {
  /** The top-up's id. The gateway charges a reference at most once. */
  reference: string;
  amountPaise: number;
  card?: PaymentCard;
  token?: string;
  /** A `token` is charged without it only under a mandate. */
  cvv?: string;
}

export interface NewMandate {
  token: string;
  cvv: string;
  maximumPaise: number;
}

export interface NewRefund {
  /** The gateway refunds a reference at most once, and answers a repeat with its outcome. */
  reference: string;
  chargeReference: string;
  amountPaise: number;
}

export interface PaymentGateway {
  createCharge(charge: NewCharge): Promise<ChargeResult>;
  /** Returns the outcome, or cancels a `reference` that the gateway has not seen. */
  resolveCharge(reference: string): Promise<ChargeResult>;
  /** Checks the CVV, and allows recurring charges of up to `maximumPaise`. It charges nothing. */
  createMandate(mandate: NewMandate): Promise<ChargeResult>;
  /** Also ends the token's mandate. Safe to repeat. */
  deleteToken(token: string): Promise<ChargeResult>;
  createRefund(refund: NewRefund): Promise<ChargeResult>;
}

export function createHttpPaymentGateway(
  config: JsonGatewayConfig,
): PaymentGateway {
  const postCall = (path: string, body: object = {}): Promise<ChargeResult> =>
    postGatewayJson(config, path, body, chargeResultSchema);
  return {
    createCharge: charge => postCall('/charges', charge),
    resolveCharge: reference => postCall(`/charges/${reference}/resolve`),
    createMandate: mandate => postCall('/mandates', mandate),
    deleteToken: token => postCall('/token-deletions', {token}),
    createRefund: refund => postCall('/refunds', refund),
  };
}
