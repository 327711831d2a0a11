import {randomInt} from 'node:crypto';
import {normalizeIP} from '@fastify/rate-limit';
import {
  addMilliseconds,
  MINUTE_MS,
  OTP_LENGTH,
  type Locale,
  type OtpDelivery,
} from '@potli/common';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../../core/context';
import {hashWithSecret} from '../../core/sessions/hashing';
import {
  buildHourlyLimit,
  consumeRateLimits,
  countSecondsUntil,
  getFixedLimit,
  hashSubject,
  releaseRateLimits,
} from '../../core/sessions/rateLimits';
import type {Database} from '../../database/createDatabase';
import {GatewayTimeoutError} from '../../gateways/gatewayRequest';
import {composeSms, type SmsTemplate} from '../../gateways/smsGateway';
import {ApiError} from '../../http/ApiError';
import {getRequestLocale} from '../../http/requestLocale';

const OTP_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

interface OtpMessage {
  /** What the code proves. It is valid for this subject only. */
  subject: string;
  /** Whose request limit it counts against. It defaults to `subject`. */
  limitSubject?: string;
  phone: string;
  template: SmsTemplate;
  values?: object;
}

/** The request that asks for a code. */
export interface OtpRequester {
  ip: string;
  locale: Locale;
}

export function getOtpRequester(request: FastifyRequest): OtpRequester {
  return {ip: normalizeIP(request.ip), locale: getRequestLocale(request)};
}

function hashOtp(
  {config}: ServerContext,
  subject: string,
  code: string,
): {subjectHash: Buffer; codeHash: Buffer} {
  return {
    subjectHash: hashWithSecret(config.hashSecret, subject),
    codeHash: hashWithSecret(config.hashSecret, `${subject}:${code}`),
  };
}

/** A code that the gateway refused does not count toward the limits, and leaves the previous code valid. */
export async function sendOtp(
  context: ServerContext,
  {ip, locale}: OtpRequester,
  {subject, limitSubject = subject, phone, template, values}: OtpMessage,
): Promise<OtpDelivery> {
  const {codesPerAddress, codes} = context.config.hourlySmsLimits;
  const limits = [
    getFixedLimit('otp_request', hashSubject(context, limitSubject)),
    buildHourlyLimit('otp_address', codesPerAddress, hashSubject(context, ip)),
    buildHourlyLimit('sms_code', codes),
  ];
  await consumeRateLimits(context, limits);
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
  let isDeliveryConfirmed = true;
  try {
    await context.smsGateway.sendSms({
      phone,
      validityMs: OTP_LIFETIME_MS,
      ...composeSms(locale, template, {...values, code}),
    });
  } catch (error) {
    if (!(error instanceof GatewayTimeoutError)) {
      await releaseRateLimits(context, limits);
      throw error;
    }
    context.logger.warn({err: error}, 'delivery of a code is unconfirmed');
    isDeliveryConfirmed = false;
  }

  const row = {
    ...hashOtp(context, subject, code),
    attemptCount: 0,
    isUsed: false,
    expiresAt: addMilliseconds(context.clock.getTime(), OTP_LIFETIME_MS),
  };
  await context.database
    .insertInto('otpCodes')
    .values(row)
    .onConflict(conflict => conflict.column('subjectHash').doUpdateSet(row))
    .execute();
  return {isDeliveryConfirmed};
}

function createUsedCodeError(field: string): ApiError {
  return new ApiError('otp_expired', 'code was already used', {
    field,
    values: {reason: 'otp_used'},
  });
}

/**
 * Counts an attempt, and throws unless `code` is right. Returns the function
 * that marks the code as used, in the transaction of the action that it permits.
 */
export async function checkOtp(
  context: ServerContext,
  subject: string,
  code: string,
  field = 'code',
): Promise<(database: Database) => Promise<void>> {
  const {subjectHash, codeHash} = hashOtp(context, subject, code);
  const now = context.clock.getTime();

  // The attempt commits before the comparison, so concurrent guesses all count.
  const otp = await context.database
    .updateTable('otpCodes')
    .set(eb => ({attemptCount: eb('attemptCount', '+', 1)}))
    .where('subjectHash', '=', subjectHash)
    .returning(['attemptCount', 'expiresAt', 'codeHash', 'isUsed'])
    .executeTakeFirst();
  if (!otp || otp.expiresAt <= now) {
    throw new ApiError(
      'otp_expired',
      'code is expired or was never requested',
      {field},
    );
  }
  if (otp.isUsed) {
    throw createUsedCodeError(field);
  }
  if (otp.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      'otp_attempts_exceeded',
      `code allows ${MAX_ATTEMPT_COUNT} attempts`,
      {field, retryAfterSeconds: countSecondsUntil(otp.expiresAt, now)},
    );
  }
  if (!otp.codeHash.equals(codeHash)) {
    throw new ApiError('otp_invalid', 'code does not match', {field});
  }

  return async database => {
    await database
      .updateTable('otpCodes')
      .set({isUsed: true})
      .where('subjectHash', '=', subjectHash)
      .where('codeHash', '=', codeHash)
      .where('isUsed', '=', false)
      .returning('isUsed')
      .executeTakeFirstOrThrow(() => createUsedCodeError(field));
  };
}
