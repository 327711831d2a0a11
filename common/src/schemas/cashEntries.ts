import * as z from 'zod';
import {
  categorySchema,
  ledgerEntrySchema,
  ledgerKindSchema,
  ledgerQuerySchema,
} from './ledger';
import {
  amountSchema,
  createOpenEnum,
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
} from './primitives';

export const MAX_CASH_AGE_DAY_COUNT = 31;

const cashDirectionSchema = z.enum(['in', 'out']);

export const newCashEntrySchema = z.object({
  direction: cashDirectionSchema,
  amountPaise: amountSchema,
  occurredOn: dateSchema,
  /** It defaults to `other`, and is ignored for cash that came in. */
  category: categorySchema.nullish(),
  note: noteSchema.nullish(),
});
export type NewCashEntry = z.infer<typeof newCashEntrySchema>;

/** A child's own record of cash. It is outside the ledger. */
export const cashEntrySchema = z.object({
  kind: z.literal('cash'),
  id: idSchema,
  childUserId: idSchema,
  direction: cashDirectionSchema,
  amountPaise: z.int(),
  occurredOn: dateSchema,
  category: createOpenEnum(categorySchema, 'other').nullable(),
  note: z.string().nullable(),
  /** Its position in a history: the time of day at which it was recorded, on `occurredOn`. */
  createdAt: instantSchema,
});
export type CashEntry = z.infer<typeof cashEntrySchema>;

const activityItemSchema = z.union([cashEntrySchema, ledgerEntrySchema]);
export type ActivityItem = z.infer<typeof activityItemSchema>;
export const activityPageSchema = createPageSchema(activityItemSchema);

export const activityQuerySchema = ledgerQuerySchema
  .omit({savingsJarId: true, paymentId: true})
  .extend({kind: z.enum([...ledgerKindSchema.options, 'cash']).optional()});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;
