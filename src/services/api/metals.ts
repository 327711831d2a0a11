import {
  metalHoldingPageSchema,
  metalPricePageSchema,
  metalPriceSchema,
  metalRequestReceiptSchema,
  metalTradePageSchema,
  metalTradeSchema,
  type Metal,
  type NewMetalTrade,
  type PriceSeriesQuery,
} from '@potli/common';
import * as z from 'zod';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

const orderResultSchema = z.union([
  metalTradeSchema,
  metalRequestReceiptSchema,
]);
export type OrderResult = z.infer<typeof orderResultSchema>;

export const metalApi = {
  getQuote: (metal: Metal) =>
    buildQuery('/metal/quote', metalPriceSchema, {metal}),
  listPrices: (query: PriceSeriesQuery) =>
    buildQuery('/metal/prices', metalPricePageSchema, query),
  listHoldings: (userId: string) =>
    buildQuery('/metal/holdings', metalHoldingPageSchema, {userId}),
  listTrades: (userId: string) =>
    buildQuery('/metal/trades', metalTradePageSchema, {userId}),
  placeOrder: (trade: NewMetalTrade) =>
    buildWrite('POST', '/metal/trades', orderResultSchema, trade),
  approveRequest: (id: string, quoteId: string) =>
    buildWrite('POST', `/metal/requests/${id}/approve`, orderResultSchema, {
      quoteId,
    }),
  cancelRequest: (id: string) =>
    buildKeyedWrite(
      'POST',
      `/metal/requests/${id}/cancel`,
      metalRequestReceiptSchema,
    ),
};
