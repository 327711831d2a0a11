import * as z from 'zod';
import {
  createAmountSchema,
  createOpenEnum,
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_PAGE_SIZE,
} from './primitives';

export const allowanceRuleSchema = z.object({
  childUserId: idSchema,
  amountPaise: createAmountSchema(1_00),
  weekday: z.int().min(1).max(7),
  enabled: z.boolean(),
  savingsPercent: z.int().min(0).max(100),
});

/** A field that is omitted keeps its value. A new rule needs `amountPaise` and `weekday`. */
export const allowanceChangeSchema = allowanceRuleSchema
  .partial()
  .required({childUserId: true});
export type AllowanceChange = z.infer<typeof allowanceChangeSchema>;

export const allowanceSchema = z.object({
  id: idSchema,
  childAccountId: idSchema,
  amountPaise: z.int(),
  weekday: z.int(),
  enabled: z.boolean(),
  savingsPercent: z.int(),
  nextRunOn: dateSchema.nullable(),
  lastRunOn: dateSchema.nullable(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

export const skipReasonSchema = z.enum(['insufficient_balance', 'downtime']);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const allowanceRunSchema = z.object({
  id: idSchema,
  childUserId: idSchema,
  dueOn: dateSchema,
  amountPaise: z.int(),
  savingsPaise: z.int(),
  /** What the child's own "save every payday" moved, besides `savingsPaise`. */
  autoDepositPaise: z.int().default(0),
  status: createOpenEnum(z.enum(['paid', 'skipped', 'dismissed']), 'unknown'),
  /** Stays set when a skipped run is paid later. */
  skipReason: createOpenEnum(skipReasonSchema, 'unknown').nullable(),
  paidAt: instantSchema.nullable(),
});
export type AllowanceRun = z.infer<typeof allowanceRunSchema>;
export const allowanceRunPageSchema = createPageSchema(allowanceRunSchema);

export const allowanceShortfallSchema = z.object({
  dueOn: dateSchema,
  shortfallPaise: z.int(),
});
export type AllowanceShortfall = z.infer<typeof allowanceShortfallSchema>;

export const runPaymentsSchema = z.object({
  runIds: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
});
