import * as z from 'zod';
import {metalOrderSchema} from './metals';
import {createPageSchema, idSchema, instantSchema} from './primitives';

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
});
export type PayableApproval = z.infer<typeof payableApprovalSchema>;

const approvalSchema = z.discriminatedUnion('kind', [
  payableApprovalSchema,
  metalOrderSchema.extend({
    ...approvalFields,
    kind: z.literal('metal_request'),
  }),
]);
export type Approval = z.infer<typeof approvalSchema>;
export const approvalPageSchema = createPageSchema(approvalSchema);
