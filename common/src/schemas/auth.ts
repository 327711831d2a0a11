import * as z from 'zod';
import {removeSeparators} from '../values/digits';
import {normalizePhone} from '../values/phone';
import {createRuleIssue} from './ruleIssues';

export const OTP_LENGTH = 6;

export const phoneSchema = z
  .string()
  .overwrite(text => normalizePhone(text) ?? text)
  .refine(
    text => normalizePhone(text) !== null,
    createRuleIssue({reason: 'phone_malformed'}),
  );

export const otpSchema = z
  .string()
  .overwrite(removeSeparators)
  .refine(
    text => /^\d{6}$/.test(text),
    createRuleIssue({reason: 'otp_malformed'}),
  );

export const otpRequestSchema = z.object({phone: phoneSchema});
export const otpVerificationSchema = z.object({
  phone: phoneSchema,
  code: otpSchema,
});
export type OtpVerification = z.infer<typeof otpVerificationSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().max(200),
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

/** `isDeliveryConfirmed` is false if the SMS gateway did not answer in time. The code is valid either way. */
export const otpDeliverySchema = z.object({isDeliveryConfirmed: z.boolean()});
export type OtpDelivery = z.infer<typeof otpDeliverySchema>;
