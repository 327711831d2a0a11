import {newCashEntrySchema} from '@potli/common';
import * as z from 'zod';

// What the app keeps on the phone. A later release must read all of it, so a
// field is only ever added, with a `catch` value.

export const alertGroupSchema = z.enum([
  'money',
  'tasks',
  'spending',
  'saving',
]);
export type AlertGroup = z.infer<typeof alertGroupSchema>;

export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  mutedAlertGroups: z.array(alertGroupSchema).catch([]),
  hasAnsweredAlertPrompt: z.boolean().catch(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const MAX_TIME_MS = Date.UTC(2100, 0);

export const cacheEntrySchema = z.object({
  json: z.unknown(),
  /** The server's time less the phone's, when the entry was fetched. */
  serverOffsetMs: z.int().min(-MAX_TIME_MS).max(MAX_TIME_MS).optional(),
  fetchedAtMs: z.int().min(0).max(MAX_TIME_MS),
});
export type CacheEntry = z.infer<typeof cacheEntrySchema>;

/** The part of the cached `/me` that names the user. */
export const cachedUserSchema = z.object({
  json: z.object({user: z.object({id: z.string()})}),
});

export const appPinSchema = z.object({
  pin: z.string(),
  failedAttemptCount: z.int().catch(0),
});
export type AppPin = z.infer<typeof appPinSchema>;

export const moneyActionSchema = z.object({
  /** `unknown` marks a damaged record, whose key is still resolved. */
  kind: z
    .enum([
      'topup',
      'withdrawal',
      'transfer',
      'return_transfer',
      'approval',
      'allowance_run',
      'jar_move',
      'metal_trade',
      'unknown',
    ])
    .catch('unknown'),
  /** The child, jar or item. A second write of the same kind and subject is blocked. */
  subjectId: z.string().catch(''),
  amountPaise: z.int().catch(0),
  /** By the server's clock. */
  startedAtMs: z.int().optional().catch(undefined),
  /** The child whom the write concerns, if `subjectId` is not that child. */
  childUserId: z.string().optional().catch(undefined),
});
export type MoneyAction = z.infer<typeof moneyActionSchema>;

export interface PendingWrite extends MoneyAction {
  userId: string;
  key: string;
}

/** Returns undefined if `text` is missing, is not JSON or does not match `schema`. */
export function parseStoredValue<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

/** A cash entry that the server has not acknowledged. `key` is its idempotency key. */
export const unsentCashEntrySchema = z.object({
  userId: z.string(),
  key: z.string(),
  entry: newCashEntrySchema,
});
export type UnsentCashEntry = z.infer<typeof unsentCashEntrySchema>;
