import {cardDetailsSchema, type CardDetails} from '@potli/common';
import * as z from 'zod';
import {postGatewayJson, type JsonGatewayConfig} from './gatewayRequest';

// The child waits for this call.
const DETAILS_TIMEOUT_MS = 4_000;

const issuedCardSchema = z.object({lastFour: z.string().regex(/^\d{4}$/)});
const closedCardSchema = z.object({status: z.literal('closed')});

/** Potli chooses each `cardId`, and every call is safe to repeat with it. */
export interface CardIssuer {
  issueCard(cardId: string): Promise<{lastFour: string}>;
  getCardDetails(cardId: string): Promise<CardDetails>;
  closeCard(cardId: string): Promise<void>;
}

export function createHttpCardIssuer(config: JsonGatewayConfig): CardIssuer {
  return {
    issueCard: cardId =>
      postGatewayJson(config, '/cards', {cardId}, issuedCardSchema),
    getCardDetails: cardId =>
      postGatewayJson(
        {...config, timeoutMs: config.timeoutMs ?? DETAILS_TIMEOUT_MS},
        `/cards/${cardId}/details`,
        {},
        cardDetailsSchema,
      ),
    async closeCard(cardId) {
      await postGatewayJson(
        config,
        `/cards/${cardId}/close`,
        {},
        closedCardSchema,
      );
    },
  };
}
