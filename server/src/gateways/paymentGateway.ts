import type {PaymentCard} from '@potli/common';
import * as z from 'zod';
import {postGatewayJson, type JsonGatewayConfig} from './gatewayRequest';

const chargeResultSchema = z.object({
  status: z.enum(['succeeded', 'declined', 'cancelled', 'pending']),
});
export type ChargeResult = z.infer<typeof chargeResultSchema>;

export interface NewCharge {
  /** The top-up's id. The gateway charges a reference at most once. */
  reference: string;
  amountPaise: number;
  card: PaymentCard;
}

export interface PaymentGateway {
  createCharge(charge: NewCharge): Promise<ChargeResult>;
  /** Returns the outcome, or cancels a `reference` that the gateway has not seen. */
  resolveCharge(reference: string): Promise<ChargeResult>;
}

export function createHttpPaymentGateway(
  config: JsonGatewayConfig,
): PaymentGateway {
  return {
    createCharge: charge =>
      postGatewayJson(config, '/charges', charge, chargeResultSchema),
    resolveCharge: reference =>
      postGatewayJson(
        config,
        `/charges/${reference}/resolve`,
        {},
        chargeResultSchema,
      ),
  };
}
