import * as z from 'zod';
import {removeSeparators} from '../values/digits';
import {normalizePhone} from '../values/phone';
import {inviteCodeSchema} from './families';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from './primitives';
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
const deviceNameSchema = nameSchema.optional();

export const otpVerificationSchema = z.object({
  phone: phoneSchema,
  code: otpSchema,
  deviceName: deviceNameSchema,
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

export const inviteOtpRequestSchema = z.object({inviteCode: inviteCodeSchema});

export const inviteOtpVerificationSchema = inviteOtpRequestSchema.extend({
  code: otpSchema,
  deviceName: deviceNameSchema,
});
export type InviteOtpVerification = z.infer<typeof inviteOtpVerificationSchema>;

/** Both codes come from `POST /auth/otp/request`. A child with no number omits `currentPhoneCode`. */
export const phoneChangeSchema = z.object({
  phone: phoneSchema,
  currentPhoneCode: otpSchema.optional(),
  newPhoneCode: otpSchema,
});
export type PhoneChange = z.infer<typeof phoneChangeSchema>;

const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  /** Accurate to the lifetime of an access token. */
  lastUsedAt: instantSchema,
  isCurrent: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
export const deviceSessionPageSchema = createPageSchema(deviceSessionSchema);
