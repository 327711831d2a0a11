import {
  emptyResponseSchema,
  MINUTE_MS,
  otpDeliverySchema,
  otpRequestSchema,
  otpVerificationSchema,
  refreshRequestSchema,
  tokensSchema,
} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {
  refreshSession,
  revokeOtherSessions,
  revokeSession,
} from '../../core/sessions/sessions';
import {getRequestLocale} from '../../http/requestLocale';
import type {App} from '../../http/types';
import {sendSignInCode, signInWithCode} from './service';

export function registerAuthRoutes(app: App, context: ServerContext): void {
  const rateLimit = {
    max: context.config.publicRequestsPerMinute,
    timeWindow: MINUTE_MS,
  };

  app.post('/auth/otp/request', {
    config: {access: 'public', rateLimit},
    schema: {
      summary: 'Send a one-time code by SMS',
      body: otpRequestSchema,
      response: {200: otpDeliverySchema},
    },
    handler: request =>
      sendSignInCode(context, request.body.phone, getRequestLocale(request)),
  });

  app.post('/auth/otp/verify', {
    config: {access: 'public', rateLimit},
    schema: {
      summary: 'Exchange a one-time code for tokens',
      body: otpVerificationSchema,
      response: {200: tokensSchema},
    },
    handler: ({body}) => signInWithCode(context, body),
  });

  app.post('/auth/refresh', {
    config: {access: 'public', rateLimit},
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

  app.post('/auth/logout-others', {
    config: {access: 'session'},
    schema: {
      summary: "Revoke this number's other sessions",
      response: {200: emptyResponseSchema},
    },
    handler: async ({caller}) => {
      await revokeOtherSessions(context, caller);
      return {};
    },
  });
}
