import * as z from 'zod';

const keySchema = z.guid();

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': keySchema,
});
export const optionalIdempotencyHeadersSchema =
  idempotencyHeadersSchema.partial();
export const idempotencyKeyParamsSchema = z.object({key: keySchema});

export const keyResolutionSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('completed'),
    response: z.object({statusCode: z.int(), body: z.unknown()}),
  }),
  z.object({status: z.literal('pending')}),
  z.object({status: z.literal('cancelled')}),
]);
export type KeyResolution = z.infer<typeof keyResolutionSchema>;
