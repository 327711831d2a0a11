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
  /** Required unless the request follows a decline or names a jar. */
  reason: noteSchema.optional(),
  /** Binds the override to the shop of this declined payment. */
  declinedTransactionId: idSchema.optional(),
  /** A full jar whose goal the payment buys. The approval moves its money and closes it. */
  savingsJarId: idSchema.optional(),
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
  savingsJarId: idSchema.nullable(),
  /** While the request is open, the parent's part of the goal, which the approval pays. */
  matchPaise: z.int(),
  /** True if the child's part has left the jar, so that the parent's part cannot be paid. */
  isJarShort: z.boolean(),
  status: createOpenEnum(
    z.enum(['open', 'approved', 'rejected', 'cancelled', 'used', 'expired']),
    'unknown',
  ),
  /** The part of `amountPaise` that the child's balance, the jar and `matchPaise` do not cover now. */
  shortfallPaise: z.int(),
  expiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type LimitOverride = z.infer<typeof limitOverrideSchema>;
