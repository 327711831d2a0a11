import {randomInt} from 'node:crypto';
import {
  addMilliseconds,
  MINUTE_MS,
  OTP_LENGTH,
  translateMessage,
  type Locale,
  type OtpVerification,
  type Tokens,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {hashWithSecret} from '../../core/sessions/hashing';
import {
  consumeRateLimit,
  countSecondsUntil,
} from '../../core/sessions/rateLimits';
import {createSession} from '../../core/sessions/sessions';
import {ApiError} from '../../http/ApiError';

const OTP_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

function hashOtp(
  {config}: ServerContext,
  {phone, code}: OtpVerification,
): {phoneHash: Buffer; codeHash: Buffer} {
  return {
    phoneHash: hashWithSecret(config.hashSecret, phone),
    codeHash: hashWithSecret(config.hashSecret, `${phone}:${code}`),
  };
}

export async function requestOtp(
  context: ServerContext,
  phone: string,
  locale: Locale,
): Promise<void> {
  await consumeRateLimit(context, 'otp_request', phone);
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
  const row = {
    ...hashOtp(context, {phone, code}),
    attemptCount: 0,
    expiresAt: addMilliseconds(context.clock.getTime(), OTP_LIFETIME_MS),
  };
  await context.database
    .insertInto('otpCodes')
    .values(row)
    .onConflict(conflict => conflict.column('phoneHash').doUpdateSet(row))
    .execute();
  await context.smsGateway.sendSms(
    phone,
    translateMessage(locale, 'sms.otp', {code}),
  );
}

export async function verifyOtp(
  context: ServerContext,
  verification: OtpVerification,
): Promise<Tokens> {
  const {phoneHash, codeHash} = hashOtp(context, verification);
  const now = context.clock.getTime();

  // The attempt commits before the comparison, so concurrent guesses all count.
  const otp = await context.database
    .updateTable('otpCodes')
    .set(eb => ({attemptCount: eb('attemptCount', '+', 1)}))
    .where('phoneHash', '=', phoneHash)
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirst();
  if (!otp || otp.expiresAt <= now) {
    throw new ApiError(
      'otp_expired',
      'code is expired, used or was never requested',
    );
  }
  if (otp.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      'otp_attempts_exceeded',
      `code allows ${MAX_ATTEMPT_COUNT} attempts`,
      {
        retryAfterSeconds: countSecondsUntil(otp.expiresAt, now),
      },
    );
  }

  return context.database.transaction().execute(async database => {
    const {numDeletedRows} = await database
      .deleteFrom('otpCodes')
      .where('phoneHash', '=', phoneHash)
      .where('codeHash', '=', codeHash)
      .executeTakeFirst();
    if (numDeletedRows === 0n) {
      throw new ApiError('otp_invalid', 'code does not match');
    }
    return createSession(database, verification.phone, now);
  });
}
