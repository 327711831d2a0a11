import * as z from 'zod';
import {createOpenEnum, idSchema} from './primitives';

/** How an item that waited for someone ended. */
const outcomeSchema = z.enum([
  'approved',
  'rejected',
  'sent_back',
  'cancelled',
  'undone',
  'paid',
  'used',
  'dismissed',
  'covered',
  'expired',
  'failed',
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export const openOutcomeSchema = createOpenEnum(outcomeSchema, 'unknown');

const itemOutcomeSchema = z.object({
  id: idSchema,
  outcome: openOutcomeSchema,
  actorName: z.string().nullable(),
});
export type ItemOutcome = z.infer<typeof itemOutcomeSchema>;

/** The outcomes of the last 24 hours, the newest first. */
export const recentOutcomesSchema = z.array(itemOutcomeSchema).default([]);
