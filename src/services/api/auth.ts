import {
  emptyResponseSchema,
  otpDeliverySchema,
  tokensSchema,
  type OtpVerification,
} from '@potli/common';
import {buildWrite} from './requests';

export const authApi = {
  requestOtp: (phone: string) =>
    buildWrite('POST', '/auth/otp/request', otpDeliverySchema, {phone}),
  verifyOtp: (verification: OtpVerification) =>
    buildWrite('POST', '/auth/otp/verify', tokensSchema, verification),
  refreshTokens: (refreshToken: string) =>
    buildWrite('POST', '/auth/refresh', tokensSchema, {refreshToken}),
  revokeSession: () => buildWrite('POST', '/auth/logout', emptyResponseSchema),
  revokeOtherSessions: () =>
    buildWrite('POST', '/auth/logout-others', emptyResponseSchema),
};
