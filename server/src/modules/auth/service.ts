import {
  translateMessage,
  type Locale,
  type OtpDelivery,
  type OtpVerification,
  type Tokens,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {createSession} from '../../core/sessions/sessions';
import {checkOtp, sendOtp} from './otp';

export function sendSignInCode(
  context: ServerContext,
  phone: string,
  locale: Locale,
): Promise<OtpDelivery> {
  return sendOtp(context, {
    subject: phone,
    phone,
    composeText: code => translateMessage(locale, 'sms.otp', {code}),
  });
}

export async function signInWithCode(
  context: ServerContext,
  {phone, code}: OtpVerification,
): Promise<Tokens> {
  const markCodeAsUsed = await checkOtp(context, phone, code);
  return context.database.transaction().execute(async database => {
    await markCodeAsUsed(database);
    return createSession(database, phone, context.clock.getTime());
  });
}
