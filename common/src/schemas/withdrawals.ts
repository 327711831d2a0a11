import * as z from 'zod';
import {MAX_AMOUNT_PAISE} from '../values/money';
import {
  amountSchema,
  createOpenEnum,
  createPageSchema,
  idSchema,
  instantSchema,
} from './primitives';

export const newWithdrawalSchema = z.object({amountPaise: amountSchema});
export const withdrawalQuerySchema = z.object({
  amountPaise: z.coerce.number<number>().int().min(1).max(MAX_AMOUNT_PAISE),
});

/** A withdrawal is `pending` while any part is, and then `failed` if any part is. */
const withdrawalStatusSchema = z.enum(['pending', 'succeeded', 'failed']);
export type WithdrawalStatus = z.infer<typeof withdrawalStatusSchema>;

export const withdrawalReceiptSchema = z.object({
  id: idSchema,
  status: createOpenEnum(withdrawalStatusSchema, 'pending'),
});

const withdrawalPartSchema = z.object({
  amountPaise: z.int(),
  method: createOpenEnum(z.enum(['card', 'bank']), 'bank'),
  status: withdrawalReceiptSchema.shape.status,
  /** These describe the top-up that a card part refunds. `lastFour` is known only for a saved card. */
  payerUserId: idSchema.nullable(),
  paidAt: instantSchema.nullable(),
  lastFour: z.string().nullable(),
});
export type WithdrawalPart = z.infer<typeof withdrawalPartSchema>;

export const withdrawalPreviewSchema = z.object({
  parts: z.array(withdrawalPartSchema),
});

const withdrawalSchema = withdrawalPreviewSchema.extend({
  ...withdrawalReceiptSchema.shape,
  amountPaise: z.int(),
  createdAt: instantSchema,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;
export const withdrawalPageSchema = createPageSchema(withdrawalSchema);

/** A part that operations must pay, with the parent to call. */
const bankPayoutSchema = z.object({
  id: idSchema,
  amountPaise: z.int(),
  name: z.string(),
  phone: z.string().nullable(),
  createdAt: instantSchema,
});
export type BankPayout = z.infer<typeof bankPayoutSchema>;
export const bankPayoutPageSchema = createPageSchema(bankPayoutSchema);

export const payoutSettlementSchema = z.object({
  status: z.enum(['done', 'failed']),
});
