import {SECOND_MS} from '@potli/common';
import * as z from 'zod';
import {DEFAULT_DATABASE_TIMEOUT_MS} from './database/createDatabase';
import {SMS_TEMPLATE_NAMES} from './gateways/smsGateway';

const MIN_SECRET_LENGTH = 32;

const httpUrlSchema = z.url({protocol: /^https?$/});
const requiredTextSchema = z.string().min(1);
const secretSchema = z.string().min(MIN_SECRET_LENGTH);

const limitSchema = z.coerce.number().int().min(1);
const timeoutSchema = limitSchema.max(3_600);
const dltIdSchema = z.string().regex(/^\d{1,30}$/);

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const variablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  HASH_SECRET: secretSchema,
  OPERATIONS_TOKEN: secretSchema,
  CARD_EVENTS_TOKEN: secretSchema.optional(),
  GRIEVANCE_CONTACT: requiredTextSchema.optional(),
  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_GATEWAY_USERNAME: requiredTextSchema,
  SMS_GATEWAY_PASSWORD: requiredTextSchema,
  SMS_SENDER_ID: requiredTextSchema,
  SMS_DLT_ENTITY_ID: dltIdSchema.optional(),
  SMS_DLT_TEMPLATE_IDS: z
    .string()
    .transform(text =>
      Object.fromEntries(splitList(text).map(pair => pair.split('='))),
    )
    .pipe(z.record(z.enum(SMS_TEMPLATE_NAMES), dltIdSchema))
    .optional(),
  PAYMENT_GATEWAY_URL: httpUrlSchema,
  PAYMENT_GATEWAY_TOKEN: requiredTextSchema,
  CARD_ISSUER_URL: httpUrlSchema,
  CARD_ISSUER_TOKEN: requiredTextSchema,
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback').transform(splitList),
  PUBLIC_REQUESTS_PER_MINUTE: limitSchema.default(600),
  SMS_CODES_PER_ADDRESS_PER_HOUR: limitSchema.default(60),
  SMS_CODES_PER_HOUR: limitSchema.default(2_000),
  SMS_ALERTS_PER_HOUR: limitSchema.default(10_000),
  DATABASE_TIMEOUT_SECONDS: timeoutSchema.default(
    DEFAULT_DATABASE_TIMEOUT_MS / SECOND_MS,
  ),
  SHUTDOWN_TIMEOUT_SECONDS: timeoutSchema.default(25),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

const environmentSchema = variablesSchema
  .refine(
    variables => variables.CARD_EVENTS_TOKEN !== variables.OPERATIONS_TOKEN,
    {path: ['CARD_EVENTS_TOKEN'], error: 'must differ from OPERATIONS_TOKEN'},
  )
  .refine(
    variables =>
      !variables.SMS_DLT_ENTITY_ID === !variables.SMS_DLT_TEMPLATE_IDS,
    {
      path: ['SMS_DLT_ENTITY_ID'],
      error: 'must be set together with SMS_DLT_TEMPLATE_IDS',
    },
  );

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
