import * as z from 'zod';
import {
  amountSchema,
  createAmountSchema,
  createOpenEnum,
  idSchema,
  instantSchema,
  noteSchema,
} from './primitives';

export const newLimitOverrideSchema = z.object({
  amountPaise: amountSchema,
  /** Required unless the request follows a decline. */
  reason: noteSchema.optional(),
  /** Binds the override to the shop of this declined payment. */
  declinedTransactionId: idSchema.optional(),
});
export type NewLimitOverride = z.infer<typeof newLimitOverrideSchema>;

export const overrideApprovalSchema = z.object({
  /** The most that the wallet may send toward `shortfallPaise`. It defaults to 0. */
  transferPaise: createAmountSchema(0).optional(),
});

export const overrideGrantSchema = overrideApprovalSchema.extend({
  declinedTransactionId: idSchema,
});
export type OverrideGrant = z.infer<typeof overrideGrantSchema>;

/** A parent's temporary change of both caps, for one card payment. */
export const limitOverrideSchema = z.object({
  id: idSchema,
  childUserId: idSchema,
  amountPaise: z.int(),
  reason: z.string(),
  /** Null allows any shop. */
  merchantName: z.string().nullable(),
  declinedTransactionId: idSchema.nullable(),
  status: createOpenEnum(
    z.enum(['open', 'approved', 'rejected', 'cancelled', 'used', 'expired']),
    'unknown',
  ),
  /** The part of `amountPaise` that the child's money does not cover now. */
  shortfallPaise: z.int(),
  expiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type LimitOverride = z.infer<typeof limitOverrideSchema>;
