import * as z from 'zod';
import {
  amountSchema,
  createOpenEnum,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  MAX_NOTE_LENGTH,
  noteSchema,
} from './primitives';

export const newTransferSchema = z.object({
  childUserId: idSchema,
  amountPaise: amountSchema,
  note: noteSchema.optional(),
});
export type NewTransfer = z.infer<typeof newTransferSchema>;

export const transferSchema = z.object({
  id: idSchema,
  childUserId: idSchema,
  amountPaise: z.int(),
  walletBalancePaise: z.int(),
  childBalancePaise: z.int(),
  createdAt: instantSchema,
});
export type Transfer = z.infer<typeof transferSchema>;

export const newMoneyRequestSchema = z.object({
  amountPaise: amountSchema,
  reason: createRequiredTextSchema(MAX_NOTE_LENGTH, 'request_reason_missing'),
});
export type NewMoneyRequest = z.infer<typeof newMoneyRequestSchema>;

const requestStatusSchema = z.enum([
  'open',
  'approved',
  'rejected',
  'cancelled',
]);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const moneyRequestSchema = z.object({
  id: idSchema,
  childUserId: idSchema,
  amountPaise: z.int(),
  reason: z.string(),
  status: createOpenEnum(requestStatusSchema, 'unknown'),
  createdAt: instantSchema,
});
export type MoneyRequest = z.infer<typeof moneyRequestSchema>;

export const requestRejectionSchema = z.object({reason: noteSchema.optional()});
