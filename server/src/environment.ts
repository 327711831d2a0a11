import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;

const httpUrlSchema = z.url({protocol: /^https?$/});
const requiredTextSchema = z.string().min(1);
const secretSchema = z.string().min(MIN_SECRET_LENGTH);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  HASH_SECRET: secretSchema,
  OPERATIONS_TOKEN: secretSchema,
  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_GATEWAY_USERNAME: requiredTextSchema,
  SMS_GATEWAY_PASSWORD: requiredTextSchema,
  SMS_SENDER_ID: requiredTextSchema,
  PAYMENT_GATEWAY_URL: httpUrlSchema,
  PAYMENT_GATEWAY_TOKEN: requiredTextSchema,
  CARD_ISSUER_URL: httpUrlSchema,
  CARD_ISSUER_TOKEN: requiredTextSchema,
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback')
    .transform(text => text.split(/[\s,]+/).filter(Boolean)),
  PUBLIC_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  SHUTDOWN_TIMEOUT_SECONDS: z.coerce
    .number()
    .int()
    .min(1)
    .max(3_600)
    .default(25),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws one error that names every missing or invalid variable. An empty one counts as missing. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value !== ''),
  );
  const result = environmentSchema.safeParse(nonEmptyVariables, {
    error: issue => (issue.input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(['Invalid environment:', ...lines].join('\n'));
  }
  return result.data;
}
