import type {Role} from '@potli/common';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

/** A Fastify instance that derives request and reply types from zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** `session` is any signed-in phone; `member` is a parent or a child; `issuer` also admits operations. */
export type Access =
  'public' | 'session' | 'member' | Role | 'operations' | 'issuer';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}
