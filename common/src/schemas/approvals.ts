import * as z from 'zod';
import {limitOverrideSchema} from './limitOverrides';
import {metalOrderSchema} from './metals';
import {recentOutcomesSchema} from './outcomes';
import {
  dateSchema,
  idSchema,
  instantSchema,
  unknownKindSchema,
} from './primitives';

const approvalFields = {
  /** The id of the task, request or quiz attempt. */
  id: idSchema,
  childUserId: idSchema,
  createdAt: instantSchema,
};

/** An item that the wallet pays on approval. */
const payableApprovalSchema = z.object({
  ...approvalFields,
  kind: z.enum(['task', 'money_request', 'quiz_reward']),
  title: z.string(),
  amountPaise: z.int(),
  /** For a task, the day that the work is for. */
  occurrenceDate: dateSchema.nullable().default(null),
  isResubmission: z.boolean().default(false),
});
export type PayableApproval = z.infer<typeof payableApprovalSchema>;

const approvalSchema = z.union([
  payableApprovalSchema,
  metalOrderSchema.extend({
    ...approvalFields,
    kind: z.literal('metal_request'),
  }),
  limitOverrideSchema.extend({kind: z.literal('limit_override')}),
  z.object({...approvalFields, kind: unknownKindSchema}),
]);
export type Approval = z.infer<typeof approvalSchema>;
export type KnownApproval = Exclude<Approval, {kind: 'unknown'}>;
export const approvalPageSchema = z.object({
  items: z.array(approvalSchema),
  nextCursor: z.string().nullable(),
  recentOutcomes: recentOutcomesSchema,
});
