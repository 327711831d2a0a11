import * as z from 'zod';
import {
  amountSchema,
  childQuerySchema,
  createAmountSchema,
  createLabelSchema,
  createOpenEnum,
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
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
  targetDate: dateSchema.nullish(),
  /** What each payday moves into the jar, until it is full. 0 or null stops that. */
  autoDepositPaise: createAmountSchema(0).nullish(),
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
  targetDate: dateSchema.nullable().default(null),
  autoDepositPaise: z.int().default(0),
  /** What a parent pays when they approve the purchase. It counts as saved. */
  matchPaise: z.int().default(0),
  /** 0 for the oldest jar. Paydays fill the jars in this order. */
  depositOrder: z.int().default(0),
  /** The payday that fills the jar. Null if it is full, or if ten years of paydays do not fill it. */
  forecastDate: dateSchema.nullable().default(null),
  /** The parent's savings share of each allowance run, if this is the primary jar. */
  allowanceSharePaise: z.int(),
});
export type SavingsJar = z.infer<typeof savingsJarSchema>;

export const jarMoveSchema = z.object({amountPaise: amountSchema});

export const jarDepositSchema = jarMoveSchema.extend({
  /** Also answers the reward prompt that has this `rewardId`. */
  rewardId: idSchema.optional(),
});
export type JarDeposit = z.infer<typeof jarDepositSchema>;

export const jarTransferSchema = jarMoveSchema.extend({
  destinationJarId: idSchema,
});
export type JarTransfer = z.infer<typeof jarTransferSchema>;

export const jarClosureSchema = z.object({
  /** Required to close the primary jar. */
  nextPrimaryJarId: idSchema.optional(),
});

/** 0 withdraws the offer. */
export const jarMatchSchema = z.object({matchPaise: createAmountSchema(0)});

export const achievedGoalSchema = savingsJarSchema
  .pick({id: true, goalName: true, icon: true})
  .extend({
    pricePaise: z.int(),
    startedAt: instantSchema,
    achievedAt: instantSchema,
  });
export type AchievedGoal = z.infer<typeof achievedGoalSchema>;
export const achievedGoalPageSchema = createPageSchema(achievedGoalSchema);

/** The last day's rewards that the child has not been asked about. `rewardId` is the newest one's transaction. */
export const rewardPromptSchema = z.object({
  rewardId: idSchema,
  amountPaise: z.int(),
});
export type RewardPrompt = z.infer<typeof rewardPromptSchema>;
