import * as z from 'zod';
import {
  amountSchema,
  childQuerySchema,
  createAmountSchema,
  createLabelSchema,
  createOpenEnum,
  idSchema,
} from './primitives';

export const MAX_JAR_COUNT = 5;

export const jarIconSchema = z.enum([
  'piggy-bank',
  'bike',
  'headphones',
  'gamepad-variant',
  'cellphone',
  'cricket',
  'book-open-variant',
  'gift',
  'airplane',
  'guitar-acoustic',
]);
export type JarIcon = z.infer<typeof jarIconSchema>;

export const jarFieldsSchema = z.object({
  goalName: createLabelSchema('goal_name_missing'),
  /** Null removes the target; when omitted, it is kept. */
  targetPaise: createAmountSchema(1_00).nullish(),
  icon: jarIconSchema.optional(),
  /** True makes this the primary jar. False changes nothing. */
  isPrimary: z.boolean().optional(),
});

/** A field that is omitted keeps its value. */
export const jarChangeSchema = jarFieldsSchema.partial();
export type JarChange = z.infer<typeof jarChangeSchema>;

export const newJarSchema = jarFieldsSchema.extend(childQuerySchema.shape);
export type NewJar = z.infer<typeof newJarSchema>;

export const savingsJarSchema = z.object({
  id: idSchema,
  childAccountId: idSchema,
  goalName: z.string(),
  icon: createOpenEnum(jarIconSchema, 'piggy-bank'),
  targetPaise: z.int().nullable(),
  balancePaise: z.int(),
  isPrimary: z.boolean(),
  /** Deposits less withdrawals over the last four weeks. */
  recentNetDepositsPaise: z.int(),
  /** What each allowance run adds to this jar. */
  allowanceSharePaise: z.int(),
});
export type SavingsJar = z.infer<typeof savingsJarSchema>;

export const jarMoveSchema = z.object({amountPaise: amountSchema});
