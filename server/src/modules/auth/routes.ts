import {
  emptyResponseSchema,
  optionalIdempotencyHeadersSchema,
  otpDeliverySchema,
  otpRequestSchema,
  otpVerificationSchema,
  phoneChangeSchema,
  refreshRequestSchema,
  tokensSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {sendIdempotentWrite} from '../../core/idempotency/idempotentWrite';
import {buildPublicConfig} from '../../core/sessions/accessControl';
import {refreshSession, revokeSession} from '../../core/sessions/sessions';
import type {App} from '../../http/types';
import {getOtpRequester} from './otp';
import {preparePhoneChange} from './phoneChange';
import {sendSignInCode, signInWithCode} from './service';

export function registerAuthRoutes(app: App, context: ServerContext): void {
  app.post('/auth/otp/request', {
    config: buildPublicConfig(context),
    schema: {
      summary: 'Send a one-time code by SMS',
      body: otpRequestSchema,
      response: {200: otpDeliverySchema},
    },
    handler: request =>
      sendSignInCode(context, request.body.phone, getOtpRequester(request)),
  });

  app.post('/auth/otp/verify', {
    config: buildPublicConfig(context),
    schema: {
      summary: 'Exchange a one-time code for tokens',
      body: otpVerificationSchema,
      response: {200: tokensSchema},
    },
    handler: ({body}) => signInWithCode(context, body),
  });

  app.post('/auth/refresh', {
    config: buildPublicConfig(context),
    schema: {
      summary: 'Rotate a refresh token',
      body: refreshRequestSchema,
      response: {200: tokensSchema},
    },
    handler: ({body}) => refreshSession(context, body.refreshToken),
  });

  app.post('/auth/logout', {
    config: {access: 'session'},
    schema: {
      summary: 'Revoke this session',
      response: {200: emptyResponseSchema},
    },
    handler: async ({caller}) => {
      await revokeSession(context, caller.sessionId);
      return {};
    },
  });

  app.put('/me/phone', {
    config: {access: 'member'},
    schema: {
      summary: "Change or add the caller's number",
      headers: optionalIdempotencyHeadersSchema,
      body: phoneChangeSchema,
      response: {200: emptyResponseSchema},
    },
    handler: async ({caller, body}, reply) =>
      sendIdempotentWrite(
        context,
        reply,
        await preparePhoneChange(context, caller, body),
      ),
  });
}
