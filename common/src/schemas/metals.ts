import * as z from 'zod';
import {userQuerySchema} from './ledger';
import {
  amountSchema,
  createAmountSchema,
  createOpenEnum,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';
import {createRuleIssue} from './ruleIssues';

// Keeps every product of a quantity and a price within safe integers.
const MAX_MILLIGRAMS = 1_000_000_000;

export const metalSchema = z.enum(['gold', 'silver']);
export type Metal = z.infer<typeof metalSchema>;

export const tradeSideSchema = z.enum(['buy', 'sell']);
export type TradeSide = z.infer<typeof tradeSideSchema>;

const tradeStatusSchema = z.enum(['pending', 'done', 'failed']);
export type TradeStatus = z.infer<typeof tradeStatusSchema>;

const openMetalSchema = createOpenEnum(metalSchema, 'unknown');
const openSideSchema = createOpenEnum(tradeSideSchema, 'unknown');

export const newMetalPriceSchema = z
  .object({
    metal: metalSchema,
    buyPerGramPaise: createAmountSchema(1_00),
    sellPerGramPaise: createAmountSchema(1_00),
    /** Required for a change of more than 10%, which then voids the metal's earlier quotes. */
    isLargeChangeConfirmed: z.boolean().optional(),
  })
  .refine(price => price.sellPerGramPaise <= price.buyPerGramPaise, {
    path: ['sellPerGramPaise'],
    ...createRuleIssue({reason: 'sell_price_too_high'}),
  });
export type NewMetalPrice = z.infer<typeof newMetalPriceSchema>;

export const metalPriceSchema = z.object({
  metal: openMetalSchema,
  buyPerGramPaise: z.int(),
  sellPerGramPaise: z.int(),
  quoteId: idSchema,
  publishedAt: instantSchema,
  validUntil: instantSchema,
});
export type MetalPrice = z.infer<typeof metalPriceSchema>;
export const metalPricePageSchema = createPageSchema(metalPriceSchema);

export const quoteQuerySchema = z.object({metal: metalSchema});

export const chartRangeSchema = z.enum(['7', '30', '365']);
export type ChartRange = z.infer<typeof chartRangeSchema>;

export const priceSeriesQuerySchema = quoteQuerySchema.extend({
  days: chartRangeSchema,
});
export type PriceSeriesQuery = z.infer<typeof priceSeriesQuerySchema>;

export const metalHoldingSchema = z.object({
  userId: idSchema,
  metal: openMetalSchema,
  milligrams: z.int(),
  /** `price` and `valuePaise` are null when no price is fresh. */
  price: metalPriceSchema.nullable(),
  valuePaise: z.int().nullable(),
});
export type MetalHolding = z.infer<typeof metalHoldingSchema>;
export const metalHoldingPageSchema = createPageSchema(metalHoldingSchema);

export const newMetalTradeSchema = z
  .object({
    quoteId: idSchema,
    side: tradeSideSchema,
    amountPaise: amountSchema.optional(),
    milligrams: z.int().min(1).max(MAX_MILLIGRAMS).optional(),
    childUserId: idSchema.optional(),
  })
  .refine(
    trade =>
      (trade.amountPaise === undefined) !== (trade.milligrams === undefined),
    {
      path: ['amountPaise'],
      ...createRuleIssue({reason: 'trade_size_ambiguous'}),
    },
  );
export type NewMetalTrade = z.infer<typeof newMetalTradeSchema>;

export const metalTradeSchema = z.object({
  id: idSchema,
  /** The user whose holding changes. */
  userId: idSchema,
  metal: openMetalSchema,
  side: openSideSchema,
  milligrams: z.int(),
  amountPaise: z.int(),
  gstPaise: z.int(),
  quoteId: idSchema,
  status: createOpenEnum(tradeStatusSchema, 'unknown'),
  createdAt: instantSchema,
});
export type MetalTrade = z.infer<typeof metalTradeSchema>;
export const metalTradePageSchema = createPageSchema(metalTradeSchema);

export const tradeQuerySchema = pageQuerySchema.extend(userQuerySchema.shape);
export const operationsTradeQuerySchema = pageQuerySchema.extend({
  status: tradeStatusSchema.default('pending'),
});
export const tradeSettlementSchema = z.object({
  status: tradeStatusSchema.exclude(['pending']),
});

/** An order before it is priced. `size` is in paise or milligrams, as `sizeUnit` says. */
export const metalOrderSchema = z.object({
  metal: metalSchema,
  side: tradeSideSchema,
  sizeUnit: z.enum(['paise', 'milligrams']),
  size: z.int(),
});
export type MetalOrder = z.infer<typeof metalOrderSchema>;

/** An order in a response. */
export const openMetalOrderSchema = metalOrderSchema.extend({
  metal: openMetalSchema,
  side: openSideSchema,
  sizeUnit: createOpenEnum(metalOrderSchema.shape.sizeUnit, 'unknown'),
});
export type OpenMetalOrder = z.infer<typeof openMetalOrderSchema>;

export const metalRequestSchema = openMetalOrderSchema.extend({id: idSchema});
export type MetalRequest = z.infer<typeof metalRequestSchema>;

export const metalRequestReceiptSchema = z.object({requestId: idSchema});
export type MetalRequestReceipt = z.infer<typeof metalRequestReceiptSchema>;

export const metalRequestApprovalSchema = z.object({quoteId: idSchema});
