import {
  deviceSessionPageSchema,
  emptyResponseSchema,
  otpDeliverySchema,
  tokensSchema,
  type InviteOtpVerification,
  type OtpVerification,
  type PhoneChange,
} from '@potli/common';
import {buildKeyedWrite, buildQuery, buildWrite} from './requests';

export const authApi = {
  requestOtp: (phone: string) =>
    buildWrite('POST', '/auth/otp/request', otpDeliverySchema, {phone}),
  verifyOtp: (verification: OtpVerification) =>
    buildWrite('POST', '/auth/otp/verify', tokensSchema, verification),
  requestInviteOtp: (inviteCode: string) =>
    buildWrite('POST', '/auth/invite-otp/request', otpDeliverySchema, {
      inviteCode,
    }),
  verifyInviteOtp: (verification: InviteOtpVerification) =>
    buildWrite('POST', '/auth/invite-otp/verify', tokensSchema, verification),
  changePhone: (change: PhoneChange) =>
    buildKeyedWrite('PUT', '/me/phone', emptyResponseSchema, change),
  listSessions: (userId: string) =>
    buildQuery('/sessions', deviceSessionPageSchema, {userId}),
  revokeDeviceSession: (id: string) =>
    buildWrite('DELETE', `/sessions/${id}`, emptyResponseSchema),
  refreshTokens: (refreshToken: string) =>
    buildWrite('POST', '/auth/refresh', tokensSchema, {refreshToken}),
  revokeSession: () => buildWrite('POST', '/auth/logout', emptyResponseSchema),
  revokeOtherSessions: () =>
    buildWrite('POST', '/auth/logout-others', emptyResponseSchema),
};
