import * as z from 'zod';
import {
  createOpenEnum,
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
  noteSchema,
  pageQuerySchema,
} from './primitives';

export const ledgerKindSchema = z.enum([
  'topup',
  'transfer',
  'allowance',
  'reward',
  'card_spend',
  'card_refund',
  'metal_buy',
  'metal_sell',
  'jar_move',
  'wallet_withdrawal',
  'correction',
]);
export type LedgerKind = z.infer<typeof ledgerKindSchema>;

export const ledgerStatusSchema = z.enum([
  'pending',
  'posted',
  'declined',
  'reversed',
]);
export type LedgerStatus = z.infer<typeof ledgerStatusSchema>;

export const channelSchema = z.enum(['online', 'in_store']);
export type Channel = z.infer<typeof channelSchema>;

export const categorySchema = z.enum([
  'food',
  'shopping',
  'entertainment',
  'travel',
  'education',
  'other',
]);
export type Category = z.infer<typeof categorySchema>;

export const declineCodeSchema = z.enum([
  'card_closed',
  'account_frozen',
  'online_disabled',
  'in_store_disabled',
  'merchant_blocked',
  'card_suspended',
  'over_per_payment_limit',
  'over_daily_limit',
  'insufficient_balance',
]);
export type DeclineCode = z.infer<typeof declineCodeSchema>;

/** The figures that applied when a cap or the balance declined a payment. */
export const declineValuesSchema = z
  .object({
    limitPaise: z.int(),
    remainingPaise: z.int(),
    shortfallPaise: z.int(),
  })
  .partial();
export type DeclineValues = z.infer<typeof declineValuesSchema>;

/** One ledger transaction as one account sees it. `id` is the transaction's. */
export const ledgerEntrySchema = z.object({
  id: idSchema,
  accountId: idSchema,
  /** The child whom it concerns. */
  childUserId: idSchema.nullable().default(null),
  /** The payment or purchase that this entry adjusts, returns or refunds. */
  originalTransactionId: idSchema.nullable().default(null),
  /** Signed. For a declined entry, the amount that was attempted. */
  amountPaise: z.int(),
  /** Null when the entry is declined. */
  balanceAfterPaise: z.int().nullable(),
  kind: createOpenEnum(ledgerKindSchema, 'unknown'),
  status: createOpenEnum(ledgerStatusSchema, 'unknown'),
  counterpartyId: idSchema.nullable(),
  counterpartyName: z.string().nullable(),
  /** The member who made it. The name is null once they have left the family. */
  actorUserId: idSchema.nullable().default(null),
  actorName: z.string().nullable().default(null),
  savingsJarName: z.string().nullable(),
  note: z.string().nullable(),
  merchantName: z.string().nullable(),
  merchantCategoryCode: z.string().nullable().default(null),
  channel: createOpenEnum(channelSchema, 'unknown').nullable(),
  category: createOpenEnum(categorySchema, 'other').nullable(),
  declineCode: createOpenEnum(declineCodeSchema, 'unknown').nullable(),
  declineReason: z.string().nullable(),
  declineValues: declineValuesSchema.nullable().default(null),
  /** For a declined entry, the payment that used its limit override. */
  retryTransactionId: idSchema.nullable().default(null),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export const ledgerPageSchema = createPageSchema(ledgerEntrySchema);

/** Names a family member. It defaults to the caller. */
export const userQuerySchema = z.object({userId: idSchema.optional()});

export const ledgerQuerySchema = pageQuerySchema.extend({
  ...userQuerySchema.shape,
  /** Lists that jar's account in place of the user's. */
  savingsJarId: idSchema.optional(),
  childUserId: idSchema.optional(),
  /** Lists that transaction and those whose `originalTransactionId` it is. */
  paymentId: idSchema.optional(),
  kind: ledgerKindSchema.optional(),
  date: dateSchema.optional(),
  month: monthSchema.optional(),
  /** Part of a shop, a note or a task, or a whole amount in rupees. */
  search: noteSchema.optional(),
});
export type LedgerQuery = z.infer<typeof ledgerQuerySchema>;

export const statementQuerySchema = userQuerySchema.extend({
  month: monthSchema,
});

export const categoryChangeSchema = z.object({category: categorySchema});

export const reconciliationSchema = z.object({
  isConsistent: z.boolean(),
  unbalancedTransactionCount: z.int(),
  mismatchedAccountCount: z.int(),
  mismatchedRunningBalanceCount: z.int(),
  negativeBalanceCount: z.int(),
  mismatchedHoldingCount: z.int(),
  mismatchedSystemAccountCount: z.int(),
  customerBalancePaise: z.int(),
  /** The part of `customerBalancePaise` that was refunded after its whole family was deleted. */
  unclaimedBalancePaise: z.int(),
  systemAccounts: z.array(z.object({name: z.string(), balancePaise: z.int()})),
});
export type Reconciliation = z.infer<typeof reconciliationSchema>;
