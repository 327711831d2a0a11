import * as z from 'zod';
import {limitOverrideSchema} from './limitOverrides';
import {metalOrderSchema} from './metals';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  unknownKindSchema,
} from './primitives';
import {moneyRequestSchema} from './transfers';

const requestFields = {
  id: idSchema,
  childUserId: idSchema,
  status: moneyRequestSchema.shape.status,
  rejectReason: z.string().nullable(),
  createdAt: instantSchema,
};

/** Anything that a child has asked a parent for, in any status. */
const childRequestSchema = z.union([
  z.object({
    ...requestFields,
    kind: z.literal('money_request'),
    amountPaise: z.int(),
    reason: z.string(),
  }),
  limitOverrideSchema
    .pick({amountPaise: true, reason: true, merchantName: true})
    .extend({...requestFields, kind: z.literal('limit_override')}),
  metalOrderSchema.extend({...requestFields, kind: z.literal('metal_request')}),
  z.object({...requestFields, kind: unknownKindSchema}),
]);
export type ChildRequest = z.infer<typeof childRequestSchema>;
export const childRequestPageSchema = createPageSchema(childRequestSchema);
